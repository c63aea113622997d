import { logError } from "@/lib/logError";
import type { Services } from "@/services/services";
import { deleteUnreferencedSnapshots } from "@/services/storage/catalogRepository";
import { migrateDatabase, NewerDatabaseError } from "@/services/storage/migrations";

import { type BackupActions, createBackupActions } from "./backupActions";
import { deleteAllData } from "./deleteAllData";
import { loadStoredData } from "./loadStoredData";
import { createNearbyActions, type NearbyActions } from "./nearbyActions";
import { createReminderActions, type ReminderActions } from "./reminderActions";
import type { Stores } from "../createStores";

type LifecycleActions = {
  /** Also the retry after a database failure. Reports through the startup store. */
  startApp: () => Promise<void>;
  /** Runs on every return to the foreground. Never prompts. */
  resumeApp: () => Promise<void>;
  /** Asks for location and then, on first launch, for notifications. */
  requestRequiredPermissions: () => Promise<void>;
  deleteAllData: () => Promise<void>;
};

/** The operations that involve more than one store. */
export type Actions = LifecycleActions & NearbyActions & ReminderActions & BackupActions;

export function createActions(services: Services, stores: Stores): Actions {
  const nearbyActions = createNearbyActions(services, stores);
  const reminderActions = createReminderActions(services, stores);

  return {
    ...nearbyActions,
    ...reminderActions,
    ...createBackupActions(services, stores),

    async startApp() {
      try {
        await Promise.all([
          stores.permissions.getState().checkPermissions(),
          migrateDatabase(services.database).then(() => loadStoredData(stores)),
        ]);
        stores.startup.setState({ status: "ready" });
        void nearbyActions.updateNearby();
        services.database
          .runTask(deleteUnreferencedSnapshots)
          .catch((error) => logError("Deleting unreferenced snapshots failed", error));
      } catch (error) {
        logError("Opening the database failed", error);
        const status = error instanceof NewerDatabaseError ? "databaseTooNew" : "databaseFailed";
        stores.startup.setState({ status });
      }
    },

    async resumeApp() {
      stores.clock.getState().updateTime();
      if (stores.startup.getState().status !== "ready") return;
      await stores.permissions.getState().checkPermissions();
      await Promise.all([reminderActions.reconcileReminder(), nearbyActions.updateNearby()]);
    },

    async requestRequiredPermissions() {
      await stores.permissions.getState().requestLocation();
      if (stores.permissions.getState().location.status !== "granted") return;
      // The shops load while the user answers the notification prompt.
      void nearbyActions.updateNearby();
      if (!stores.settings.getState().settings.notifPromptShown) {
        await reminderActions.promptForNotifications();
      }
    },

    deleteAllData: () => deleteAllData(services, stores),
  };
}

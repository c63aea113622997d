import { DEFAULT_SETTINGS } from "@/domain/settings/settings";
import type { Services } from "@/services/services";
import { deleteAllRows, purgeDeletedRows } from "@/services/storage/eraseDatabase";
import { writePreference } from "@/services/storage/preferenceRepository";

import { loadStoredData } from "./loadStoredData";
import type { Stores } from "../createStores";

export async function deleteAllData(
  { database, files, reminderScheduler }: Services,
  stores: Stores,
): Promise<void> {
  // Cancelled first, so that no response and no pending Undo writes after the deletion.
  stores.nearby.getState().clearShops();
  stores.search.getState().clearResult();
  stores.catalog.getState().cancelRequests();
  stores.toast.getState().hideToast();

  const { notifPromptShown } = stores.settings.getState().settings;
  await database.runTransaction(async (connection) => {
    await deleteAllRows(connection);
    await writePreference(connection, "settings", { ...DEFAULT_SETTINGS, notifPromptShown });
  });

  stores.catalog.getState().clearCatalog();
  stores.search.setState(stores.search.getInitialState());
  stores.historyView.setState(stores.historyView.getInitialState());
  stores.origin.getState().selectCurrentLocation();
  await Promise.all([
    loadStoredData(stores),
    reminderScheduler.cancelAll(),
    files.deleteTemporaryFiles(),
    database.runTask(purgeDeletedRows),
  ]);
}

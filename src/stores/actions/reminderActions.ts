import type { Settings } from "@/domain/settings/settings";
import { logError } from "@/lib/logError";
import type { Services } from "@/services/services";

import type { Stores } from "../createStores";

const REMINDER_HOUR = 11;
const REMINDER_MINUTE = 0;

type ReminderSettings = Pick<Settings, "reminderOn" | "reminderWeekdaysOnly">;

export type ReminderActions = {
  /** Makes the schedule match the settings, the permission and the time zone. Never rejects. */
  reconcileReminder: () => Promise<void>;
  /** Rejects if the settings cannot be stored or the schedule cannot be changed. */
  updateReminder: (changes: Partial<ReminderSettings>) => Promise<void>;
  /** The first-launch prompt. The reminder starts on if the user grants it. */
  promptForNotifications: () => Promise<void>;
  requestExactAlarms: () => Promise<void>;
};

export function createReminderActions(
  { reminderScheduler }: Services,
  stores: Stores,
): ReminderActions {
  function isPermitted(): boolean {
    return stores.permissions.getState().notifications === "granted";
  }

  function applySchedule(): Promise<void> {
    const { reminderOn, reminderWeekdaysOnly: weekdaysOnly } = stores.settings.getState().settings;
    return reminderOn && isPermitted()
      ? reminderScheduler.schedule(REMINDER_HOUR, REMINDER_MINUTE, { weekdaysOnly })
      : reminderScheduler.cancelAll();
  }

  function reconcileReminder(): Promise<void> {
    return applySchedule().catch((error) => logError("Reconciling the reminder failed", error));
  }

  return {
    reconcileReminder,

    async updateReminder(changes) {
      await stores.settings.getState().updateSettings(changes);
      if (changes.reminderOn) await stores.permissions.getState().requestNotifications();
      await applySchedule();
    },

    async promptForNotifications() {
      await stores.permissions.getState().requestNotifications();
      await stores.settings
        .getState()
        .updateSettings({ notifPromptShown: true, reminderOn: isPermitted() });
      await reconcileReminder();
    },

    async requestExactAlarms() {
      await reminderScheduler.requestExactAlarmPermission();
      await stores.permissions.getState().checkPermissions();
      await applySchedule();
    },
  };
}

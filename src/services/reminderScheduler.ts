import type { PermissionStatus } from "./permissionStatus";

/** User-visible text, in the app's current language. */
export type ReminderText = { title: string; body: string; channelName: string };

export type ReminderOptions = { weekdaysOnly: boolean };

export type ReminderScheduler = {
  /**
   * Makes a repeating reminder at that device time the only schedule. Idempotent: it is called on
   * every launch and foreground, and also picks up a change of time zone or language.
   */
  schedule: (hour: number, minute: number, options?: ReminderOptions) => Promise<void>;
  cancelAll: () => Promise<void>;
  /** Sets the text for later `schedule` and `requestPermission` calls. */
  setText: (text: ReminderText) => void;
  /** Never prompts. */
  getPermissionStatus: () => Promise<PermissionStatus>;
  /** Prompts if the system still allows it. */
  requestPermission: () => Promise<PermissionStatus>;
  /** True on Android while the system may delay the reminder for lack of exact-alarm access. */
  needsExactAlarmPermission: () => Promise<boolean>;
  requestExactAlarmPermission: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps: (listener: () => void) => () => void;
};

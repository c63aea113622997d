import type { PermissionStatus } from "@/services/permissionStatus";
import type { ReminderScheduler, ReminderText } from "@/services/reminderScheduler";

type ScheduledReminder = { hour: number; minute: number; weekdaysOnly: boolean };

export type FakeReminderState = {
  permissionStatus: PermissionStatus;
  /** How the user answers the permission prompt. */
  promptAnswer: PermissionStatus;
  needsExactAlarms: boolean;
  text: ReminderText | null;
  scheduledReminders: ScheduledReminder[];
  /** The names of the methods that changed something, in call order. */
  calls: string[];
};

export type FakeReminderScheduler = ReminderScheduler & {
  state: FakeReminderState;
  /** A tap with no subscriber is held, like the tap that launches the app. */
  emitTap: () => void;
};

export function createFakeReminderScheduler(
  initialState: Partial<FakeReminderState> = {},
): FakeReminderScheduler {
  const state: FakeReminderState = {
    permissionStatus: "granted",
    promptAnswer: "granted",
    needsExactAlarms: false,
    text: null,
    scheduledReminders: [],
    calls: [],
    ...initialState,
  };
  let tapListener: (() => void) | null = null;
  let hasPendingTap = false;

  function emitTap(): void {
    hasPendingTap = tapListener === null;
    tapListener?.();
  }

  return {
    state,
    emitTap,
    async schedule(hour, minute, options) {
      state.calls.push("schedule");
      state.scheduledReminders = [{ hour, minute, weekdaysOnly: options?.weekdaysOnly ?? false }];
    },
    async cancelAll() {
      state.calls.push("cancelAll");
      state.scheduledReminders = [];
    },
    setText(text) {
      state.text = text;
    },
    getPermissionStatus: async () => state.permissionStatus,
    async requestPermission() {
      state.calls.push("requestPermission");
      if (state.permissionStatus === "undetermined") state.permissionStatus = state.promptAnswer;
      return state.permissionStatus;
    },
    needsExactAlarmPermission: async () => state.needsExactAlarms,
    async requestExactAlarmPermission() {
      state.calls.push("requestExactAlarmPermission");
      state.needsExactAlarms = false;
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (hasPendingTap) emitTap();
      return () => {
        tapListener = null;
      };
    },
  };
}

import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createTaskQueue } from "@/lib/taskQueue";

import type { PermissionStatus } from "../permissionStatus";
import type { ReminderScheduler, ReminderText } from "../reminderScheduler";

const CHANNEL_ID = "lunch-reminder";
const REQUEST_ID_PREFIX = "lunch-reminder";
// expo-notifications numbers the days from 1 for Sunday.
const MONDAY_TO_FRIDAY = [2, 3, 4, 5, 6];

function buildTriggers(
  hour: number,
  minute: number,
  weekdaysOnly: boolean,
): Notifications.NotificationTriggerInput[] {
  const { DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  const time = { hour, minute, channelId: CHANNEL_ID };
  return weekdaysOnly
    ? MONDAY_TO_FRIDAY.map((weekday) => ({ type: WEEKLY, weekday, ...time }))
    : [{ type: DAILY, ...time }];
}

async function createChannel(name: string): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Android still reports the permission as granted when the user blocks only this channel. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== "android") return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { granted, status, canAskAgain, ios } = await Notifications.getPermissionsAsync();
  if (ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) return "granted";
  // Android 13+ reports the status "denied" before the first prompt.
  if (!granted) return canAskAgain ? "undetermined" : "denied";
  return status === "denied" || (await isChannelBlocked()) ? "denied" : "granted";
}

async function needsExactAlarmPermission(): Promise<boolean> {
  return !(await Notifications.getExactAlarmPermissionsAsync()).granted;
}

/** `useLastNotificationResponse` would ignore the second day's tap, whose identifier is the same. */
function subscribeToTaps(listener: () => void): () => void {
  function handleTap(): void {
    Notifications.clearLastNotificationResponse();
    listener();
  }

  if (Notifications.getLastNotificationResponse()) handleTap();
  const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
  return () => subscription.remove();
}

export function createReminderScheduler(): ReminderScheduler {
  const enqueueTask = createTaskQueue();
  let text: ReminderText = { title: "", body: "", channelName: CHANNEL_ID };
  // Android alarms are absolute times, so they are set again at launch and when anything in this
  // signature changes. Setting them on every foreground would drop a late alarm just after 11:00.
  let scheduledSignature: string | null = null;

  async function cancelAll(): Promise<void> {
    scheduledSignature = null;
    await Notifications.cancelAllScheduledNotificationsAsync();
  }

  async function replaceSchedule(
    triggers: Notifications.NotificationTriggerInput[],
  ): Promise<void> {
    const utcOffsetMinutes = new Date().getTimezoneOffset();
    const signature = JSON.stringify([
      triggers,
      text,
      utcOffsetMinutes,
      await needsExactAlarmPermission(),
    ]);
    if (signature === scheduledSignature) return;

    await cancelAll();
    await createChannel(text.channelName);
    for (const [index, trigger] of triggers.entries()) {
      await Notifications.scheduleNotificationAsync({
        identifier: `${REQUEST_ID_PREFIX}-${index}`,
        content: { title: text.title, body: text.body, sound: true },
        trigger,
      });
    }
    scheduledSignature = signature;
  }

  return {
    schedule: (hour, minute, options) =>
      enqueueTask(() =>
        replaceSchedule(buildTriggers(hour, minute, options?.weekdaysOnly ?? false)),
      ),
    cancelAll: () => enqueueTask(cancelAll),
    setText(newText) {
      text = newText;
    },
    getPermissionStatus,
    async requestPermission() {
      await createChannel(text.channelName);
      if ((await getPermissionStatus()) === "undetermined") {
        await Notifications.requestPermissionsAsync();
      }
      return (await getPermissionStatus()) === "granted" ? "granted" : "denied";
    },
    needsExactAlarmPermission,
    async requestExactAlarmPermission() {
      await Notifications.requestExactAlarmPermissionsAsync();
    },
    subscribeToTaps,
  };
}

import * as Notifications from "expo-notifications";

import { createReminderScheduler } from "@/services/device/reminders";

import { describeOnPlatform } from "../../support/platform";
import { setTimeZone } from "../../support/timeZone";

jest.mock("expo-notifications", () => ({
  SchedulableTriggerInputTypes: { DAILY: "daily", WEEKLY: "weekly" },
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const native = jest.mocked(Notifications);
const setPermission = (response: object) =>
  native.getPermissionsAsync.mockResolvedValue(response as never);
const setExactAlarms = (granted: boolean) =>
  native.getExactAlarmPermissionsAsync.mockResolvedValue({ granted } as never);

function createScheduler() {
  const scheduler = createReminderScheduler();
  scheduler.setText({ title: "Decide on lunch?", body: "Body", channelName: "Lunch reminder" });
  return scheduler;
}

beforeEach(() => {
  jest.resetAllMocks();
  setExactAlarms(false);
});

test("schedules one daily notification with a fixed identifier", async () => {
  await createScheduler().schedule(11, 0);

  expect(native.scheduleNotificationAsync.mock.calls).toEqual([
    [
      {
        identifier: "lunch-reminder-0",
        content: { title: "Decide on lunch?", body: "Body", sound: true },
        trigger: { type: "daily", hour: 11, minute: 0, channelId: "lunch-reminder" },
      },
    ],
  ]);
});

test("schedules Monday to Friday as weekly notifications", async () => {
  await createScheduler().schedule(11, 0, { weekdaysOnly: true });

  const triggers = native.scheduleNotificationAsync.mock.calls.map(([request]) => request.trigger);
  expect(triggers).toMatchObject(
    [2, 3, 4, 5, 6].map((weekday) => ({ type: "weekly", weekday, hour: 11 })),
  );
});

test("cancels the earlier schedule before it sets a new one", async () => {
  await createScheduler().schedule(11, 0);

  const [cancelOrder] = native.cancelAllScheduledNotificationsAsync.mock.invocationCallOrder;
  expect(native.scheduleNotificationAsync.mock.invocationCallOrder[0]).toBeGreaterThan(
    cancelOrder!,
  );
});

test("a cancellation requested during scheduling runs last", async () => {
  const scheduler = createScheduler();

  await Promise.all([scheduler.schedule(11, 0), scheduler.cancelAll()]);

  const [scheduleOrder] = native.scheduleNotificationAsync.mock.invocationCallOrder;
  expect(
    native.cancelAllScheduledNotificationsAsync.mock.invocationCallOrder.at(-1),
  ).toBeGreaterThan(scheduleOrder!);
});

test.each([
  ["nothing", 1, () => undefined],
  ["the time zone", 2, () => setTimeZone("America/Los_Angeles")],
  ["exact-alarm access", 2, () => setExactAlarms(true)],
])(
  "after %s has changed, two schedule calls set the alarm %i times",
  async (_subject, expectedCount, applyChange) => {
    const scheduler = createScheduler();
    await scheduler.schedule(11, 0);

    applyChange();
    await scheduler.schedule(11, 0);

    expect(native.scheduleNotificationAsync).toHaveBeenCalledTimes(expectedCount);
  },
);

test.each([
  [{ granted: true, status: "granted" }, "granted"],
  [{ granted: false, status: "denied", canAskAgain: true }, "undetermined"],
  [{ granted: false, status: "denied", canAskAgain: false }, "denied"],
  [{ granted: true, status: "denied" }, "denied"],
  [{ granted: false, status: "undetermined", ios: { status: 3 } }, "granted"],
])("reads the permission %j as %s", async (response, expectedStatus) => {
  setPermission(response);

  expect(await createScheduler().getPermissionStatus()).toBe(expectedStatus);
});

test.each([
  [true, 1],
  [false, 0],
])("with canAskAgain %s, prompts %i times", async (canAskAgain, expectedCount) => {
  setPermission({ granted: false, status: "denied", canAskAgain });

  await createScheduler().requestPermission();

  expect(native.requestPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});

test("reports and clears the tap that launched the app", () => {
  const listener = jest.fn();
  native.getLastNotificationResponse.mockReturnValue({} as never);

  createScheduler().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(native.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test("reports each day's tap although the response is the same", () => {
  const listener = jest.fn();
  const response = { notification: { request: { identifier: "lunch-reminder-0" } } } as never;
  createScheduler().subscribeToTaps(listener);
  const [emitResponse] = native.addNotificationResponseReceivedListener.mock.lastCall!;

  emitResponse(response);
  emitResponse(response);

  expect(listener).toHaveBeenCalledTimes(2);
});

describeOnPlatform("android", () => {
  test("creates the channel under its translated name", async () => {
    await createScheduler().schedule(11, 0);

    expect(native.setNotificationChannelAsync).toHaveBeenCalledWith("lunch-reminder", {
      name: "Lunch reminder",
      importance: 5,
    });
  });

  test("reads a blocked channel as denied", async () => {
    setPermission({ granted: true, status: "granted" });
    native.getNotificationChannelAsync.mockResolvedValue({ importance: 2 } as never);

    expect(await createScheduler().getPermissionStatus()).toBe("denied");
  });
});

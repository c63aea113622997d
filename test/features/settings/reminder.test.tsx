import { screen } from "@testing-library/react-native";

import { emitEvent, mountApp, renderApp, returnToForeground } from "../../support/renderApp";
import { pressButton, pressControl, pressTab } from "../../support/userActions";

const REMINDER_ON = { settings: { reminderOn: true }, path: "/settings" };

test("a launch schedules the reminder with its text", async () => {
  const { reminderScheduler } = await renderApp(REMINDER_ON);

  expect(reminderScheduler.state).toMatchObject({
    text: { title: "Decide on lunch?" },
    scheduledReminders: [{ hour: 11, minute: 0 }],
  });
});

test("Weekdays only reschedules the reminder", async () => {
  const { reminderScheduler } = await renderApp(REMINDER_ON);

  await pressControl("switch", "Weekdays only");

  expect(reminderScheduler.state.scheduledReminders).toEqual([
    { hour: 11, minute: 0, weekdaysOnly: true },
  ]);
});

test("denied notifications read disabled in system settings, with a way there", async () => {
  const { links } = await renderApp({ ...REMINDER_ON, reminder: { permissionStatus: "denied" } });

  await pressControl("link", "Open settings");

  expect(screen.getByRole("switch", { name: /disabled in system settings/ })).not.toBeChecked();
  expect(links.openAppSettings).toHaveBeenCalledTimes(1);
});

test("a foreground schedules the reminder once notifications are allowed again", async () => {
  const { reminderScheduler } = await renderApp({
    ...REMINDER_ON,
    reminder: { permissionStatus: "denied" },
  });

  reminderScheduler.state.permissionStatus = "granted";
  await returnToForeground();

  expect(reminderScheduler.state.scheduledReminders).toHaveLength(1);
});

test("allowing exact alarms reschedules the reminder", async () => {
  const { reminderScheduler } = await renderApp({
    ...REMINDER_ON,
    reminder: { needsExactAlarms: true },
  });

  await pressControl("link", /^Allow exact alarms/);

  expect(reminderScheduler.state.calls.slice(-2)).toEqual([
    "requestExactAlarmPermission",
    "schedule",
  ]);
});

describe("a tap on the reminder opens Top", () => {
  test("from another tab, on each day", async () => {
    const { reminderScheduler } = await renderApp(REMINDER_ON);
    await emitEvent(reminderScheduler.emitTap);
    await pressTab("History");

    await emitEvent(reminderScheduler.emitTap);

    expect(screen.getByText("Today's picks")).toBeOnTheScreen();
  });

  test("from a screen above the tabs", async () => {
    const { reminderScheduler } = await renderApp(REMINDER_ON);
    await pressButton("About Hirudoki");

    await emitEvent(reminderScheduler.emitTap);

    expect(screen.getByText("Today's picks")).toBeOnTheScreen();
  });

  test("from a screen that a link opened", async () => {
    const { reminderScheduler } = await renderApp({ path: "/about" });

    await emitEvent(reminderScheduler.emitTap);

    expect(screen.getByText("Today's picks")).toBeOnTheScreen();
  });

  test("from a cold start", async () => {
    const services = await renderApp(REMINDER_ON);
    await screen.unmount();

    services.reminderScheduler.emitTap();
    await mountApp(services, "/history");

    expect(screen.getByText("Today's picks")).toBeOnTheScreen();
  });
});

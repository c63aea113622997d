import { screen } from "@testing-library/react-native";

import { renderApp, restartApp, returnToForeground } from "../support/renderApp";
import { getShopRowNames } from "../support/screenQueries";
import { pressButton } from "../support/userActions";

describe("on first launch", () => {
  test("nothing is requested before Continue", async () => {
    const { location, server } = await renderApp({ isFreshInstall: true });

    expect([location.state.permissionStatus, server.requests]).toEqual(["undetermined", []]);
  });

  test.each(["granted", "denied"] as const)(
    "Top opens after notifications are %s",
    async (promptAnswer) => {
      await renderApp({ isFreshInstall: true, reminder: { promptAnswer } });

      await pressButton("Continue");

      expect(getShopRowNames()).toEqual(["Aoba"]);
    },
  );

  test.each([
    ["granted", 1],
    ["denied", 0],
  ] as const)(
    "%s notifications leave %i reminders scheduled",
    async (promptAnswer, expectedCount) => {
      const { reminderScheduler } = await renderApp({
        isFreshInstall: true,
        reminder: { promptAnswer },
      });

      await pressButton("Continue");

      expect(reminderScheduler.state.scheduledReminders).toHaveLength(expectedCount);
    },
  );

  test("notifications are not requested if location is denied", async () => {
    const { reminderScheduler } = await renderApp({
      isFreshInstall: true,
      location: { promptAnswer: "denied" },
    });

    await pressButton("Continue");

    expect(reminderScheduler.state.calls).not.toContain("requestPermission");
  });

  test("the notification step follows location being allowed in system settings", async () => {
    const { location } = await renderApp({
      isFreshInstall: true,
      location: { permissionStatus: "denied" },
    });

    location.state.permissionStatus = "granted";
    await returnToForeground();

    expect(screen.getByRole("heading", { name: "A reminder at 11:00" })).toBeOnTheScreen();
  });

  test("the next launch skips the gate", async () => {
    const services = await renderApp({ isFreshInstall: true });
    await pressButton("Continue");

    await restartApp(services);

    expect(getShopRowNames()).toEqual(["Aoba"]);
  });
});

describe("with location denied", () => {
  test("Open settings opens the app's system settings", async () => {
    const { links } = await renderApp({ location: { permissionStatus: "denied" } });

    await pressButton("Open settings");

    expect(links.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test("the gate lifts on foreground once location is allowed", async () => {
    const { location } = await renderApp({ location: { permissionStatus: "denied" } });

    location.state.permissionStatus = "granted";
    await returnToForeground();

    expect(getShopRowNames()).toEqual(["Aoba"]);
  });

  test.each(["/history", "/want-to-try", "/record/new"])(
    "a link to %s ends at the gate",
    async (path) => {
      await renderApp({ location: { permissionStatus: "denied" }, path });

      expect(screen.getByText("Hirudoki needs your location")).toBeOnTheScreen();
    },
  );
});

test("the gate returns on foreground if location was revoked", async () => {
  const { location } = await renderApp();

  location.state.permissionStatus = "denied";
  await returnToForeground();

  expect(screen.getByText("Hirudoki needs your location")).toBeOnTheScreen();
});

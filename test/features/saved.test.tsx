import { screen } from "@testing-library/react-native";

import { DAY_MS } from "@/lib/time";

import { renderApp, restartApp } from "../support/renderApp";
import { getShopRowLabels, getShopRowNames } from "../support/screenQueries";
import { rejectWrites } from "../support/testDatabase";
import { AOBA, type TestServices } from "../support/testServices";
import { pressButton, pressControl, pressRow, pressTab, swipeRow } from "../support/userActions";

async function saveAobaFromPicks() {
  const services = await renderApp();
  await pressControl("switch", "Want to try: Aoba");
  return services;
}

async function reopenListTwoDaysLater(services: TestServices) {
  jest.setSystemTime(Date.now() + 2 * DAY_MS);
  await restartApp(services, "/want-to-try");
}

test("starts empty", async () => {
  await renderApp({ path: "/want-to-try" });

  expect(screen.getByText("Nothing saved yet")).toBeOnTheScreen();
});

test("a swipe removes a shop", async () => {
  await saveAobaFromPicks();
  await pressButton("Want to try");

  await swipeRow("Aoba");

  expect(screen.getByText("Nothing saved yet")).toBeOnTheScreen();
});

test("Undo restores a removed shop", async () => {
  await saveAobaFromPicks();
  await pressButton("Want to try");
  await swipeRow("Aoba");

  await pressButton("Undo");

  expect(getShopRowNames()).toEqual(["Aoba"]);
});

test.each(["Hot Pepper Gourmet", "Rakuten Gurunavi"])(
  "a shop saved while merged is still saved with %s turned off",
  async (sourceName) => {
    const services = await saveAobaFromPicks();

    await pressTab("Settings");
    await pressControl("switch", sourceName);
    await restartApp(services);

    expect(screen.getByRole("switch", { name: "Want to try: Aoba" })).toBeChecked();
  },
);

test("a saved shop's detail opens offline after the cache has expired", async () => {
  const services = await saveAobaFromPicks();
  await screen.unmount();
  services.connectivity.setOffline(true);
  await reopenListTwoDaysLater(services);

  await pressRow("Aoba");

  expect(screen.getByText("本町駅 東口より徒歩2分")).toBeOnTheScreen();
});

test("a snapshot older than 24 hours is refetched by id", async () => {
  const services = await saveAobaFromPicks();
  services.server.options.shops = [{ ...AOBA, lunchPrice: 1100, distanceM: 2000 }];

  await reopenListTwoDaysLater(services);

  expect(getShopRowLabels()[0]).toContain("Lunch ¥1,100");
});

test("a shop that the providers dropped stays, and says so", async () => {
  const services = await saveAobaFromPicks();
  services.server.options.shops = [];

  await reopenListTwoDaysLater(services);

  expect(screen.getByText("No longer listed")).toBeOnTheScreen();
});

test("a failed write leaves the shop unsaved, and says so", async () => {
  const { database } = await renderApp();
  await rejectWrites(database);

  await pressControl("switch", "Want to try: Aoba");

  expect(screen.getByRole("switch", { name: "Want to try: Aoba" })).not.toBeChecked();
  expect(screen.getByText(/^Couldn't save the change/)).toBeOnTheScreen();
});

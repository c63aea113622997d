import { screen, within } from "@testing-library/react-native";

import { createBundledPlaceSearch } from "@/services/places/bundledPlaceSearch";

import { buildRecord, buildStandInShop } from "../support/builders";
import { emitEvent, renderApp, restartApp } from "../support/renderApp";
import {
  getPickNames,
  getRecordMenus,
  getRecordRowLabels,
  getShopRowNames,
} from "../support/screenQueries";
import {
  openSharePreview,
  pressButton,
  pressControl,
  pressRow,
  pressTab,
  recordLunchAt,
  swipeRow,
  typeText,
} from "../support/userActions";

test("1. Denied location blocks the app", async () => {
  await renderApp({ isFreshInstall: true, location: { promptAnswer: "denied" } });

  await pressButton("Continue");

  expect(screen.getByText("Hirudoki needs your location")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();
  expect(screen.queryAllByLabelText(/ tab$/)).toEqual([]);
});

test("2. Top shows recommendations and a sorted list", async () => {
  await renderApp({
    shops: [
      buildStandInShop({ name: "Nine minutes", distanceM: 700, sourceIds: ["A"] }),
      buildStandInShop({ name: "One minute", distanceM: 50, sourceIds: ["B"] }),
      buildStandInShop({ name: "Twelve minutes", distanceM: 950, sourceIds: ["B"] }),
      buildStandInShop({ name: "Four minutes", distanceM: 300, sourceIds: ["A", "B"] }),
    ],
  });

  expect(getPickNames()).toEqual(["One minute", "Four minutes", "Nine minutes"]);
  expect(getShopRowNames()).toEqual([
    "One minute",
    "Four minutes",
    "Nine minutes",
    "Twelve minutes",
  ]);
});

test("3. Walking time formula", async () => {
  await renderApp({ shops: [buildStandInShop({ distanceM: 410 })] });

  expect(screen.getByText("6 min walk")).toBeOnTheScreen();
});

test("4. Changed origin is used", async () => {
  const { server } = await renderApp({ overrides: { placeSearch: createBundledPlaceSearch() } });
  server.options.shops = [buildStandInShop({ name: "Near Umeda" })];

  await pressButton(/Change place$/);
  await typeText("Station or town", "梅田");
  await pressRow("梅田");

  expect(screen.getByText("梅田 Umeda")).toBeOnTheScreen();
  expect(Number(server.requests.at(-1)?.searchParams.get("latitude"))).toBeCloseTo(34.703, 2);
  expect(getShopRowNames()).toEqual(["Near Umeda"]);
});

test("5. Search filters combine", async () => {
  await renderApp({
    shops: [
      buildStandInShop({ name: "Ramen with card A", genre: "ramen", conditions: ["acceptsCard"] }),
      buildStandInShop({
        name: "Ramen with card B",
        genre: "ramen",
        conditions: ["acceptsCard"],
        sourceIds: ["B"],
        distanceM: 200,
      }),
      buildStandInShop({ name: "Ramen with cash", genre: "ramen" }),
      buildStandInShop({ name: "Curry with card", genre: "curry", conditions: ["acceptsCard"] }),
    ],
  });

  await pressButton("Search");
  await pressControl("checkbox", "Ramen & tsukemen");
  await pressControl("switch", "Card accepted");
  await pressButton("Search");

  expect(getShopRowNames()).toEqual(["Ramen with card A", "Ramen with card B"]);
});

test("6. Recording a lunch", async () => {
  await renderApp({ records: [buildRecord({ category: "ramen" })] });

  await recordLunchAt("Aoba", { menu: "Shoyu ramen", price: "900", stars: "4 stars" });

  expect(getRecordRowLabels()[0]).toBe("Shoyu ramen, Aoba, ¥900, 4 stars, Today");
  await pressButton("Genre graph");
  expect(screen.getByLabelText("Ramen & tsukemen: 2 lunches")).toBeOnTheScreen();
});

test("7. Sorting history", async () => {
  const records = [
    buildRecord({ menu: "Sushi", price: 1800, date: "2027-01-07" }),
    buildRecord({ menu: "Udon", price: 500, date: "2027-01-06" }),
    buildRecord({ menu: "Curry", price: 1000, date: "2027-01-05" }),
  ];
  await renderApp({ records, path: "/history" });

  await pressButton("Sort: Date");
  await pressControl("radio", /^Price/);

  expect(getRecordMenus()).toEqual(["Udon", "Curry", "Sushi"]);
});

test("8. Deleting a record", async () => {
  const records = [
    buildRecord({ menu: "Udon" }),
    buildRecord({ menu: "Keema", category: "curry" }),
  ];
  await renderApp({ records, path: "/history" });

  await swipeRow("Keema");

  expect(getRecordMenus()).toEqual(["Udon"]);
  await pressButton("Genre graph");
  expect(screen.getByLabelText("Curry: 0 lunches")).toBeOnTheScreen();
});

test("9. Saving a shop", async () => {
  const services = await renderApp();
  await pressRow("Aoba");

  await pressControl("switch", "Want to try");
  await restartApp(services);
  await pressButton("Want to try");

  expect(screen.getByText("1 shop · swipe left to remove")).toBeOnTheScreen();
  expect(getShopRowNames()).toEqual(["Aoba"]);
});

describe("10. Offline Top", () => {
  test("shows the cached list with the offline banner", async () => {
    const services = await renderApp();

    await emitEvent(() => services.connectivity.setOffline(true));
    await restartApp(services);

    expect(screen.getByText("Offline – showing results from 11:40")).toBeOnTheScreen();
    expect(getShopRowNames()).toEqual(["Aoba"]);
  });

  test("still saves a record", async () => {
    const { connectivity } = await renderApp();
    await emitEvent(() => connectivity.setOffline(true));

    await recordLunchAt("Aoba", { menu: "Tsukemen" });

    expect(getRecordMenus()).toEqual(["Tsukemen"]);
  });
});

test("11. Reminder toggle", async () => {
  const { reminderScheduler } = await renderApp();
  await pressTab("Settings");

  await pressControl("switch", /^11:00 reminder/);
  expect(reminderScheduler.state.scheduledReminders).toEqual([
    { hour: 11, minute: 0, weekdaysOnly: false },
  ]);

  await pressControl("switch", /^11:00 reminder/);
  expect(reminderScheduler.state.scheduledReminders).toEqual([]);
});

test("12. Sharing", async () => {
  const records = [buildRecord({ menu: "Udon", shopName: "Seto", price: 500, rating: 4 })];
  const { imageSharing } = await renderApp({ records, path: "/history" });

  await openSharePreview("Udon");
  await pressButton("Share");

  expect(within(screen.getByTestId("share-image")).getByText("Udon")).toBeOnTheScreen();
  expect(imageSharing.shareView).toHaveBeenCalledWith(
    { current: expect.anything() },
    "Udon at Seto ★★★★☆ ¥500",
  );
});

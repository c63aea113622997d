import { screen } from "@testing-library/react-native";

import { buildRecord, buildStandInShop, TODAY } from "../../support/builders";
import { renderApp, returnToForeground } from "../../support/renderApp";
import { getPickLabels, getPickNames, getShopRowNames } from "../../support/screenQueries";
import { AOBA_ID } from "../../support/testServices";
import {
  pressButton,
  pressControl,
  pressRow,
  pressTab,
  pullToRefresh,
  recordLunchAt,
} from "../../support/userActions";

const FOUR_SHOPS = ["First", "Second", "Third", "Fourth"].map((name, index) =>
  buildStandInShop({ name, distanceM: 100 * (index + 1) }),
);

async function hideShop(shopName: string) {
  await pressRow(shopName);
  await pressControl("switch", /^Don't suggest this shop/);
  await pressButton("Back");
}

test("each card gives a reason", async () => {
  await renderApp({ shops: FOUR_SHOPS });

  expect(getPickLabels().map((label) => label.split(", ").at(-1))).toEqual([
    "Closest to you",
    "Only 200 m away",
    "Only 300 m away",
  ]);
});

test("a card opens Shop detail", async () => {
  await renderApp();

  await pressButton(/^Pick 1/);

  expect(screen.getByRole("heading", { name: "Aoba" })).toBeOnTheScreen();
});

test("Show others moves to the remaining shops", async () => {
  await renderApp({ shops: FOUR_SHOPS });

  await pressButton("Show others");

  expect(getPickNames()).toEqual(["Fourth"]);
});

test("a refresh returns to the top three", async () => {
  await renderApp({ shops: FOUR_SHOPS });
  await pressButton("Show others");

  await pullToRefresh();

  expect(getPickNames()).toEqual(["First", "Second", "Third"]);
});

test("recording a lunch removes its shop from the picks at once", async () => {
  await renderApp({ shops: FOUR_SHOPS });

  await recordLunchAt("First");
  await pressTab("Top");

  expect(getPickNames()).toEqual(["Second", "Third", "Fourth"]);
});

test("says so when every shop is excluded", async () => {
  await renderApp({ records: [buildRecord({ shopId: AOBA_ID, date: TODAY })] });

  expect(screen.getByText(/^No picks today/)).toBeOnTheScreen();
});

test("Monday's shop is picked again when the app returns on Thursday", async () => {
  await renderApp({
    time: "2027-01-18T13:00:00+09:00",
    records: [buildRecord({ shopId: AOBA_ID, date: "2027-01-18" })],
  });

  await returnToForeground("2027-01-21T11:40:00+09:00");

  expect(getPickNames()).toEqual(["Aoba"]);
});

test("turning off Skip closed shops gives the plain top three", async () => {
  const closedShop = buildStandInShop({ name: "Closed", distanceM: 20, hours: "weekends" });
  await renderApp({ shops: [closedShop, ...FOUR_SHOPS], path: "/settings" });

  await pressControl("switch", "Skip closed shops in picks");
  await pressTab("Top");

  expect(getPickNames()).toEqual(["Closed", "First", "Second"]);
});

describe("a hidden shop", () => {
  test("leaves the picks but stays in the list", async () => {
    await renderApp({ shops: FOUR_SHOPS });

    await hideShop("First");

    expect(getPickNames()).toEqual(["Second", "Third", "Fourth"]);
    expect(getShopRowNames()).toContain("First");
  });

  test("is restored from Settings", async () => {
    await renderApp();
    await hideShop("Aoba");
    await pressTab("Settings");
    await pressButton("Hidden shops, 1");

    await pressButton("Restore Aoba");

    expect(screen.getByText("No hidden shops")).toBeOnTheScreen();
  });
});

describe("the offer to hide a shop", () => {
  test("hides it when accepted after a 2 star lunch", async () => {
    await renderApp();
    await recordLunchAt("Aoba", { stars: "2 stars" });

    await pressButton("Don't suggest this shop");
    await pressTab("Settings");

    expect(screen.getByRole("button", { name: "Hidden shops, 1" })).toBeOnTheScreen();
  });

  test("is not made after a 3 star lunch", async () => {
    await renderApp();

    await recordLunchAt("Aoba", { stars: "3 stars" });

    expect(screen.queryByText("Not a fan of Aoba?")).toBeNull();
  });

  test("is not made a second time", async () => {
    await renderApp({ records: [buildRecord({ shopId: AOBA_ID, rating: 2 })] });

    await recordLunchAt("Aoba", { stars: "1 star" });

    expect(screen.queryByText("Not a fan of Aoba?")).toBeNull();
  });
});

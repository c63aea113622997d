import { screen } from "@testing-library/react-native";

import { buildStandInShop } from "../support/builders";
import { emitEvent, renderApp } from "../support/renderApp";
import { getShopRowNames } from "../support/screenQueries";
import type { TestOptions } from "../support/testServices";
import { pressButton, pressControl } from "../support/userActions";

async function searchForRamen(options?: TestOptions) {
  const services = await renderApp({ ...options, path: "/search" });
  await pressControl("checkbox", "Ramen & tsukemen");
  await pressButton("Search");
  return services;
}

test("finds a ramen shop that is not among the nearest 100 shops", async () => {
  const nearerShops = Array.from({ length: 400 }, () =>
    buildStandInShop({ genre: "cafe", distanceM: 100 }),
  );

  await searchForRamen({
    shops: [
      ...nearerShops,
      buildStandInShop({ name: "Distant ramen", genre: "ramen", distanceM: 900 }),
    ],
  });

  expect(getShopRowNames()).toEqual(["Distant ramen"]);
});

test("combines genres with OR", async () => {
  const shops = (["ramen", "curry", "cafe"] as const).map((genre, index) =>
    buildStandInShop({ name: genre, genre, distanceM: 100 + index }),
  );
  await renderApp({ shops, path: "/search" });

  await pressControl("checkbox", "Ramen & tsukemen");
  await pressControl("checkbox", "Curry");
  await pressButton("Search");

  expect(getShopRowNames()).toEqual(["ramen", "curry"]);
});

test("a condition excludes shops whose flag is false or null", async () => {
  const shops = (["daily", "weekdays", "freeText"] as const).map((hours) =>
    buildStandInShop({ name: hours, hours }),
  );
  await renderApp({ shops, path: "/search" });

  await pressControl("switch", "Lunch after 14:00");
  await pressButton("Search");

  expect(getShopRowNames()).toEqual(["daily"]);
});

test("disables e-money without source B and gives the reason", async () => {
  await renderApp({ settings: { sources: ["A"] }, path: "/search" });

  expect(
    screen.getByRole("switch", { name: "E-money accepted, Needs Rakuten Gurunavi as a source" }),
  ).toBeDisabled();
});

test("Clear deselects the filters", async () => {
  await renderApp({ path: "/search" });
  await pressControl("checkbox", "Curry");

  await pressButton("Clear");

  expect(screen.getByRole("checkbox", { name: "Curry" })).not.toBeChecked();
});

test.each<[string, TestOptions, string | RegExp]>([
  ["the active filter", {}, "Ramen"],
  ["the count", {}, "1 shop within 1000 m"],
  ["that nothing matches", { shops: [] }, "No matches within 1000 m"],
  ["that one source failed", { modes: { B: "refusing" } }, /^Rakuten Gurunavi didn't answer/],
  ["that every source failed", { modes: { A: "refusing", B: "refusing" } }, "Couldn't load shops"],
  ["that the phone is offline", { isOffline: true }, "You're offline"],
  [
    "that a page limit cut them",
    { shops: Array.from({ length: 301 }, () => buildStandInShop({ genre: "ramen" })) },
    /^There are more matches/,
  ],
])("the results show %s", async (_state, options, expectedText) => {
  await searchForRamen(options);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("the results show a skeleton while loading", async () => {
  await searchForRamen({ latencyMs: 3000 });

  expect(screen.getByRole("progressbar")).toBeOnTheScreen();
});

test("reconnecting runs the search", async () => {
  const { connectivity } = await searchForRamen({ isOffline: true });

  await emitEvent(() => connectivity.setOffline(false));

  expect(getShopRowNames()).toEqual(["Aoba"]);
});

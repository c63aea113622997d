import { screen } from "@testing-library/react-native";

import { buildRecord, buildStandInShop } from "../../support/builders";
import { renderApp, restartApp } from "../../support/renderApp";
import { getRecordMenus, getShopRowNames } from "../../support/screenQueries";
import { rejectWrites } from "../../support/testDatabase";
import { pressButton, pressControl, pressTab } from "../../support/userActions";

test("a wider range loads the shops within it", async () => {
  await renderApp({
    shops: [buildStandInShop({ name: "Distant", distanceM: 1500 })],
    path: "/settings",
  });

  await pressControl("radio", "2000 m");
  await pressTab("Top");

  expect(getShopRowNames()).toEqual(["Distant"]);
});

test("a setting survives a restart", async () => {
  const services = await renderApp({ path: "/settings" });
  await pressControl("radio", "100");

  await restartApp(services, "/settings");

  expect(screen.getByRole("radio", { name: "100" })).toBeChecked();
});

test("a setting that cannot be stored reverts", async () => {
  const { database } = await renderApp({ path: "/settings" });
  await rejectWrites(database);

  await pressControl("radio", "100");

  expect(screen.getByRole("radio", { name: "50" })).toBeChecked();
});

test("the last source cannot be turned off, and its row says why", async () => {
  await renderApp({ path: "/settings" });

  await pressControl("switch", "Rakuten Gurunavi");

  expect(
    screen.getByRole("switch", { name: "Hot Pepper Gourmet, At least one source is required" }),
  ).toBeDisabled();
});

test("a source without a key reads Not set up", async () => {
  await renderApp({ modes: { B: "noKey" }, path: "/settings" });

  expect(screen.getByRole("switch", { name: "Rakuten Gurunavi, Not set up" })).toBeDisabled();
});

test("About says that the search position leaves the phone", async () => {
  await renderApp({ path: "/settings" });

  await pressButton("About Hirudoki");

  expect(screen.getByText("Your search position")).toBeOnTheScreen();
});

describe("Delete all data", () => {
  test.each([
    ["Cancel", ["Udon"]],
    ["Delete everything", []],
  ])("answered with %s leaves the records %j", async (answer, expectedMenus) => {
    await renderApp({ records: [buildRecord({ menu: "Udon" })], path: "/settings" });

    await pressButton("Delete all data");
    await pressButton(answer);
    await pressTab("History");

    expect(getRecordMenus()).toEqual(expectedMenus);
  });

  test("is followed by a fresh load when Top is opened", async () => {
    await renderApp();
    await pressTab("Settings");
    await pressButton("Delete all data");
    await pressButton("Delete everything");

    await pressTab("Top");

    expect(getShopRowNames()).toEqual(["Aoba"]);
  });
});

import { screen } from "@testing-library/react-native";

import type { StandInShop } from "../../dev/shops/standInShop";
import { buildRecord } from "../support/builders";
import { emitEvent, renderApp } from "../support/renderApp";
import { AOBA, AOBA_ID, type TestOptions } from "../support/testServices";
import { pressControl, pressRow } from "../support/userActions";

async function openDetail(shopFields: Partial<StandInShop> = {}, options: TestOptions = {}) {
  const services = await renderApp({ shops: [{ ...AOBA, ...shopFields }], ...options });
  await pressRow("Aoba");
  return services;
}

test.each([
  ["genre", "Ramen & tsukemen"],
  ["provider's genre", "ラーメン"],
  ["walking time", "2 min walk"],
  ["lunch budget", "¥900"],
  ["status", "Open · last order 14:00"],
  ["conditions", "Cards"],
  ["access directions", "本町駅 東口より徒歩2分"],
  ["address", "昼時市本町2-1-3 ひなたビル1F"],
  ["days with lunch", "Mon–Fri"],
  ["provider's opening hours", /^月～金、祝前日: 11:30～14:30/],
  ["closed days", "日、祝日"],
])("shows the %s", async (_field, expectedText) => {
  await openDetail({ hours: "weekdays", conditions: ["acceptsCard"] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("reads Not listed for each missing value", async () => {
  await openDetail({ sourceIds: ["B"], isSparse: true, hours: "freeText", lunchPrice: null });

  expect(screen.getAllByText("Not listed")).toHaveLength(7);
});

test.each([
  ["Coupons for this shop", "https://hotpepper.example/strJ000000001/scoupon/"],
  ["View on Hot Pepper Gourmet", "https://hotpepper.example/strJ000000001/"],
])("%s opens %s", async (linkName, expectedUrl) => {
  const { links } = await openDetail({ hasCoupon: true });

  await pressControl("link", linkName);

  expect(links.openWebPage).toHaveBeenCalledWith(expectedUrl);
});

test("says so when a link cannot be opened", async () => {
  const { links } = await openDetail({ hasCoupon: true });
  links.openWebPage.mockRejectedValue(new Error("No browser"));

  await pressControl("link", "Coupons for this shop");

  expect(screen.getByText("Couldn't open the link.")).toBeOnTheScreen();
});

test("lists the user's lunches there with their average rating", async () => {
  const records = [
    buildRecord({ shopId: AOBA_ID, menu: "Shio", rating: 4 }),
    buildRecord({ shopId: "B:g000001", menu: "Miso", rating: 5 }),
  ];

  await openDetail({}, { records });

  expect(screen.getAllByText(/^(Shio|Miso)$/)).toHaveLength(2);
  expect(screen.getByLabelText("Your rating 4.5")).toBeOnTheScreen();
});

test("replaces the mini map with a placeholder offline", async () => {
  const { connectivity } = await openDetail();

  await emitEvent(() => connectivity.setOffline(true));

  expect(screen.getByText("The map isn't available offline")).toBeOnTheScreen();
});

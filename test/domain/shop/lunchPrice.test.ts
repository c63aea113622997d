import fc from "fast-check";

import { parseDinnerPrice, parseLunchPrice } from "@/domain/shop/lunchPrice";

import { buildTextArbitrary, PROPERTY_OPTIONS } from "../../support/arbitraries";

test.each([
  ["ランチ：870円　ディナー：3400円", 870],
  ["【ディナー】3,100円【ランチ】1,050円", 1050],
  ["昼 1100円／夜 4100円", 1100],
  ["ランチ１２５０円／ディナー３２００円", 1250],
  ["Lunch ￥1,450～", 1450],
  ["970円（ランチ平均）/5100円（ディナー平均）", 970],
  ["1340円（ランチ平均）　4100円～5100円(ディナー平均)", 1340],
  ["1,320円ランチ平均/5200円～Party平均", 1320],
  ["(ディナー)1600円(コース)2100円(ランチ)720円", 720],
  ["3300円(ランチ1150円)", 1150],
  ["ランチ：1100～2100円／ディナー：4100～5100円", 1600],
  ["ランチ・ディナー2000円～2999円", 2500],
  ["ランチ:～899円 ディナー:3000円～3999円", 899],
  ["ランチ1000円(税込)～1400円(税込)", 1200],
])("reads the lunch price of %s as %i", (text, expectedPrice) => {
  expect(parseLunchPrice(text)).toBe(expectedPrice);
});

test.each([
  "",
  "3100円",
  "3100円/ランチ、飲み放題もあります。",
  "【コース】3600円～【ランチ】要予約",
  "ランチなし ディナー4200円",
  "昼宴会3600円",
  "ランチは300円引き",
  "3100円(ランチ)1100円",
])("finds no lunch price in %j", (text) => {
  expect(parseLunchPrice(text)).toBeNull();
});

test.each([
  ["2001～3000円", 2500],
  ["～500円", 500],
  ["30001円～", 30001],
  ["ランチ900円 ディナー3200円", 3200],
  ["ランチ900円", null],
])("reads the dinner price of %s as %s", (text, expectedPrice) => {
  expect(parseDinnerPrice(text)).toBe(expectedPrice);
});

test("returns null or whole yen for arbitrary text", () => {
  const text = buildTextArbitrary([
    "ランチ",
    "ディナー",
    "1000",
    "9",
    ",",
    "円",
    "～",
    "（",
    "）",
    "/",
    " ",
    "平均",
  ]);

  fc.assert(
    fc.property(text, (budgetText) => {
      expect(String(parseLunchPrice(budgetText))).toMatch(/^(null|\d+)$/);
    }),
    PROPERTY_OPTIONS,
  );
});

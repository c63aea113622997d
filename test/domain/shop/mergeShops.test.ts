import fc from "fast-check";

import { offsetPosition } from "@/domain/geo/distance";
import { mergeShops } from "@/domain/shop/mergeShops";
import type { Shop } from "@/domain/shop/shop";

import { PROPERTY_OPTIONS } from "../../support/arbitraries";
import { buildShop } from "../../support/builders";

function buildShopAt(id: string, northM: number, overrides: Partial<Shop> = {}) {
  return buildShop({
    id,
    name: "Aoba",
    ...offsetPosition({ lat: 35, lng: 139 }, northM, 0),
    ...overrides,
  });
}

const getMergedIds = (shops: Shop[]) => mergeShops(shops).shops.map((shop) => shop.id);

test("merges shops with the same name within 30 m", () => {
  expect(getMergedIds([buildShopAt("A:1", 0), buildShopAt("B:1", 29.9)])).toEqual(["A:1"]);
});

test("keeps shops more than 30 m apart", () => {
  expect(getMergedIds([buildShopAt("A:1", 0), buildShopAt("B:1", 30.1)])).toEqual(["A:1", "B:1"]);
});

test("keeps shops with different names", () => {
  expect(getMergedIds([buildShopAt("A:1", 0), buildShopAt("B:1", 0, { name: "Akari" })])).toEqual([
    "A:1",
    "B:1",
  ]);
});

test("does not merge within one source", () => {
  expect(getMergedIds([buildShopAt("A:1", 0), buildShopAt("A:2", 0)])).toEqual(["A:1", "A:2"]);
});

test("compares names without width, spaces or case", () => {
  const shops = [
    buildShopAt("A:1", 0, { name: "ＣＡＦＥ　ｿﾗ" }),
    buildShopAt("B:1", 0, { name: "cafeソラ" }),
  ];

  expect(getMergedIds(shops)).toEqual(["A:1"]);
});

test("pairs one to one, nearest first", () => {
  const { aliases } = mergeShops([
    buildShopAt("A:1", 0),
    buildShopAt("B:far", 20),
    buildShopAt("B:near", 5),
  ]);

  expect([...aliases]).toEqual([["B:near", "A:1"]]);
});

test.each([
  ["a value from A wins", { avgBudget: 900 }, { avgBudget: 1200 }, { avgBudget: 900 }],
  ["false from A wins", { acceptsCard: false }, { acceptsCard: true }, { acceptsCard: false }],
  ["B fills a null field", { avgBudget: null }, { avgBudget: 1200 }, { avgBudget: 1200 }],
  ["B fills empty text", { access: "" }, { access: "駅前" }, { access: "駅前" }],
])("%s", (_rule, fieldsA, fieldsB, expectedFields) => {
  const { shops } = mergeShops([buildShopAt("A:1", 0, fieldsA), buildShopAt("B:1", 0, fieldsB)]);

  expect(shops[0]).toMatchObject(expectedFields);
});

test("keeps every shop, as itself or as an alias", () => {
  const shopRows = fc.array(
    fc.tuple(fc.constantFrom("A", "B"), fc.constantFrom("Aoba", "Akari"), fc.nat(80)),
  );

  fc.assert(
    fc.property(shopRows, (rows) => {
      const inputShops = rows.map(([source, name, northM], index) =>
        buildShopAt(`${source}:${index}`, northM, { name }),
      );

      const { shops, aliases } = mergeShops(inputShops);

      expect([...shops.map((shop) => shop.id), ...aliases.keys()].sort()).toEqual(
        inputShops.map((shop) => shop.id).sort(),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

import type { Shop } from "@/domain/shop/shop";
import { addAliases, addSnapshots, EMPTY_CATALOG, findShop } from "@/domain/shop/shopCatalog";

import { buildShop } from "../../support/builders";

function buildMergedCatalog(
  fieldsA: Partial<Shop>,
  fieldsB: Partial<Shop>,
  { isUnlistedInA = false } = {},
) {
  return addSnapshots(addAliases(EMPTY_CATALOG, new Map([["B:1", "A:1"]])), [
    { shop: buildShop({ id: "B:1", ...fieldsB }), isUnlisted: false },
    { shop: buildShop({ id: "A:1", ...fieldsA }), isUnlisted: isUnlistedInA },
  ]);
}

test("finds the merged shop by its source B id", () => {
  const catalog = buildMergedCatalog({ avgBudget: null }, { avgBudget: 900 });

  expect(findShop(catalog, "B:1")?.shop).toMatchObject({ id: "A:1", avgBudget: 900 });
});

test("leaves out a snapshot that is over a day older than the other", () => {
  const catalog = buildMergedCatalog(
    { fetchedAt: "2027-01-01T00:00:00Z" },
    { fetchedAt: "2027-01-03T00:00:00Z" },
  );

  expect(findShop(catalog, "A:1")?.sourceIds).toEqual(["B"]);
});

test("counts a shop as listed while one source still lists it", () => {
  const catalog = buildMergedCatalog({}, {}, { isUnlistedInA: true });

  expect(findShop(catalog, "A:1")).toMatchObject({ isUnlisted: false, sourceIds: ["B"] });
});

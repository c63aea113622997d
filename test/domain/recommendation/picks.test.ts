import { parseWeeklyHours } from "@/domain/hours/weeklyHours";
import { buildPickPages, type PickContext } from "@/domain/recommendation/picks";

import { buildRecord, buildViewAt, TODAY } from "../../support/builders";
import { buildPickContext, buildProfile } from "../../support/pickContext";

const CLOSED_SHOP = buildViewAt(10, {
  id: "closed",
  weeklyHours: parseWeeklyHours("17:00～23:00", ""),
});

/** Shops with unknown hours and the ids "1", "2" and so on, nearest first. */
function buildNumberedShops(shopCount: number) {
  return Array.from({ length: shopCount }, (_, index) =>
    buildViewAt(100 * (index + 1), { id: String(index + 1) }),
  );
}

function getPageIds(overrides: Partial<PickContext>) {
  return buildPickPages(buildPickContext(overrides)).map((page) => page.map(({ shop }) => shop.id));
}

test("pages through the shops three at a time by score", () => {
  expect(getPageIds({ shopViews: buildNumberedShops(5) })).toEqual([
    ["1", "2", "3"],
    ["4", "5"],
  ]);
});

test("leaves out a shop that was recorded recently", () => {
  const profile = buildProfile([buildRecord({ shopId: "1", date: TODAY })]);

  expect(getPageIds({ shopViews: buildNumberedShops(2), profile })).toEqual([["2"]]);
});

test("leaves out a hidden shop", () => {
  expect(getPageIds({ shopViews: buildNumberedShops(2), isHidden: (id) => id === "1" })).toEqual([
    ["2"],
  ]);
});

test("a closed shop gives way to three shops with unknown hours", () => {
  expect(getPageIds({ shopViews: [CLOSED_SHOP, ...buildNumberedShops(3)] })).toEqual([
    ["1", "2", "3"],
  ]);
});

test("a closed shop gets the last card when fewer than three others qualify", () => {
  expect(getPageIds({ shopViews: [CLOSED_SHOP, ...buildNumberedShops(2)] })).toEqual([
    ["1", "2", "closed"],
  ]);
});

test("a closed shop keeps its rank when skipping is off", () => {
  const [firstPage] = getPageIds({
    shopViews: [CLOSED_SHOP, ...buildNumberedShops(3)],
    skipClosedShops: false,
  });

  expect(firstPage).toEqual(["closed", "1", "2"]);
});

test("later pages list saved and unvisited shops, then unvisited, then visited", () => {
  const profile = buildProfile([buildRecord({ shopId: "4", date: "2026-01-01" })]);

  const [, secondPage] = getPageIds({
    shopViews: buildNumberedShops(6),
    profile,
    isSaved: (id) => id === "4" || id === "6",
  });

  expect(secondPage).toEqual(["6", "5", "4"]);
});

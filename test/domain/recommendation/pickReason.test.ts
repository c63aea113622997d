import type { LunchRecord } from "@/domain/diary/lunchRecord";
import { getPickReason } from "@/domain/recommendation/pickReason";

import { buildRecord, buildRecords, buildViewAt } from "../../support/builders";
import { buildPickContext, buildProfile } from "../../support/pickContext";

const NEAREST_SHOP = buildViewAt(50, { genre: "curry" });
const RAMEN_SHOP = buildViewAt(200, { id: "A:ramen", genre: "ramen" });
const DISTANT_SHOP = buildViewAt(900, { genre: "curry" });

function buildContext(records: LunchRecord[] = []) {
  return buildPickContext({
    shopViews: [NEAREST_SHOP, RAMEN_SHOP, DISTANT_SHOP],
    profile: buildProfile(records),
  });
}

test("names a rating above 3", () => {
  const context = buildContext([buildRecord({ shopId: "A:ramen", rating: 5 })]);

  expect(getPickReason(RAMEN_SHOP, 0, context)).toEqual({ kind: "rated", averageRating: 5 });
});

test("does not name a rating of 3, which adds nothing to the score", () => {
  const context = buildContext([buildRecord({ shopId: "A:ramen", rating: 3, date: "2026-01-01" })]);

  expect(getPickReason(RAMEN_SHOP, 0, context)).toEqual({ kind: "shortWalk" });
});

test("names the days since a genre that is preferred over the others nearby", () => {
  const context = buildContext([
    buildRecord({ category: "ramen", date: "2026-12-31" }),
    ...buildRecords(3, { category: "curry" }),
  ]);

  expect(getPickReason(RAMEN_SHOP, 0, context)).toEqual({
    kind: "genreGap",
    genre: "ramen",
    dayCount: 12,
  });
});

test("does not name a genre that lowered the score, however long ago it was eaten", () => {
  const context = buildContext([buildRecord({ category: "ramen", date: "2026-12-31" })]);

  expect(getPickReason(RAMEN_SHOP, 0, context)).toEqual({ kind: "shortWalk" });
});

test("names a preferred genre that the diary lacks", () => {
  const context = buildContext([buildRecord({ category: "curry" })]);

  expect(getPickReason(RAMEN_SHOP, 0, context)).toEqual({ kind: "newGenre", genre: "ramen" });
});

test("names the nearest shop as the closest", () => {
  expect(getPickReason(NEAREST_SHOP, 0, buildContext())).toEqual({ kind: "closest" });
});

test("does not call a shop in the outer half of the range a short walk", () => {
  expect(getPickReason(DISTANT_SHOP, 0, buildContext())).toEqual({ kind: "inRange" });
});

test("names Want to try on a later page, where it decides the order", () => {
  expect(getPickReason(RAMEN_SHOP, 1, { ...buildContext(), isSaved: () => true })).toEqual({
    kind: "saved",
  });
});

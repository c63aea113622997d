import { calculateScore, rankShops } from "@/domain/recommendation/score";

import { buildRecord, buildRecords, buildViewAt } from "../../support/builders";
import { buildProfile } from "../../support/pickContext";

test("scores 410 m with no records as 0.445", () => {
  expect(calculateScore(buildViewAt(410), 1000, buildProfile())).toBeCloseTo(0.445, 10);
});

test("scores 200 m, 4 of 10 records in the genre and a 4.5 average as 0.73", () => {
  const records = [
    buildRecord({ shopId: "A:1", category: "ramen", rating: 4 }),
    buildRecord({ shopId: "A:1", category: "ramen", rating: 5 }),
    ...buildRecords(2, { category: "ramen" }),
    ...buildRecords(6, { category: "curry" }),
  ];

  const score = calculateScore(
    buildViewAt(200, { id: "A:1", genre: "ramen" }),
    1000,
    buildProfile(records),
  );

  expect(score).toBeCloseTo(0.73, 10);
});

test("does not lower the score for a rating below 3", () => {
  const profile = buildProfile([buildRecord({ shopId: "A:1", rating: 1, date: "2026-01-01" })]);

  expect(calculateScore(buildViewAt(410, { id: "A:1" }), 1000, profile)).toBeCloseTo(0.445, 10);
});

test("breaks a tie of score and distance by id", () => {
  const shopViews = [buildViewAt(100, { id: "A:2" }), buildViewAt(100, { id: "A:1" })];

  expect(rankShops(shopViews, 1000, buildProfile()).map(({ shop }) => shop.id)).toEqual([
    "A:1",
    "A:2",
  ]);
});

import { buildRecord } from "../../support/builders";
import { buildProfile } from "../../support/pickContext";

test.each([
  [29, "2026-12-14", 0],
  [30, "2026-12-13", 0.5],
])(
  "a sole ramen record aged %i days (%s) gives ramen a preference of %d",
  (_ageDays, date, expectedPreference) => {
    expect(
      buildProfile([buildRecord({ category: "ramen", date })]).getGenrePreference("ramen"),
    ).toBe(expectedPreference);
  },
);

test.each([
  [-1, "2027-01-13", true],
  [0, "2027-01-12", true],
  [2, "2027-01-10", true],
  [3, "2027-01-09", false],
])("a visit aged %i days (%s) is recent: %s", (_ageDays, date, expectedIsRecent) => {
  expect(buildProfile([buildRecord({ shopId: "A:1", date })]).wasVisitedRecently("A:1")).toBe(
    expectedIsRecent,
  );
});

test("averages the ratings recorded under either id of a merged shop", () => {
  const records = [
    buildRecord({ shopId: "A:1", rating: 5 }),
    buildRecord({ shopId: "B:1", rating: 4 }),
  ];

  expect(buildProfile(records, new Map([["B:1", "A:1"]])).getVisits("B:1")?.averageRating).toBe(
    4.5,
  );
});

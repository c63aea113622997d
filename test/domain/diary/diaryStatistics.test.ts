import { countRecordsByGenre, summarizeMonth } from "@/domain/diary/diaryStatistics";

import { buildRecord, buildRecords } from "../../support/builders";

test("counts all nine genres in order, zeros included", () => {
  const genreCounts = countRecordsByGenre(buildRecords(2, { category: "ramen" }));

  expect(genreCounts.map(({ count }) => count)).toEqual([0, 0, 2, 0, 0, 0, 0, 0, 0]);
});

test("averages over the records that have a price, including 0", () => {
  const records = [1000, 0, null].map((price) => buildRecord({ price, date: "2027-01-05" }));

  expect(summarizeMonth(records, "2027-01-12")).toEqual({
    recordCount: 3,
    totalPrice: 1000,
    averagePrice: 500,
  });
});

test("leaves out the same month of another year", () => {
  expect(summarizeMonth([buildRecord({ date: "2026-01-12" })], "2027-01-12")).toEqual({
    recordCount: 0,
    totalPrice: 0,
    averagePrice: null,
  });
});

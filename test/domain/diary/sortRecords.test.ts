import fc from "fast-check";

import { SORT_ORDERS, sortRecords } from "@/domain/diary/sortRecords";

import { PROPERTY_OPTIONS, recordArbitrary } from "../../support/arbitraries";
import { buildRecord } from "../../support/builders";

test.each([
  [
    "date",
    "date",
    ["2026-01-12", "2027-01-12", "2026-12-31"],
    ["2027-01-12", "2026-12-31", "2026-01-12"],
  ],
  ["price", "price", [null, 100_000, 900, 0], [0, 900, 100_000, null]],
  ["rating", "rating", [3, 5, 1], [5, 3, 1]],
  [
    "genre",
    "category",
    ["western", "cafe", "japanese", "ramen"],
    ["japanese", "ramen", "cafe", "western"],
  ],
] as const)("sorts by %s", (order, field, values, expectedValues) => {
  const records = values.map((value) => buildRecord({ [field]: value }));

  expect(sortRecords(records, order).map((record) => record[field])).toEqual(expectedValues);
});

test("breaks ties by date, then by createdAt, newest first", () => {
  const records = [
    buildRecord({ id: "earlier date", date: "2027-01-04", createdAt: "2027-01-09T00:00:00.000Z" }),
    buildRecord({ id: "created first", date: "2027-01-05", createdAt: "2027-01-05T01:00:00.000Z" }),
    buildRecord({
      id: "created second",
      date: "2027-01-05",
      createdAt: "2027-01-05T02:00:00.000Z",
    }),
  ];

  expect(sortRecords(records, "price").map((record) => record.id)).toEqual([
    "created second",
    "created first",
    "earlier date",
  ]);
});

test("does not depend on the input order", () => {
  const records = fc.uniqueArray(recordArbitrary, { selector: (record) => record.id });

  fc.assert(
    fc.property(records, fc.constantFrom(...SORT_ORDERS), (inputRecords, order) => {
      expect(sortRecords(inputRecords.toReversed(), order)).toEqual(
        sortRecords(inputRecords, order),
      );
    }),
    { ...PROPERTY_OPTIONS, numRuns: 100 },
  );
});

import fc from "fast-check";

import type { LunchRecord } from "@/domain/diary/lunchRecord";
import { GENRES } from "@/domain/shop/genre";

export const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 500 };

/** Any Unicode text, or a random sequence of a grammar's own tokens. */
export function buildTextArbitrary(tokens: string[]) {
  return fc.oneof(
    fc.string({ unit: "binary" }),
    fc.string({ unit: fc.constantFrom(...tokens), maxLength: 30, size: "max" }),
  );
}

const timestampArbitrary = fc
  .date({ min: new Date("2000-01-01"), max: new Date("2040-01-01"), noInvalidDate: true })
  .map((date) => date.toISOString());

// No keyboard produces NUL, and sql.js ends a string there.
const codePointArbitrary = fc
  .string({ unit: "binary", minLength: 1, maxLength: 1 })
  .filter((text) => text !== "\0");

export const recordArbitrary = fc.record<LunchRecord>(
  {
    id: fc.uuid(),
    shopId: fc.constantFrom("A:J000000001", "B:g000002", "manual:社食"),
    shopName: fc.string({ unit: codePointArbitrary, minLength: 1, maxLength: 60 }),
    date: timestampArbitrary.map((timestamp) => timestamp.slice(0, 10)),
    menu: fc.string({ unit: codePointArbitrary, minLength: 1, maxLength: 60, size: "max" }),
    price: fc.option(fc.integer({ min: 0, max: 100_000 })),
    rating: fc.integer({ min: 1, max: 5 }),
    category: fc.constantFrom(...GENRES),
    note: fc.string({ unit: codePointArbitrary, maxLength: 200, size: "max" }),
    createdAt: timestampArbitrary,
    updatedAt: timestampArbitrary,
  },
  { noNullPrototype: true },
);

import fc from "fast-check";

import { parsePriceInput } from "@/domain/diary/priceInput";

import { buildTextArbitrary, PROPERTY_OPTIONS } from "../../support/arbitraries";

test.each([
  ["900", 900],
  ["９００", 900],
  ["1,200", 1200],
  ["１，２００円", 1200],
  ["１、２００", 1200],
  ["¥900", 900],
  ["￥ 900　", 900],
  ["0", 0],
  ["100000", 100_000],
  ["", null],
  ["　", null],
])("reads %j as %s", (text, expectedPrice) => {
  expect(parsePriceInput(text)).toEqual({ isValid: true, price: expectedPrice });
});

test.each(["900.5", "1.200", "9,50", "1e3", "-1", "100001", "9 00", "円", "free"])(
  "rejects %j",
  (text) => {
    expect(parsePriceInput(text)).toEqual({ isValid: false });
  },
);

test("never throws on arbitrary text", () => {
  fc.assert(
    fc.property(buildTextArbitrary(["1", "０", ",", "円", "¥", ".", " "]), (text) => {
      expect(() => parsePriceInput(text)).not.toThrow();
    }),
    PROPERTY_OPTIONS,
  );
});

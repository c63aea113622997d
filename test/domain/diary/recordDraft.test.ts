import { buildDraftFromRecord, type RecordDraft, validateDraft } from "@/domain/diary/recordDraft";

import { buildRecord } from "../../support/builders";

function validateWith(changes: Partial<RecordDraft>) {
  return validateDraft({ ...buildDraftFromRecord(buildRecord()), ...changes });
}

test("trims text, including full-width spaces", () => {
  expect(validateWith({ menu: "　ざるそば " })).toMatchObject({ fields: { menu: "ざるそば" } });
});

test("measures text in code points", () => {
  expect(validateWith({ menu: "𠮷".repeat(60) }).isValid).toBe(true);
});

test.each([
  ["menu", " ", { kind: "missingMenu" }],
  ["shopName", "", { kind: "missingShop" }],
  ["rating", null, { kind: "missingRating" }],
  ["priceText", "9.5", { kind: "invalidPrice" }],
  ["menu", "あ".repeat(61), { kind: "tooLong", length: 61, maxLength: 60 }],
  ["note", "あ".repeat(201), { kind: "tooLong", length: 201, maxLength: 200 }],
])("reports an invalid %s (case %#)", (field, value, expectedError) => {
  expect(validateWith({ [field]: value })).toEqual({
    isValid: false,
    errors: { [field]: expectedError },
  });
});

test("does not limit the length of a listed shop's name", () => {
  expect(validateWith({ listedShopId: "A:1", shopName: "あ".repeat(80) }).isValid).toBe(true);
});

test("derives a typed shop's id from its normalized name", () => {
  expect(validateWith({ shopName: "Ｆｏｏｄ　Truck" })).toMatchObject({
    fields: { shopId: "manual:foodtruck" },
  });
});

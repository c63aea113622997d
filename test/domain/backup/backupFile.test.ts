import fc from "fast-check";
import { readFileSync } from "node:fs";
import path from "node:path";

import { parseBackup, parseBackupBytes } from "@/domain/backup/backupFile";

import { PROPERTY_OPTIONS } from "../../support/arbitraries";
import { buildBackupJson, buildRecord } from "../../support/builders";

// Never edit this file: it stands for the backups that version 1 has already written.
const VERSION_1_TEXT = readFileSync(path.join(__dirname, "backupVersion1.json"), "utf8");

test("reads a version 1 file whole", () => {
  const { records, savedShops, hiddenShops, shops } = JSON.parse(VERSION_1_TEXT);

  expect(parseBackup(VERSION_1_TEXT)).toEqual({
    isValid: true,
    backup: { records, savedShops, hiddenShops, shops },
  });
});

test("reads a file that an editor saved with a byte order mark and CRLF", () => {
  const bytes = Buffer.from(`\uFEFF${VERSION_1_TEXT.replaceAll("\n", "\r\n")}`);

  expect(parseBackupBytes(bytes).isValid).toBe(true);
});

test("rejects a file that was saved as UTF-16", () => {
  expect(parseBackupBytes(Buffer.from(`\uFEFF${VERSION_1_TEXT}`, "utf16le"))).toEqual({
    isValid: false,
    error: { kind: "notUtf8" },
  });
});

test.each([
  ["a truncated file", VERSION_1_TEXT.slice(0, 200), { kind: "truncated" }],
  ["an empty file", "", { kind: "truncated" }],
  ["another app's JSON", '{"version":1,"records":[]}', { kind: "foreign" }],
  ["a CSV file", "date,menu\n2027-01-12,Udon", { kind: "foreign" }],
  [
    "a newer version",
    buildBackupJson({ version: 2, records: "changed" }),
    { kind: "newerVersion" },
  ],
  [
    "an impossible date",
    buildBackupJson({ records: [buildRecord({ date: "2027-02-30" })] }),
    { kind: "invalidField", path: "records.0.date" },
  ],
  [
    "a rating out of range",
    buildBackupJson({ records: [buildRecord({ rating: 6 })] }),
    { kind: "invalidField", path: "records.0.rating" },
  ],
])("names the cause for %s", (_form, text, expectedError) => {
  expect(parseBackup(text)).toEqual({ isValid: false, error: expectedError });
});

test("converts a timestamp with an offset to UTC", () => {
  const text = buildBackupJson({
    records: [buildRecord({ updatedAt: "2027-01-12T09:00:00+09:00" })],
  });

  expect(parseBackup(text)).toMatchObject({
    backup: { records: [{ updatedAt: "2027-01-12T00:00:00.000Z" }] },
  });
});

test("never throws on arbitrary or corrupted text", () => {
  const corruptedText = fc
    .tuple(fc.nat(VERSION_1_TEXT.length), fc.string({ maxLength: 2 }))
    .map(
      ([offset, noise]) =>
        VERSION_1_TEXT.slice(0, offset) + noise + VERSION_1_TEXT.slice(offset + 1),
    );

  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: "binary" }), fc.json(), corruptedText), (text) => {
      expect(() => parseBackup(text)).not.toThrow();
    }),
    PROPERTY_OPTIONS,
  );
});

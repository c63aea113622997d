import { normalizeSearchText } from "@/lib/text";

import type { LunchRecord } from "./lunchRecord";

// Cannot be typed, so no word matches across two fields.
const FIELD_SEPARATOR = "\u001F";

// The diary is replaced and never mutated, so it is normalized once and not on every keystroke.
const searchTextsByDiary = new WeakMap<LunchRecord[], string[]>();

/** Calling this ahead of `searchRecords` takes the cost off the first keystroke. */
export function prepareSearchTexts(records: LunchRecord[]): string[] {
  const searchTexts =
    searchTextsByDiary.get(records) ??
    records.map(({ menu, shopName, note }) =>
      normalizeSearchText([menu, shopName, note].join(FIELD_SEPARATOR)),
    );
  searchTextsByDiary.set(records, searchTexts);
  return searchTexts;
}

/** The records whose menu, shop name or note contain every word of `query`. */
export function searchRecords(records: LunchRecord[], query: string): LunchRecord[] {
  const words = query.split(/\s+/).map(normalizeSearchText).filter(Boolean);
  if (words.length === 0) return records;

  const searchTexts = prepareSearchTexts(records);
  return records.filter((_, index) => words.every((word) => searchTexts[index]?.includes(word)));
}

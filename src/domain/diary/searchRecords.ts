import { normalizeSearchText } from "@/lib/text";

import type { LunchRecord } from "./lunchRecord";

// Records are immutable, so each is normalized once and not on every keystroke.
const searchTextCache = new WeakMap<LunchRecord, string>();

function getSearchText(record: LunchRecord): string {
  let searchText = searchTextCache.get(record);
  if (searchText === undefined) {
    searchText = [record.menu, record.shopName, record.note].map(normalizeSearchText).join("\n");
    searchTextCache.set(record, searchText);
  }
  return searchText;
}

/** The records whose menu, shop name or note contain every word of `query`. */
export function searchRecords(records: LunchRecord[], query: string): LunchRecord[] {
  const words = query.split(/\s+/).map(normalizeSearchText).filter(Boolean);
  if (words.length === 0) return records;

  return records.filter((record) => {
    const searchText = getSearchText(record);
    return words.every((word) => searchText.includes(word));
  });
}

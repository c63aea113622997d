import { groupByKey } from "@/lib/arrays";
import { compareText } from "@/lib/text";

import { type LunchRecord, MAX_PRICE_YEN } from "./lunchRecord";
import { GENRES } from "../shop/genre";

export const SORT_ORDERS = ["date", "price", "rating", "genre"] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

const SORT_KEYS: Record<Exclude<SortOrder, "date">, (record: LunchRecord) => number> = {
  price: (record) => record.price ?? MAX_PRICE_YEN + 1,
  rating: (record) => -record.rating,
  genre: (record) => GENRES.indexOf(record.category),
};

function compareNewestFirst(first: LunchRecord, second: LunchRecord): number {
  return (
    compareText(second.date, first.date) ||
    compareText(second.createdAt, first.createdAt) ||
    compareText(second.id, first.id)
  );
}

/** The diary is kept in this order, so usually there is nothing to copy or sort. */
function sortNewestFirst(records: LunchRecord[]): LunchRecord[] {
  const isSorted = records.every(
    (record, index) => compareNewestFirst(record, records[index + 1] ?? record) <= 0,
  );
  return isSorted ? records : [...records].sort(compareNewestFirst);
}

/** Date and rating descend; price ascends with null last. Ties are newest first. */
export function sortRecords(records: LunchRecord[], order: SortOrder): LunchRecord[] {
  const newestFirst = sortNewestFirst(records);
  if (order === "date") return newestFirst;

  // A diary has few distinct keys, so sorting the groups is faster than sorting the records.
  const groups = [...groupByKey(newestFirst, SORT_KEYS[order])]
    .sort(([firstKey], [secondKey]) => firstKey - secondKey)
    .map(([, group]) => group);
  return groups.flat();
}

import { getYearMonth } from "@/domain/diary/calendarDate";
import type { LunchRecord } from "@/domain/diary/lunchRecord";
import type { SortOrder } from "@/domain/diary/sortRecords";

/** A heading holds the first record of its group. */
export type HistoryItem = { kind: "heading" | "record"; key: string; record: LunchRecord };

function getGroupKey(record: LunchRecord, sortOrder: SortOrder): string | null {
  if (sortOrder === "date") return getYearMonth(record.date);
  return sortOrder === "genre" ? record.category : null;
}

/** Puts a heading before each month in date order, and before each genre in genre order. */
export function buildHistoryItems(
  sortedRecords: LunchRecord[],
  sortOrder: SortOrder,
): HistoryItem[] {
  const items: HistoryItem[] = [];
  let previousGroupKey: string | null = null;

  for (const record of sortedRecords) {
    const groupKey = getGroupKey(record, sortOrder);
    if (groupKey !== previousGroupKey) {
      items.push({ kind: "heading", key: `heading:${groupKey}`, record });
    }
    items.push({ kind: "record", key: record.id, record });
    previousGroupKey = groupKey;
  }
  return items;
}

import { calculateSum, groupByKey } from "@/lib/arrays";

import { type CalendarDate, getYearMonth } from "./calendarDate";
import type { LunchRecord } from "./lunchRecord";
import { type Genre, GENRES } from "../shop/genre";

export type GenreCount = { genre: Genre; count: number };

export type MonthSummary = {
  recordCount: number;
  totalPrice: number;
  /** Over the records that have a price; null if none has. */
  averagePrice: number | null;
};

/** All nine genres in their standard order, zeros included. */
export function countRecordsByGenre(records: LunchRecord[]): GenreCount[] {
  const recordsByGenre = groupByKey(records, (record) => record.category);
  return GENRES.map((genre) => ({ genre, count: recordsByGenre.get(genre)?.length ?? 0 }));
}

export function summarizeMonth(records: LunchRecord[], dateInMonth: CalendarDate): MonthSummary {
  const yearMonth = getYearMonth(dateInMonth);
  const monthRecords = records.filter((record) => record.date.startsWith(yearMonth));
  const prices = monthRecords.flatMap((record) => record.price ?? []);
  const totalPrice = calculateSum(prices);

  return {
    recordCount: monthRecords.length,
    totalPrice,
    averagePrice: prices.length > 0 ? Math.round(totalPrice / prices.length) : null,
  };
}

import { groupByKey } from "@/lib/arrays";

import { type CalendarDate, countDaysBetween, subtractDays } from "../diary/calendarDate";
import type { LunchRecord } from "../diary/lunchRecord";
import { groupVisitsByShop, type ShopVisits } from "../diary/shopVisits";
import type { Genre } from "../shop/genre";
import { resolveShopId, type ShopAliases } from "../shop/shopId";

const MAX_GENRE_WINDOW_AGE_DAYS = 29;
const MAX_EXCLUDED_AGE_DAYS = 2;
const NEUTRAL_GENRE_PREFERENCE = 0.5;

/** What the diary says about the user on one day. */
export type TasteProfile = {
  /** 1 − the genre's share of the last 30 days' records; 0.5 if there are none. */
  getGenrePreference: (genre: Genre) => number;
  /** Null if the diary has no record of the genre. */
  countDaysSinceGenre: (genre: Genre) => number | null;
  getVisits: (shopId: string) => ShopVisits | undefined;
  /** True if the shop was recorded today or on either of the two days before. */
  wasVisitedRecently: (shopId: string) => boolean;
};

/** `records` must be newest first. */
export function buildTasteProfile(
  records: LunchRecord[],
  aliases: ShopAliases,
  today: CalendarDate,
): TasteProfile {
  const windowStartDate = subtractDays(today, MAX_GENRE_WINDOW_AGE_DAYS);
  const exclusionStartDate = subtractDays(today, MAX_EXCLUDED_AGE_DAYS);
  const windowRecords = records.filter((record) => record.date >= windowStartDate);
  const windowRecordsByGenre = groupByKey(windowRecords, (record) => record.category);
  const visitsByShopId = groupVisitsByShop(records, aliases);

  function getVisits(shopId: string): ShopVisits | undefined {
    return visitsByShopId.get(resolveShopId(aliases, shopId));
  }

  return {
    getVisits,
    getGenrePreference(genre) {
      if (windowRecords.length === 0) return NEUTRAL_GENRE_PREFERENCE;
      return 1 - (windowRecordsByGenre.get(genre)?.length ?? 0) / windowRecords.length;
    },
    countDaysSinceGenre(genre) {
      const lastRecord = records.find((record) => record.category === genre);
      return lastRecord ? countDaysBetween(lastRecord.date, today) : null;
    },
    wasVisitedRecently(shopId) {
      const visits = getVisits(shopId);
      return visits !== undefined && visits.lastDate >= exclusionStartDate;
    },
  };
}

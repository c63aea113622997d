import { calculateSum, groupByKey, removeDuplicates } from "@/lib/arrays";
import { normalizeSearchText } from "@/lib/text";

import type { CalendarDate } from "./calendarDate";
import type { LunchRecord } from "./lunchRecord";
import { isListedShopId, resolveShopId, type ShopAliases } from "../shop/shopId";

const MAX_SUGGESTION_COUNT = 6;
const MAX_LOW_RATING = 2;

export type ShopVisits = {
  /** Newest first. */
  records: LunchRecord[];
  averageRating: number;
  lastDate: CalendarDate;
};

/** Keyed by canonical shop id. */
export type VisitsByShopId = ReadonlyMap<string, ShopVisits>;

/** `records` must be newest first. */
export function groupVisitsByShop(records: LunchRecord[], aliases: ShopAliases): VisitsByShopId {
  const visitsByShopId = new Map<string, ShopVisits>();
  const recordsByShopId = groupByKey(records, (record) => resolveShopId(aliases, record.shopId));
  for (const [shopId, shopRecords] of recordsByShopId) {
    visitsByShopId.set(shopId, {
      records: shopRecords,
      averageRating: calculateSum(shopRecords.map((record) => record.rating)) / shopRecords.length,
      lastDate: shopRecords[0].date,
    });
  }
  return visitsByShopId;
}

/** The latest record of each menu item. `shopRecords` must be newest first. */
export function listEarlierOrders(shopRecords: LunchRecord[]): LunchRecord[] {
  return removeDuplicates(shopRecords, (record) => record.menu).slice(0, MAX_SUGGESTION_COUNT);
}

/** The latest record of each typed shop whose name contains `text`. `records` must be newest first. */
export function suggestTypedShops(records: LunchRecord[], text: string): LunchRecord[] {
  const query = normalizeSearchText(text);
  return removeDuplicates(records, (record) => record.shopId)
    .filter((record) => !isListedShopId(record.shopId))
    .filter((record) => normalizeSearchText(record.shopName).includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** True for a shop's first 1 or 2 star lunch, so that the offer to hide it is made once. */
export function isFirstLowRating(rating: number, earlierShopRecords: LunchRecord[]): boolean {
  return (
    rating <= MAX_LOW_RATING && earlierShopRecords.every((record) => record.rating > MAX_LOW_RATING)
  );
}

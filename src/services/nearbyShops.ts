import type { Origin } from "@/domain/geo/origin";
import type { SourceId } from "@/domain/shop/shop";
import { logError } from "@/lib/logError";

import type { ShopServices } from "./services";
import {
  buildCacheKey,
  type CacheEntry,
  deleteExpiredCacheEntries,
  readCacheEntries,
  readLatestCacheEntries,
  writeCacheEntry,
} from "./storage/shopCache";

/** The largest result count setting, so that changing the setting needs no request. */
const SHOPS_PER_SOURCE = 100;

export type NearbyRequest = {
  origin: Origin | null;
  rangeM: number;
  sourceIds: SourceId[];
  isOffline: boolean;
};

/**
 * The cache entries of the request's key. Offline, a miss falls back to the most recent key, since
 * a stationary phone often rounds to another one. An unreadable cache counts as a miss.
 */
export async function readCachedShops(
  { database, clock }: ShopServices,
  { origin, rangeM, sourceIds, isOffline }: NearbyRequest,
): Promise<CacheEntry[]> {
  try {
    return await database.runTask(async (connection) => {
      await deleteExpiredCacheEntries(connection, clock.getCurrentTime());
      const entries = origin
        ? await readCacheEntries(connection, buildCacheKey(origin, rangeM), sourceIds)
        : [];
      return isOffline && entries.length === 0
        ? readLatestCacheEntries(connection, sourceIds)
        : entries;
    });
  } catch (error) {
    logError("Reading the shop cache failed", error);
    return [];
  }
}

/** Does not wait for the cache write, and skips it once `signal` has aborted. */
export async function fetchAndCacheShops(
  { shopSources, database, clock }: ShopServices,
  { sourceId, origin, rangeM }: Pick<CacheEntry, "sourceId" | "origin" | "rangeM">,
  signal: AbortSignal,
): Promise<CacheEntry> {
  const source = shopSources[sourceId];
  const shops = await source.search(origin.lat, origin.lng, rangeM, SHOPS_PER_SOURCE, signal);
  const entry = { sourceId, origin, rangeM, shops, fetchedAtMs: clock.getCurrentTime().getTime() };
  if (!signal.aborted) {
    database
      .runTask((connection) => writeCacheEntry(connection, entry))
      .catch((error) => logError("Writing the shop cache failed", error));
  }
  return entry;
}

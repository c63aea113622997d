import type { Origin } from "@/domain/geo/origin";
import type { Position } from "@/domain/geo/position";
import type { Shop, SourceId } from "@/domain/shop/shop";
import { DAY_MS, isYoungerThan, MINUTE_MS } from "@/lib/time";

import type { SqlConnection } from "./database";

const FRESH_DURATION_MS = 10 * MINUTE_MS;
// Hot Pepper's terms require cached data to be refreshed or deleted within 24 hours.
const RETENTION_DURATION_MS = DAY_MS;

/** One source's result for one origin and range. */
export type CacheEntry = {
  sourceId: SourceId;
  origin: Origin;
  rangeM: number;
  shops: Shop[];
  fetchedAtMs: number;
};

export function buildCacheKey(origin: Position, rangeM: number): string {
  return `${origin.lat.toFixed(3)},${origin.lng.toFixed(3)},${rangeM}`;
}

export function isCacheEntryFresh(entry: CacheEntry, currentTime: Date): boolean {
  return isYoungerThan(entry.fetchedAtMs, FRESH_DURATION_MS, currentTime);
}

export async function readCacheEntries(
  connection: SqlConnection,
  cacheKey: string,
  sourceIds: SourceId[],
): Promise<CacheEntry[]> {
  const rows = await connection.getAllAsync<{ source_id: SourceId; entry_json: string }>(
    "SELECT source_id, entry_json FROM shop_cache WHERE cache_key = ?",
    [cacheKey],
  );
  return rows
    .filter((row) => sourceIds.includes(row.source_id))
    .map((row) => JSON.parse(row.entry_json));
}

/** The entries of the key that one of `sourceIds` fetched most recently. */
export async function readLatestCacheEntries(
  connection: SqlConnection,
  sourceIds: SourceId[],
): Promise<CacheEntry[]> {
  const rows = await connection.getAllAsync<{ cache_key: string; source_id: SourceId }>(
    "SELECT cache_key, source_id FROM shop_cache ORDER BY fetched_at_ms DESC",
    [],
  );
  const latestRow = rows.find((row) => sourceIds.includes(row.source_id));
  return latestRow ? readCacheEntries(connection, latestRow.cache_key, sourceIds) : [];
}

export async function writeCacheEntry(connection: SqlConnection, entry: CacheEntry): Promise<void> {
  await connection.runAsync(
    `INSERT OR REPLACE INTO shop_cache (cache_key, source_id, fetched_at_ms, entry_json)
     VALUES (?, ?, ?, ?)`,
    [
      buildCacheKey(entry.origin, entry.rangeM),
      entry.sourceId,
      entry.fetchedAtMs,
      JSON.stringify(entry),
    ],
  );
}

/** Also deletes an entry dated over a day ahead, which would otherwise outlive the limit. */
export async function deleteExpiredCacheEntries(
  connection: SqlConnection,
  currentTime: Date,
): Promise<void> {
  await connection.runAsync("DELETE FROM shop_cache WHERE abs(? - fetched_at_ms) >= ?", [
    currentTime.getTime(),
    RETENTION_DURATION_MS,
  ]);
}

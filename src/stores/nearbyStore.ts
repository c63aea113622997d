import { createStore, type StoreApi } from "zustand/vanilla";

import { calculateDistanceM } from "@/domain/geo/distance";
import type { Origin } from "@/domain/geo/origin";
import type { Shop, SourceId } from "@/domain/shop/shop";
import { removeDuplicates } from "@/lib/arrays";
import { fetchAndCacheShops, readCachedShops, type NearbyRequest } from "@/services/nearbyShops";
import type { ShopServices } from "@/services/services";
import { fetchFromSources } from "@/services/shopSources/fetchFromSources";
import { type CacheEntry, isCacheEntryFresh } from "@/services/storage/shopCache";

/** While the origin moves less than this, the earlier shops stay on screen during a load. */
const MAX_ORIGIN_DRIFT_M = 200;

export type NearbyResult = {
  /** Merged across sources. */
  shops: Shop[];
  sourceIds: SourceId[];
  /** What the shops were fetched for. Offline, this can differ from the request. */
  origin: Origin;
  rangeM: number;
  /** The time of the oldest source result. */
  fetchedAtMs: number;
};

export type NearbyState = {
  status: "idle" | "loading" | "loaded";
  /** Null if no source has answered and the cache has no entry. */
  result: NearbyResult | null;
  failedSourceIds: SourceId[];
  /** Supersedes any load in progress. Requests only the sources whose cache entry is not fresh. */
  loadShops: (request: NearbyRequest, options: { bypassCache: boolean }) => Promise<void>;
  /** Cancels the load in progress and discards the result. */
  clearShops: () => void;
};

export function createNearbyStore(
  services: ShopServices,
  registerShops: (sourceShops: Shop[]) => Shop[],
): StoreApi<NearbyState> {
  let controller = new AbortController();

  function buildResult(entries: CacheEntry[]): NearbyResult | null {
    const [firstEntry] = entries;
    if (!firstEntry) return null;
    return {
      shops: registerShops(entries.flatMap((entry) => entry.shops)),
      sourceIds: entries.map((entry) => entry.sourceId),
      origin: firstEntry.origin,
      rangeM: firstEntry.rangeM,
      fetchedAtMs: Math.min(...entries.map((entry) => entry.fetchedAtMs)),
    };
  }

  function findStaleSourceIds(sourceIds: SourceId[], entries: CacheEntry[]): SourceId[] {
    const currentTime = services.clock.getCurrentTime();
    const freshEntries = entries.filter((entry) => isCacheEntryFresh(entry, currentTime));
    return sourceIds.filter(
      (sourceId) => !freshEntries.some((entry) => entry.sourceId === sourceId),
    );
  }

  return createStore<NearbyState>((set, get) => ({
    status: "idle",
    result: null,
    failedSourceIds: [],

    async loadShops(request, { bypassCache }) {
      controller.abort();
      controller = new AbortController();
      const { signal } = controller;
      const { origin, rangeM, sourceIds, isOffline } = request;

      const { result } = get();
      const isNearResult =
        result && origin && calculateDistanceM(result.origin, origin) < MAX_ORIGIN_DRIFT_M;
      set({ status: "loading", result: isNearResult ? result : null, failedSourceIds: [] });

      const cachedEntries = await readCachedShops(services, request);
      if (signal.aborted) return;

      const staleSourceIds = bypassCache ? sourceIds : findStaleSourceIds(sourceIds, cachedEntries);
      if (isOffline || !origin || staleSourceIds.length === 0) {
        set({ status: "loaded", result: buildResult(cachedEntries) });
        return;
      }
      if (cachedEntries.length > 0) set({ result: buildResult(cachedEntries) });

      await fetchFromSources(
        staleSourceIds,
        signal,
        (sourceId) => fetchAndCacheShops(services, { sourceId, origin, rangeM }, signal),
        ({ results, failedSourceIds, isComplete }) => {
          // A source that failed or is still pending keeps its cached entry.
          const entries = removeDuplicates(
            [...results, ...cachedEntries],
            (entry) => entry.sourceId,
          );
          set({
            status: isComplete ? "loaded" : "loading",
            result: buildResult(entries),
            failedSourceIds,
          });
        },
      );
    },

    clearShops() {
      controller.abort();
      set({ status: "idle", result: null, failedSourceIds: [] });
    },
  }));
}

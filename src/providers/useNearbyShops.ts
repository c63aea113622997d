import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import type { Origin } from "@/domain/geo/origin";
import type { LoadBlocker } from "@/domain/shop/loadBlocker";
import type { SourceId } from "@/domain/shop/shop";
import { listShopsInRange, type ShopView } from "@/domain/shop/shopView";
import { buildCacheKey } from "@/services/storage/shopCache";
import type { NearbyResult } from "@/stores/nearbyStore";

import { useActions } from "./appContext";
import {
  useConnectivityStore,
  useNearbyStore,
  useOriginStore,
  useSettingsStore,
} from "./storeHooks";
import { useActiveSourceIds } from "./useActiveSourceIds";
import { useOriginBlocker } from "./useOriginBlocker";

export type NearbyList = {
  /** Nearest first, limited to the result count setting. */
  shopViews: ShopView[];
  origin: Origin;
  rangeM: number;
  /** True offline, if the list is the cached result of another origin or range. */
  isFallback: boolean;
  sourceIds: SourceId[];
  fetchedAtMs: number;
};

export type NearbyShops =
  | { kind: "loading" }
  | { kind: "blocked"; blocker: LoadBlocker }
  | { kind: "ready"; list: NearbyList };

type ListOptions = {
  origin: Origin | null;
  rangeM: number;
  maxResults: number;
  isOffline: boolean;
};

function buildList(result: NearbyResult, options: ListOptions): NearbyList {
  const requestedKey = options.origin && buildCacheKey(options.origin, options.rangeM);
  const isFallback =
    options.isOffline && requestedKey !== buildCacheKey(result.origin, result.rangeM);
  const origin = isFallback || !options.origin ? result.origin : options.origin;
  const rangeM = isFallback ? result.rangeM : options.rangeM;
  const shopViews = listShopsInRange(result.shops, origin, rangeM).slice(0, options.maxResults);
  return {
    shopViews,
    origin,
    rangeM,
    isFallback,
    sourceIds: result.sourceIds,
    fetchedAtMs: result.fetchedAtMs,
  };
}

/** The shops around the origin, as Top and Map show them. */
export function useNearbyShops(): NearbyShops {
  const { updateNearby } = useActions();
  const status = useNearbyStore((state) => state.status);
  const result = useNearbyStore((state) => state.result);
  const origin = useOriginStore((state) => state.origin);
  const rangeM = useSettingsStore((state) => state.settings.rangeM);
  const maxResults = useSettingsStore((state) => state.settings.maxResults);
  const isOffline = useConnectivityStore((state) => state.isOffline);
  const hasActiveSource = useActiveSourceIds().length > 0;
  const originBlocker = useOriginBlocker();
  const isFocused = useIsFocused();

  // "Delete all data" leaves the store idle, so that nothing is cached until shops are shown again.
  useEffect(() => {
    if (isFocused && status === "idle") void updateNearby();
  }, [isFocused, status, updateNearby]);

  const list = result && buildList(result, { origin, rangeM, maxResults, isOffline });

  if (!hasActiveSource) return { kind: "blocked", blocker: "noApiKey" };
  if (list && list.shopViews.length > 0) return { kind: "ready", list };
  if (status !== "loaded") return { kind: "loading" };
  if (isOffline) return { kind: "blocked", blocker: "offline" };
  if (originBlocker) return { kind: "blocked", blocker: originBlocker };
  if (!origin) return { kind: "loading" };
  return list ? { kind: "ready", list } : { kind: "blocked", blocker: "allSourcesFailed" };
}

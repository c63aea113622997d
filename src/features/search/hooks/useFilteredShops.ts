import { useEffect, useEffectEvent } from "react";

import type { LoadBlocker } from "@/domain/shop/loadBlocker";
import type { SourceId } from "@/domain/shop/shop";
import { listShopsInRange, type ShopView } from "@/domain/shop/shopView";
import {
  useConnectivityStore,
  useOriginStore,
  useSearchStore,
  useSettingsStore,
} from "@/providers/storeHooks";
import { useOriginBlocker } from "@/providers/useOriginBlocker";
import type { SearchResult } from "@/stores/searchStore";

import { useSearchFilter } from "./useSearchFilter";

export type FilteredShops = Omit<SearchResult, "shops"> & {
  shopViews: ShopView[];
  rangeM: number;
  sourceIds: SourceId[];
  blocker: LoadBlocker | null;
  retrySearch: () => void;
};

/** Runs the search on mount, on reconnecting and once the origin is known. */
export function useFilteredShops(): FilteredShops {
  const { filter, sourceIds } = useSearchFilter();
  const origin = useOriginStore((state) => state.origin);
  const updatePosition = useOriginStore((state) => state.updatePosition);
  const originBlocker = useOriginBlocker();
  const rangeM = useSettingsStore((state) => state.settings.rangeM);
  const isOffline = useConnectivityStore((state) => state.isOffline);
  const { shops, ...progress } = useSearchStore((state) => state.result);
  const runSearch = useSearchStore((state) => state.runSearch);
  const clearResult = useSearchStore((state) => state.clearResult);

  function startSearch(): void {
    if (origin) void runSearch({ origin, rangeM, sourceIds, filter });
    else void updatePosition({ isUserInitiated: true });
  }

  const canSearch = origin !== null && !isOffline;
  const startLatestSearch = useEffectEvent(startSearch);
  useEffect(() => {
    if (canSearch) startLatestSearch();
    return clearResult;
  }, [canSearch, clearResult]);

  function findBlocker(): LoadBlocker | null {
    if (sourceIds.length === 0) return "noApiKey";
    if (isOffline) return "offline";
    if (originBlocker) return originBlocker;
    return progress.failedSourceIds.length === sourceIds.length ? "allSourcesFailed" : null;
  }

  const shopViews = origin ? listShopsInRange(shops, origin, rangeM) : [];
  return {
    ...progress,
    shopViews,
    rangeM,
    sourceIds,
    blocker: findBlocker(),
    retrySearch: startSearch,
  };
}

import { createStore, type StoreApi } from "zustand/vanilla";

import type { Position } from "@/domain/geo/position";
import { EMPTY_FILTER, matchesFilter, type SearchFilter } from "@/domain/shop/searchFilter";
import type { Shop, SourceId } from "@/domain/shop/shop";
import type { Services } from "@/services/services";
import { fetchFromSources } from "@/services/shopSources/fetchFromSources";

type SearchRequest = {
  origin: Position;
  rangeM: number;
  sourceIds: SourceId[];
  filter: SearchFilter;
};

export type SearchResult = {
  shops: Shop[];
  failedSourceIds: SourceId[];
  isTruncated: boolean;
  isComplete: boolean;
};

export type SearchState = {
  filter: SearchFilter;
  result: SearchResult;
  setFilter: (filter: SearchFilter) => void;
  /** Supersedes any search in progress. */
  runSearch: (request: SearchRequest) => Promise<void>;
  /** Cancels the search in progress and discards the result. */
  clearResult: () => void;
};

const PENDING_RESULT: SearchResult = {
  shops: [],
  failedSourceIds: [],
  isTruncated: false,
  isComplete: false,
};

export function createSearchStore(
  { shopSources }: Services,
  registerShops: (sourceShops: Shop[]) => Shop[],
): StoreApi<SearchState> {
  let controller = new AbortController();

  return createStore<SearchState>((set, get) => ({
    filter: EMPTY_FILTER,
    result: PENDING_RESULT,

    setFilter: (filter) => set({ filter }),

    async runSearch({ origin, rangeM, sourceIds, filter }) {
      get().clearResult();
      controller = new AbortController();
      const { signal } = controller;

      await fetchFromSources(
        sourceIds,
        signal,
        (sourceId) => shopSources[sourceId].searchFiltered(origin, rangeM, filter, signal),
        ({ results, failedSourceIds, isComplete }) => {
          const mergedShops = registerShops(results.flatMap((result) => result.shops));
          const shops = mergedShops.filter((shop) => matchesFilter(shop, filter));
          const isTruncated = results.some((result) => result.isTruncated);
          set({ result: { shops, failedSourceIds, isTruncated, isComplete } });
        },
      );
    },

    clearResult() {
      controller.abort();
      set({ result: PENDING_RESULT });
    },
  }));
}

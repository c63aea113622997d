import type { Position } from "@/domain/geo/position";
import type { Condition, SearchFilter } from "@/domain/shop/searchFilter";
import type { Shop } from "@/domain/shop/shop";

import type { Clock } from "../clock";

export type ShopSourceOptions = {
  /** Undefined or "" if the source is not set up. */
  apiKey: string | undefined;
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
  clock: Clock;
};

export type FilteredShops = {
  shops: Shop[];
  /** True if a page limit left matching shops out. */
  isTruncated: boolean;
};

/**
 * A gourmet listing provider. Each call times out after 8 s, pages and bodies included, and
 * rejects if the provider fails or `signal` aborts.
 */
export type ShopSource = {
  readonly hasApiKey: boolean;
  /** The conditions that this source can report as true. */
  readonly reportedConditions: readonly Condition[];
  /** The nearest lunch shops within `rangeM`, at most `max` of them. */
  search: (
    lat: number,
    lng: number,
    rangeM: number,
    max: number,
    signal?: AbortSignal,
  ) => Promise<Shop[]>;
  /**
   * Lunch shops over the whole range, narrowed by the parts of `filter` that the provider supports.
   * The caller applies `matchesFilter` after merging sources.
   */
  searchFiltered: (
    origin: Position,
    rangeM: number,
    filter: SearchFilter,
    signal?: AbortSignal,
  ) => Promise<FilteredShops>;
  /** Takes Shop ids of this source. Omits a shop that the provider no longer lists. */
  fetchByIds: (shopIds: string[], signal?: AbortSignal) => Promise<Shop[]>;
};

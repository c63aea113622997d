import type { Position } from "@/domain/geo/position";
import type { Condition } from "@/domain/shop/searchFilter";

import type { StandInShop } from "./standInShop";

export type WireResponse = { status: number; body: unknown };

/** How one provider reads a query and writes its answer. */
export type WireFormat = {
  latitudeParameter: string;
  longitudeParameter: string;
  /** The condition that each filter parameter selects. */
  conditionParameters: Record<string, Condition>;
  refusal: WireResponse;
  buildId: (shop: StandInShop) => string;
  matchesQuery: (shop: StandInShop, query: URLSearchParams) => boolean;
  buildRecord: (shop: StandInShop, position: Position) => object;
  /** `records` holds every match, nearest first. */
  buildPage: (records: object[], query: URLSearchParams) => WireResponse;
};

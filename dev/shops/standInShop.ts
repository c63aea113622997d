import type { Genre } from "@/domain/shop/genre";
import type { Condition } from "@/domain/shop/searchFilter";
import type { SourceId } from "@/domain/shop/shop";

import type { OPENING_HOURS } from "./openingHours";

/** An invented shop. Its position is relative, so it is served around any origin. */
export type StandInShop = {
  number: number;
  name: string;
  genre: Genre;
  distanceM: number;
  bearingRadians: number;
  lunchPrice: number | null;
  hours: keyof typeof OPENING_HOURS;
  sourceIds: SourceId[];
  /** `lunchAfter14` follows from `hours` instead. */
  conditions: Condition[];
  hasCoupon: boolean;
  /** True if the record has no address, access directions or budget. */
  isSparse: boolean;
  photoUrl: string;
};

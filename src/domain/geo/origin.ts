import type { Place } from "./place";
import type { Position } from "./position";

/** Where distances are measured from. */
export type Origin = Position &
  ({ mode: "current" } | { mode: "place"; name: string; romaji: string });

export function buildPlaceOrigin({ name, romaji, lat, lng }: Place): Origin {
  return { mode: "place", name, romaji, lat, lng };
}

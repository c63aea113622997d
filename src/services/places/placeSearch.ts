import type { Place } from "@/domain/geo/place";
import type { Position } from "@/domain/geo/position";

export type PlaceSearch = {
  /** Loads the data ahead of the first `suggest` call. */
  preloadIndex: () => Promise<void>;
  /** Best match first. Among equal matches, a place near `userPosition` comes first. */
  suggest: (text: string, userPosition?: Position) => Promise<Place[]>;
};

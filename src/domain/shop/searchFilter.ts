import type { Genre } from "./genre";
import type { Shop } from "./shop";

/** Each condition is the name of a Shop flag. */
export const CONDITIONS = [
  "hasNonSmoking",
  "acceptsEmoney",
  "acceptsCard",
  "hasWifi",
  "lunchAfter14",
] as const;

export type Condition = (typeof CONDITIONS)[number];

export type SearchFilter = { genres: Genre[]; conditions: Condition[] };

export const EMPTY_FILTER: SearchFilter = { genres: [], conditions: [] };

/** Genres combine with OR and conditions with AND. A null flag fails its condition. */
export function matchesFilter(shop: Shop, { genres, conditions }: SearchFilter): boolean {
  const matchesGenre = genres.length === 0 || genres.includes(shop.genre);
  return matchesGenre && conditions.every((condition) => shop[condition] === true);
}

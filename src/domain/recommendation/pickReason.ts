import { calculateSum } from "@/lib/arrays";

import type { PickContext } from "./picks";
import { NEUTRAL_RATING } from "./score";
import type { Genre } from "../shop/genre";
import type { ShopView } from "../shop/shopView";

const MIN_GENRE_GAP_DAYS = 3;

export type PickReason =
  | { kind: "rated"; averageRating: number }
  | { kind: "genreGap"; genre: Genre; dayCount: number }
  | { kind: "newGenre"; genre: Genre }
  | { kind: "closest" | "shortWalk" | "inRange" | "saved" | "unvisited" };

/** A genre lifts a score only if its preference is above the average of the nearby shops. */
function findGenreReason(genre: Genre, { shopViews, profile }: PickContext): PickReason | null {
  const preference = profile.getGenrePreference(genre);
  const lift = calculateSum(
    shopViews.map(({ shop }) => preference - profile.getGenrePreference(shop.genre)),
  );
  if (lift <= 0) return null;

  const dayCount = profile.countDaysSinceGenre(genre);
  if (dayCount === null) return { kind: "newGenre", genre };
  return dayCount >= MIN_GENRE_GAP_DAYS ? { kind: "genreGap", genre, dayCount } : null;
}

/** Why a shop is on page `pageIndex` of `buildPickPages`. */
export function getPickReason(pick: ShopView, pageIndex: number, context: PickContext): PickReason {
  const { shop, distanceM } = pick;
  const visits = context.profile.getVisits(shop.id);

  if (visits && visits.averageRating > NEUTRAL_RATING) {
    return { kind: "rated", averageRating: visits.averageRating };
  }
  if (pageIndex > 0 && !visits) return { kind: context.isSaved(shop.id) ? "saved" : "unvisited" };
  if (shop.id === context.shopViews[0]?.shop.id) return { kind: "closest" };

  const proximityKind = distanceM <= context.rangeM / 2 ? "shortWalk" : "inRange";
  return findGenreReason(shop.genre, context) ?? { kind: proximityKind };
}

import type { TasteProfile } from "./tasteProfile";
import { compareByDistance, type ShopView } from "../shop/shopView";

const PROXIMITY_WEIGHT = 0.5;
const GENRE_PREFERENCE_WEIGHT = 0.3;
const RATING_BOOST_WEIGHT = 0.2;

/** An average rating lifts the score only above this. */
export const NEUTRAL_RATING = 3;

export type ScoredShop = ShopView & { score: number };

export function calculateScore(
  { shop, distanceM }: ShopView,
  rangeM: number,
  profile: TasteProfile,
): number {
  const proximity = 1 - distanceM / rangeM;
  const averageRating = profile.getVisits(shop.id)?.averageRating ?? NEUTRAL_RATING;
  const ratingBoost = Math.max(0, (averageRating - NEUTRAL_RATING) / 2);

  return (
    PROXIMITY_WEIGHT * proximity +
    GENRE_PREFERENCE_WEIGHT * profile.getGenrePreference(shop.genre) +
    RATING_BOOST_WEIGHT * ratingBoost
  );
}

/** Highest score first; ties by distance, then id. */
export function rankShops(
  shopViews: ShopView[],
  rangeM: number,
  profile: TasteProfile,
): ScoredShop[] {
  return shopViews
    .map((shopView) => ({ ...shopView, score: calculateScore(shopView, rangeM, profile) }))
    .sort((first, second) => second.score - first.score || compareByDistance(first, second));
}

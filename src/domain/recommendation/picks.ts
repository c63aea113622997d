import { splitIntoChunks } from "@/lib/arrays";

import { rankShops, type ScoredShop } from "./score";
import type { TasteProfile } from "./tasteProfile";
import { getLunchStatus, hasLunchLeft } from "../hours/lunchStatus";
import type { ShopView } from "../shop/shopView";

const PICKS_PER_PAGE = 3;

export type PickContext = {
  /** The nearby list, nearest first. */
  shopViews: ShopView[];
  rangeM: number;
  profile: TasteProfile;
  currentTime: Date;
  skipClosedShops: boolean;
  isSaved: (shopId: string) => boolean;
  isHidden: (shopId: string) => boolean;
};

/** Lower comes first: saved and unvisited, then other unvisited, then visited. */
function getDiscoveryRank({ shop }: ShopView, { profile, isSaved }: PickContext): number {
  if (profile.getVisits(shop.id)) return 2;
  return isSaved(shop.id) ? 0 : 1;
}

/** Page 0 is the top three by score. The later pages are what "Show others" steps through. */
export function buildPickPages(context: PickContext): ScoredShop[][] {
  const { shopViews, rangeM, profile, currentTime, skipClosedShops, isHidden } = context;
  const candidates = shopViews.filter(
    ({ shop }) => !isHidden(shop.id) && !profile.wasVisitedRecently(shop.id),
  );

  const qualifiedShops: ScoredShop[] = [];
  const closedShops: ScoredShop[] = [];
  for (const scoredShop of rankShops(candidates, rangeM, profile)) {
    const isSkipped =
      skipClosedShops && !hasLunchLeft(getLunchStatus(scoredShop.shop.weeklyHours, currentTime));
    (isSkipped ? closedShops : qualifiedShops).push(scoredShop);
  }

  // A closed shop gets a card only if fewer than three others qualify.
  const topShops = [...qualifiedShops, ...closedShops].slice(0, PICKS_PER_PAGE);
  const otherShops = qualifiedShops
    .slice(PICKS_PER_PAGE)
    .sort((first, second) => getDiscoveryRank(first, context) - getDiscoveryRank(second, context));
  return splitIntoChunks([...topShops, ...otherShops], PICKS_PER_PAGE);
}

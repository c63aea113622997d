import type { TFunction } from "i18next";

import type { Walk } from "@/domain/geo/distance";
import type { Origin } from "@/domain/geo/origin";
import { getLunchStatus } from "@/domain/hours/lunchStatus";
import type { Shop } from "@/domain/shop/shop";

import { formatLunchStatus } from "./formatHours";
import { formatDistance, formatYen } from "./formatNumbers";

const MAX_DISPLAYED_WALK_MIN = 60;

/** The lunch price, or the dinner price with its label if no lunch price is known. */
export function formatBudget(t: TFunction, { avgBudget, dinnerBudget }: Shop): string | null {
  if (avgBudget !== null) return t("shop.lunchPrice", { price: formatYen(avgBudget) });
  return dinnerBudget === null ? null : t("shop.dinnerPrice", { price: formatYen(dinnerBudget) });
}

/** False for a saved shop in another city, where only the distance is meaningful. */
export function isWalkable(walk: Walk): boolean {
  return walk.walkMin <= MAX_DISPLAYED_WALK_MIN;
}

export function formatWalk(t: TFunction, walk: Walk): string {
  return isWalkable(walk)
    ? t("shop.walk", { minutes: walk.walkMin })
    : formatDistance(walk.distanceM);
}

export function formatOrigin(t: TFunction, origin: Origin | null): string {
  if (origin?.mode !== "place") return t("origin.current");
  return t("origin.place", { name: origin.name, romaji: origin.romaji });
}

/** What a screen reader announces for a shop's row or card. */
export function describeShop(
  t: TFunction,
  shop: Shop,
  walk: Walk | null,
  currentTime: Date,
): string {
  const parts = [
    shop.name,
    t(`genres.${shop.genre}.full`),
    walk && formatWalk(t, walk),
    formatBudget(t, shop),
    formatLunchStatus(t, getLunchStatus(shop.weeklyHours, currentTime)),
  ];
  return parts.filter(Boolean).join(", ");
}

import { compareText } from "@/lib/text";

import type { Shop } from "./shop";
import { measureWalk, type Walk } from "../geo/distance";
import type { Position } from "../geo/position";

export type ShopView = Walk & { shop: Shop };

export function buildShopView(shop: Shop, origin: Position): ShopView {
  return { shop, ...measureWalk(origin, shop) };
}

export function compareByDistance(first: ShopView, second: ShopView): number {
  return first.distanceM - second.distanceM || compareText(first.shop.id, second.shop.id);
}

/** The shops within `rangeM` of `origin`, nearest first. */
export function listShopsInRange(shops: Shop[], origin: Position, rangeM: number): ShopView[] {
  return shops
    .map((shop) => buildShopView(shop, origin))
    .filter((shopView) => shopView.distanceM <= rangeM)
    .sort(compareByDistance);
}

import { groupByKey } from "@/lib/arrays";
import { normalizeName } from "@/lib/text";

import type { Shop } from "./shop";
import type { ShopAliases } from "./shopId";
import { calculateDistanceM } from "../geo/distance";

const MAX_MERGE_DISTANCE_M = 30;

export type MergedShops = { shops: Shop[]; aliases: ShopAliases };

type ShopPair = { shopA: Shop; shopB: Shop; distanceM: number };

function findCandidatePairs(shops: Shop[]): ShopPair[] {
  const shopsA = shops.filter((shop) => shop.source === "A");
  const shopsB = shops.filter((shop) => shop.source === "B");
  const shopsBByName = groupByKey(shopsB, (shop) => normalizeName(shop.name));

  return shopsA
    .flatMap((shopA) =>
      (shopsBByName.get(normalizeName(shopA.name)) ?? []).map((shopB) => ({
        shopA,
        shopB,
        distanceM: calculateDistanceM(shopA, shopB),
      })),
    )
    .filter((pair) => pair.distanceM <= MAX_MERGE_DISTANCE_M)
    .sort((first, second) => first.distanceM - second.distanceM);
}

export function fillMissingFields(shopA: Shop, shopB: Shop): Shop {
  const knownFields = Object.entries(shopA).filter(([, value]) => value !== null && value !== "");
  return { ...shopB, ...Object.fromEntries(knownFields) };
}

/** Merges across sources only, one to one, nearest pair first. Source A's fields win. */
export function mergeShops(shops: Shop[]): MergedShops {
  const aliases = new Map<string, string>();
  const mergedShopsById = new Map<string, Shop>();

  for (const { shopA, shopB } of findCandidatePairs(shops)) {
    if (mergedShopsById.has(shopA.id) || aliases.has(shopB.id)) continue;
    mergedShopsById.set(shopA.id, fillMissingFields(shopA, shopB));
    aliases.set(shopB.id, shopA.id);
  }

  return {
    shops: shops
      .filter((shop) => !aliases.has(shop.id))
      .map((shop) => mergedShopsById.get(shop.id) ?? shop),
    aliases,
  };
}

import { normalizeName } from "@/lib/text";

import { SOURCE_IDS, type SourceId } from "./shop";

/** Maps the source B id of a merged shop to its source A id. */
export type ShopAliases = ReadonlyMap<string, string>;

export function buildShopId(sourceId: SourceId, providerId: string): string {
  return `${sourceId}:${providerId}`;
}

/** The id of a shop whose name the user typed. */
export function buildManualShopId(shopName: string): string {
  return `manual:${normalizeName(shopName)}`;
}

export function getProviderId(shopId: string): string {
  return shopId.slice(shopId.indexOf(":") + 1);
}

/** Undefined for a typed shop. */
export function getSourceId(shopId: string): SourceId | undefined {
  return SOURCE_IDS.find((sourceId) => shopId.startsWith(`${sourceId}:`));
}

export function isListedShopId(shopId: string): boolean {
  return getSourceId(shopId) !== undefined;
}

/** The canonical id, which is the same whichever source a shop came from. */
export function resolveShopId(aliases: ShopAliases, shopId: string): string {
  return aliases.get(shopId) ?? shopId;
}

export function isSameShop(aliases: ShopAliases, firstId: string, secondId: string): boolean {
  return resolveShopId(aliases, firstId) === resolveShopId(aliases, secondId);
}

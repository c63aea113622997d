import { removeDuplicates } from "@/lib/arrays";

import { type CatalogShop, findShop, type ShopCatalog } from "./shopCatalog";
import { resolveShopId, type ShopAliases } from "./shopId";

/** "saved" is Want to try; "hidden" holds the shops that picks leave out. */
export type ShopListName = "saved" | "hidden";

export type ShopListEntry = {
  shopId: string;
  /** ISO 8601 date and time. */
  addedAt: string;
};

export function getCanonicalShopIds(entries: ShopListEntry[], aliases: ShopAliases): Set<string> {
  return new Set(entries.map((entry) => resolveShopId(aliases, entry.shopId)));
}

/** A shop that was added once from each source, before they merged, is listed once. */
export function listEntryShops(entries: ShopListEntry[], catalog: ShopCatalog): CatalogShop[] {
  return removeDuplicates(entries, (entry) => resolveShopId(catalog.aliases, entry.shopId)).flatMap(
    (entry) => findShop(catalog, entry.shopId) ?? [],
  );
}

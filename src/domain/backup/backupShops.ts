import type { BackupShop } from "./backupFile";
import type { Shop } from "../shop/shop";
import { findShop, type ShopCatalog } from "../shop/shopCatalog";
import { getSourceId } from "../shop/shopId";

/** A backup keeps only what identifies a shop; the providers' other data is refetched. */
export function buildBackupShops(shopIds: string[], catalog: ShopCatalog): BackupShop[] {
  return [...new Set(shopIds)].flatMap((id) => {
    const shop = findShop(catalog, id)?.shop;
    return shop ? { id, name: shop.name, genre: shop.genre, lat: shop.lat, lng: shop.lng } : [];
  });
}

/** Its `fetchedAt` is the epoch, so the shop is refetched when it is first shown online. */
export function restoreShop(backupShop: BackupShop): Shop {
  return {
    ...backupShop,
    source: getSourceId(backupShop.id) ?? "A",
    sourceGenreName: null,
    address: "",
    access: "",
    openHours: "",
    closedDays: "",
    lunchHours: null,
    weeklyHours: null,
    avgBudget: null,
    dinnerBudget: null,
    couponUrl: null,
    pageUrl: null,
    photoUrl: null,
    hasNonSmoking: null,
    acceptsEmoney: null,
    acceptsCard: null,
    hasWifi: null,
    lunchAfter14: null,
    hasEnglishMenu: null,
    fetchedAt: new Date(0).toISOString(),
  };
}

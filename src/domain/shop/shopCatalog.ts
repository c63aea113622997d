import { DAY_MS, isYoungerThan } from "@/lib/time";

import { fillMissingFields } from "./mergeShops";
import { type Shop, SOURCE_IDS, type SourceId } from "./shop";
import { resolveShopId, type ShopAliases } from "./shopId";

const MAX_SNAPSHOT_AGE_MS = DAY_MS;

/** One source's latest data for a shop. `isUnlisted` means that the source has since dropped it. */
export type ShopSnapshot = { shop: Shop; isUnlisted: boolean };

/** Every shop the app knows, with one snapshot per source under the shop's canonical id. */
export type ShopCatalog = {
  aliases: ShopAliases;
  snapshotsByShopId: ReadonlyMap<string, Partial<Record<SourceId, ShopSnapshot>>>;
};

export type CatalogShop = ShopSnapshot & { sourceIds: SourceId[] };

export const EMPTY_CATALOG: ShopCatalog = { aliases: new Map(), snapshotsByShopId: new Map() };

export function addAliases(catalog: ShopCatalog, aliases: ShopAliases): ShopCatalog {
  if (aliases.size === 0) return catalog;
  return { ...catalog, aliases: new Map([...catalog.aliases, ...aliases]) };
}

export function addSnapshots(catalog: ShopCatalog, snapshots: ShopSnapshot[]): ShopCatalog {
  const snapshotsByShopId = new Map(catalog.snapshotsByShopId);
  for (const snapshot of snapshots) {
    const shopId = resolveShopId(catalog.aliases, snapshot.shop.id);
    snapshotsByShopId.set(shopId, {
      ...snapshotsByShopId.get(shopId),
      [snapshot.shop.source]: snapshot,
    });
  }
  return { ...catalog, snapshotsByShopId };
}

/** Source A's snapshot comes first. `shopId` may be either source's id. */
export function getSnapshots(catalog: ShopCatalog, shopId: string): ShopSnapshot[] {
  const snapshots = catalog.snapshotsByShopId.get(resolveShopId(catalog.aliases, shopId));
  return SOURCE_IDS.flatMap((sourceId) => snapshots?.[sourceId] ?? []);
}

export function isSnapshotFresh({ shop }: ShopSnapshot, currentTime: Date): boolean {
  return isYoungerThan(Date.parse(shop.fetchedAt), MAX_SNAPSHOT_AGE_MS, currentTime);
}

/** Merges the shop's snapshots, leaving out one that is unlisted or a day older than the other. */
export function findShop(catalog: ShopCatalog, shopId: string): CatalogShop | undefined {
  const snapshots = getSnapshots(catalog, shopId);
  if (snapshots.length === 0) return undefined;

  const isUnlisted = snapshots.every((snapshot) => snapshot.isUnlisted);
  const candidates = snapshots.filter((snapshot) => snapshot.isUnlisted === isUnlisted);
  const latestTime = new Date(
    Math.max(...candidates.map(({ shop }) => Date.parse(shop.fetchedAt))),
  );
  const shops = candidates
    .filter((snapshot) => isSnapshotFresh(snapshot, latestTime))
    .map((snapshot) => snapshot.shop);

  return {
    shop: shops.reduce(fillMissingFields),
    isUnlisted,
    sourceIds: shops.map((shop) => shop.source),
  };
}

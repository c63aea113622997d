import { createStore, type StoreApi } from "zustand/vanilla";

import { mergeShops } from "@/domain/shop/mergeShops";
import type { Shop, SourceId } from "@/domain/shop/shop";
import {
  addAliases,
  addSnapshots,
  EMPTY_CATALOG,
  getSnapshots,
  isSnapshotFresh,
  type ShopCatalog,
  type ShopSnapshot,
} from "@/domain/shop/shopCatalog";
import type { ShopAliases } from "@/domain/shop/shopId";
import { logError } from "@/lib/logError";
import type { ShopServices } from "@/services/services";
import { fetchFromSources } from "@/services/shopSources/fetchFromSources";
import {
  readAliases,
  readSnapshots,
  updateStoredSnapshots,
  writeAliases,
} from "@/services/storage/catalogRepository";

export type CatalogState = {
  catalog: ShopCatalog;
  /** Adds the stored aliases, and the stored snapshots that are not in memory yet. */
  loadCatalog: () => Promise<void>;
  /** Adds shops from any source, updates their stored snapshots, and returns them merged. */
  registerShops: (sourceShops: Shop[]) => Shop[];
  /** Refetches, from the given sources, each snapshot of `shopIds` that is over 24 hours old. */
  refreshStaleShops: (shopIds: string[], sourceIds: SourceId[]) => Promise<void>;
  cancelRequests: () => void;
  clearCatalog: () => void;
};

export function createCatalogStore({
  database,
  shopSources,
  clock,
}: ShopServices): StoreApi<CatalogState> {
  let controller = new AbortController();

  async function refetchSnapshots(
    sourceId: SourceId,
    snapshots: ShopSnapshot[],
    signal: AbortSignal,
  ): Promise<ShopSnapshot[]> {
    const staleShops = snapshots.map(({ shop }) => shop).filter((shop) => shop.source === sourceId);
    const staleShopIds = staleShops.map((shop) => shop.id);
    const listedShops = await shopSources[sourceId].fetchByIds(staleShopIds, signal);
    return staleShops.map((staleShop) => {
      const listedShop = listedShops.find((shop) => shop.id === staleShop.id);
      return { shop: listedShop ?? staleShop, isUnlisted: !listedShop };
    });
  }

  return createStore<CatalogState>((set, get) => {
    function updateCatalog(snapshots: ShopSnapshot[], newAliases: ShopAliases = new Map()): void {
      if (snapshots.length === 0) return;
      set({ catalog: addSnapshots(addAliases(get().catalog, newAliases), snapshots) });
      database
        .runTransaction(async (connection) => {
          await writeAliases(connection, newAliases);
          await updateStoredSnapshots(connection, snapshots);
        })
        .catch((error) => logError("Writing shop aliases and snapshots failed", error));
    }

    return {
      catalog: EMPTY_CATALOG,

      async loadCatalog() {
        const aliases = await database.runTask(readAliases);
        const storedSnapshots = await database.runTask(readSnapshots);
        const catalog = addAliases(get().catalog, aliases);
        const missingSnapshots = storedSnapshots.filter(({ shop }) =>
          getSnapshots(catalog, shop.id).every((snapshot) => snapshot.shop.id !== shop.id),
        );
        set({ catalog: addSnapshots(catalog, missingSnapshots) });
      },

      registerShops(sourceShops) {
        const { shops, aliases } = mergeShops(sourceShops);
        const knownAliases = get().catalog.aliases;
        const newAliases = [...aliases].filter(
          ([aliasId, shopId]) => knownAliases.get(aliasId) !== shopId,
        );
        updateCatalog(
          sourceShops.map((shop) => ({ shop, isUnlisted: false })),
          new Map(newAliases),
        );
        return shops;
      },

      async refreshStaleShops(shopIds, sourceIds) {
        const { signal } = controller;
        const staleSnapshots = shopIds
          .flatMap((shopId) => getSnapshots(get().catalog, shopId))
          .filter((snapshot) => !isSnapshotFresh(snapshot, clock.getCurrentTime()));
        if (staleSnapshots.length === 0) return;

        await fetchFromSources(
          sourceIds,
          signal,
          (sourceId) => refetchSnapshots(sourceId, staleSnapshots, signal),
          ({ results }) => updateCatalog(results.flat()),
        );
      },

      cancelRequests() {
        controller.abort();
        controller = new AbortController();
      },

      clearCatalog: () => set({ catalog: EMPTY_CATALOG }),
    };
  });
}

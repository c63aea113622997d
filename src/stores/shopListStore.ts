import { createStore, type StoreApi } from "zustand/vanilla";

import { getSnapshots, type ShopCatalog } from "@/domain/shop/shopCatalog";
import { isSameShop } from "@/domain/shop/shopId";
import type { ShopListEntry, ShopListName } from "@/domain/shop/shopList";
import type { Services } from "@/services/services";
import { writeSnapshots } from "@/services/storage/catalogRepository";
import {
  deleteListEntries,
  insertListEntries,
  readListEntries,
} from "@/services/storage/shopListRepository";

/** Each change reaches the database before `entries`, and rejects if the write fails. */
export type ShopListState = {
  /** Newest first. */
  entries: ShopListEntry[];
  loadEntries: () => Promise<void>;
  addShop: (shopId: string) => Promise<void>;
  /** Removes the shop under either source's id. Returns what `addEntries` needs to undo that. */
  removeShop: (shopId: string) => Promise<ShopListEntry[]>;
  addEntries: (entries: ShopListEntry[]) => Promise<void>;
};

export function createShopListStore(
  { database, clock }: Services,
  listName: ShopListName,
  getCatalog: () => ShopCatalog,
): StoreApi<ShopListState> {
  return createStore<ShopListState>((set, get) => ({
    entries: [],

    async loadEntries() {
      set({
        entries: await database.runTask((connection) => readListEntries(connection, listName)),
      });
    },

    addShop: (shopId) =>
      get().addEntries([{ shopId, addedAt: clock.getCurrentTime().toISOString() }]),

    async removeShop(shopId) {
      const { aliases } = getCatalog();
      const entries = get().entries.filter((entry) => isSameShop(aliases, entry.shopId, shopId));
      await database.runTransaction((connection) =>
        deleteListEntries(connection, listName, entries),
      );
      await get().loadEntries();
      return entries;
    },

    async addEntries(entries) {
      const snapshots = entries.flatMap((entry) => getSnapshots(getCatalog(), entry.shopId));
      await database.runTransaction(async (connection) => {
        await writeSnapshots(connection, snapshots);
        await insertListEntries(connection, listName, entries);
      });
      await get().loadEntries();
    },
  }));
}

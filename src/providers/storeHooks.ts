import { type StoreApi, useStore } from "zustand";

import type { Stores } from "@/stores/createStores";

import { useAppContext } from "./appContext";

/** `selector` must return a stored field or a primitive: one that builds an object loops. */
type StoreHook<State> = <Value>(selector: (state: State) => Value) => Value;

function createStoreHook<State>(getStore: (stores: Stores) => StoreApi<State>): StoreHook<State> {
  return function useSelectedState(selector) {
    return useStore(getStore(useAppContext().stores), selector);
  };
}

export const useCatalogStore = createStoreHook((stores) => stores.catalog);
export const useClockStore = createStoreHook((stores) => stores.clock);
export const useConnectivityStore = createStoreHook((stores) => stores.connectivity);
export const useDiaryStore = createStoreHook((stores) => stores.diary);
export const useHiddenShopsStore = createStoreHook((stores) => stores.hiddenShops);
export const useHistoryViewStore = createStoreHook((stores) => stores.historyView);
export const useNearbyStore = createStoreHook((stores) => stores.nearby);
export const useOriginStore = createStoreHook((stores) => stores.origin);
export const usePermissionStore = createStoreHook((stores) => stores.permissions);
export const useSavedShopsStore = createStoreHook((stores) => stores.savedShops);
export const useSearchStore = createStoreHook((stores) => stores.search);
export const useSettingsStore = createStoreHook((stores) => stores.settings);
export const useStartupStore = createStoreHook((stores) => stores.startup);
export const useToastStore = createStoreHook((stores) => stores.toast);

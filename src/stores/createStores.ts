import type { StoreApi } from "zustand/vanilla";

import type { ShopCatalog } from "@/domain/shop/shopCatalog";
import type { Services } from "@/services/services";

import { type CatalogState, createCatalogStore } from "./catalogStore";
import { type ClockState, createClockStore } from "./clockStore";
import { type ConnectivityState, createConnectivityStore } from "./connectivityStore";
import { createDiaryStore, type DiaryState } from "./diaryStore";
import { createHistoryViewStore, type HistoryViewState } from "./historyViewStore";
import { createNearbyStore, type NearbyState } from "./nearbyStore";
import { createOriginStore, type OriginState } from "./originStore";
import { createPermissionStore, type PermissionState } from "./permissionStore";
import { createSearchStore, type SearchState } from "./searchStore";
import { createSettingsStore, type SettingsState } from "./settingsStore";
import { createShopListStore, type ShopListState } from "./shopListStore";
import { createStartupStore, type StartupState } from "./startupStore";
import { createToastStore, type ToastState } from "./toastStore";

export type Stores = {
  catalog: StoreApi<CatalogState>;
  clock: StoreApi<ClockState>;
  connectivity: StoreApi<ConnectivityState>;
  diary: StoreApi<DiaryState>;
  hiddenShops: StoreApi<ShopListState>;
  historyView: StoreApi<HistoryViewState>;
  nearby: StoreApi<NearbyState>;
  origin: StoreApi<OriginState>;
  permissions: StoreApi<PermissionState>;
  savedShops: StoreApi<ShopListState>;
  search: StoreApi<SearchState>;
  settings: StoreApi<SettingsState>;
  startup: StoreApi<StartupState>;
  toast: StoreApi<ToastState>;
};

export function createStores(services: Services): Stores {
  const catalog = createCatalogStore(services);
  const { registerShops } = catalog.getState();
  const getCatalog = (): ShopCatalog => catalog.getState().catalog;

  return {
    catalog,
    clock: createClockStore(services),
    connectivity: createConnectivityStore(services),
    diary: createDiaryStore(services, getCatalog),
    hiddenShops: createShopListStore(services, "hidden", getCatalog),
    historyView: createHistoryViewStore(),
    nearby: createNearbyStore(services, registerShops),
    origin: createOriginStore(services),
    permissions: createPermissionStore(services),
    savedShops: createShopListStore(services, "saved", getCatalog),
    search: createSearchStore(services, registerShops),
    settings: createSettingsStore(services),
    startup: createStartupStore(),
    toast: createToastStore(),
  };
}

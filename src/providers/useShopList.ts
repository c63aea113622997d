import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { resolveShopId } from "@/domain/shop/shopId";
import { getCanonicalShopIds, type ShopListName } from "@/domain/shop/shopList";
import { playLightHaptic } from "@/lib/haptics";

import { useAppContext } from "./appContext";
import { useCatalogStore, useToastStore } from "./storeHooks";
import { useFailureToast } from "./useFailureToast";

/** Each change reports its outcome in a toast and never rejects. A removal offers Undo. */
type ShopList = {
  hasShop: (shopId: string) => boolean;
  addShop: (shopId: string) => Promise<void>;
  removeShop: (shopId: string) => Promise<void>;
  toggleShop: (shopId: string) => Promise<void>;
};

export function useShopList(listName: ShopListName): ShopList {
  const { t } = useTranslation();
  const { stores } = useAppContext();
  const list = useStore(listName === "saved" ? stores.savedShops : stores.hiddenShops);
  const aliases = useCatalogStore((state) => state.catalog.aliases);
  const showToast = useToastStore((state) => state.showToast);
  const reportFailure = useFailureToast("save");
  const shopIds = getCanonicalShopIds(list.entries, aliases);

  function hasShop(shopId: string): boolean {
    return shopIds.has(resolveShopId(aliases, shopId));
  }

  function addShop(shopId: string): Promise<void> {
    return list
      .addShop(shopId)
      .then(() => showToast({ message: t(`${listName}.added`) }), reportFailure);
  }

  function removeShop(shopId: string): Promise<void> {
    return list.removeShop(shopId).then((removedEntries) => {
      showToast({ message: t(`${listName}.removed`), undo: () => list.addEntries(removedEntries) });
    }, reportFailure);
  }

  function toggleShop(shopId: string): Promise<void> {
    playLightHaptic();
    return hasShop(shopId) ? removeShop(shopId) : addShop(shopId);
  }

  return { hasShop, addShop, removeShop, toggleShop };
}

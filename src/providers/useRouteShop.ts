import { useLocalSearchParams } from "expo-router";

import { type CatalogShop, findShop } from "@/domain/shop/shopCatalog";

import { useCatalogStore } from "./storeHooks";

/** The shop that the route's `shopId` parameter names. */
export function useRouteShop(): CatalogShop | undefined {
  const { shopId } = useLocalSearchParams<{ shopId?: string }>();
  const catalog = useCatalogStore((state) => state.catalog);
  return shopId === undefined ? undefined : findShop(catalog, shopId);
}

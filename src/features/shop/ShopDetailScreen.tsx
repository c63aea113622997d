import type { ReactNode } from "react";

import { useRouteShop } from "@/providers/useRouteShop";
import MissingItemScreen from "@/ui/MissingItemScreen";

import ShopDetail from "./components/ShopDetail";

export default function ShopDetailScreen(): ReactNode {
  const catalogShop = useRouteShop();
  return catalogShop ? <ShopDetail {...catalogShop} /> : <MissingItemScreen item="shop" />;
}

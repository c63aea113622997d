import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useOriginStore } from "@/providers/storeHooks";
import { useLinks } from "@/providers/useLinks";
import { useRouteShop } from "@/providers/useRouteShop";
import BottomBar from "@/ui/BottomBar";
import Button from "@/ui/Button";
import MissingItemScreen from "@/ui/MissingItemScreen";
import ScreenContainer from "@/ui/ScreenContainer";
import TitleBar from "@/ui/TitleBar";

import RouteView from "./components/RouteView";

export default function RouteScreen(): ReactNode {
  const { t } = useTranslation();
  const { openWalkingDirections } = useLinks();
  const origin = useOriginStore((state) => state.origin);
  const shop = useRouteShop()?.shop;

  if (!shop) return <MissingItemScreen item="shop" />;

  return (
    <ScreenContainer hasBottomInset={false}>
      <TitleBar title={t("route.title")} />
      <RouteView origin={origin} shop={shop} />
      <BottomBar>
        <Button
          icon="navigate"
          label={t("route.openInMaps")}
          onPress={() => openWalkingDirections(origin?.mode === "place" ? origin : null, shop)}
        />
      </BottomBar>
    </ScreenContainer>
  );
}

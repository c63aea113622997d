import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { buildRegionBetween } from "@/domain/geo/mapRegion";
import type { Origin } from "@/domain/geo/origin";
import type { Shop } from "@/domain/shop/shop";
import { useServices } from "@/providers/appContext";
import { useConnectivityStore } from "@/providers/storeHooks";
import { useOriginBlocker } from "@/providers/useOriginBlocker";
import { useOriginTitle } from "@/providers/useOriginTitle";
import { buildOriginMarker, buildShopMarker } from "@/ui/map/mapMarkers";
import MapPlaceholder from "@/ui/map/MapPlaceholder";
import Skeleton from "@/ui/Skeleton";
import StateView from "@/ui/StateView";
import { useThemeColors } from "@/ui/theme/useThemeColors";

import RouteSummary from "./RouteSummary";
import { useWalkingRoute } from "../hooks/useWalkingRoute";

type Props = { origin: Origin | null; shop: Shop };

export default function RouteView({ origin, shop }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { MapView } = useServices();
  const isOffline = useConnectivityStore((state) => state.isOffline);
  const originTitle = useOriginTitle();
  const originBlocker = useOriginBlocker();
  const route = useWalkingRoute(origin, shop);

  if (isOffline) {
    return (
      <StateView
        illustration="antenna"
        title={t("blockers.offline.title")}
        message={t("route.offlineMessage")}
      />
    );
  }
  if (originBlocker || route === "failed") {
    const title = t(originBlocker ? `blockers.${originBlocker}.title` : "route.failedTitle");
    return <StateView illustration="compass" title={title} message={t("route.failedMessage")} />;
  }
  if (!origin || route === "loading") {
    return (
      <Skeleton>
        <View className="flex-1 bg-border" />
        <View className="m-4 h-32 rounded-2xl bg-border" />
      </Skeleton>
    );
  }

  return (
    <View className="flex-1">
      {MapView ? (
        <MapView
          isInteractive
          initialRegion={buildRegionBetween(origin, shop)}
          markers={[buildOriginMarker(origin, originTitle), buildShopMarker(shop, true)]}
          polyline={{ path: route.path, color: colors.accent }}
        />
      ) : (
        <MapPlaceholder isOffline={false} />
      )}
      <RouteSummary walk={route} originTitle={originTitle} shopName={shop.name} />
    </View>
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { openTab } from "@/lib/navigation";
import { useServices } from "@/providers/appContext";
import { useConnectivityStore } from "@/providers/storeHooks";
import { useLinks } from "@/providers/useLinks";
import { useNearbyRefresh } from "@/providers/useNearbyRefresh";
import { type NearbyShops, useNearbyShops } from "@/providers/useNearbyShops";
import { buildCacheKey } from "@/services/storage/shopCache";
import ScreenContainer from "@/ui/ScreenContainer";
import LoadBlockerView from "@/ui/shop/LoadBlockerView";
import Skeleton from "@/ui/Skeleton";
import StateView from "@/ui/StateView";
import TabTitleBar from "@/ui/TabTitleBar";

import NearbyMap from "./components/NearbyMap";

const OFFLINE_STATE: NearbyShops = { kind: "blocked", blocker: "offline" };

export default function MapScreen(): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { openLocationSettings } = useLinks();
  const { isRefreshing, refreshNearby } = useNearbyRefresh();
  const isOffline = useConnectivityStore((state) => state.isOffline);
  const loadedShops = useNearbyShops();
  const nearby = isOffline ? OFFLINE_STATE : loadedShops;

  if (MapView && nearby.kind === "ready") {
    const { list } = nearby;
    return (
      <NearbyMap
        key={buildCacheKey(list.origin, list.rangeM)}
        MapView={MapView}
        list={list}
        onRetry={refreshNearby}
      />
    );
  }

  function renderContent(): ReactNode {
    if (!MapView) {
      return (
        <StateView
          illustration="map"
          title={t("map.unavailableTitle")}
          message={t("map.unavailableMessage")}
          primaryAction={{ label: t("common.findLunch"), onPress: () => openTab("/") }}
        />
      );
    }
    if (nearby.kind === "blocked") {
      return (
        <LoadBlockerView
          blocker={nearby.blocker}
          isRetrying={isRefreshing}
          onRetry={refreshNearby}
          onOpenLocationSettings={openLocationSettings}
        />
      );
    }
    return (
      <Skeleton>
        <View className="mx-4 h-24 rounded-2xl bg-border" />
        <View className="m-4 flex-1 rounded-2xl bg-border" />
      </Skeleton>
    );
  }

  return (
    <ScreenContainer hasBottomInset={false}>
      <TabTitleBar title={t("tabs.map")} />
      {renderContent()}
    </ScreenContainer>
  );
}

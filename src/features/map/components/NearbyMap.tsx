import { type ComponentType, type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { buildRegionAround } from "@/domain/geo/mapRegion";
import type { MapViewHandle, MapViewProps } from "@/domain/geo/mapView";
import { formatWalk } from "@/i18n/formatShop";
import { useNearbyStore } from "@/providers/storeHooks";
import { useLinks } from "@/providers/useLinks";
import type { NearbyList } from "@/providers/useNearbyShops";
import { useOriginTitle } from "@/providers/useOriginTitle";
import IconButton from "@/ui/IconButton";
import { buildOriginMarker, buildShopMarker } from "@/ui/map/mapMarkers";
import NoticeBar from "@/ui/NoticeBar";
import SourceCredits from "@/ui/shop/SourceCredits";
import SourceFailureNotice from "@/ui/shop/SourceFailureNotice";
import { buildWidenRangeAction } from "@/ui/shop/widenRangeAction";

import MapCallout from "./MapCallout";
import MapLegend from "./MapLegend";
import { useLastFocusedValue } from "../hooks/useLastFocusedValue";

/** The map opens on about this many pins, which is as many as fit without overlapping. */
const FRAMED_SHOP_COUNT = 14;

type Props = { MapView: ComponentType<MapViewProps>; list: NearbyList; onRetry: () => void };

export default function NearbyMap({ MapView, list, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const { openWebPage } = useLinks();
  const originTitle = useOriginTitle();
  const failedSourceIds = useNearbyStore((state) => state.failedSourceIds);
  const mapRef = useRef<MapViewHandle>(null);
  const [selectedShopId, setSelectedShopId] = useState<string | null>(null);
  const [legendHeight, setLegendHeight] = useState(0);
  // Changing a hidden native map's markers leaves stale pins behind.
  const { shopViews, origin, rangeM, sourceIds } = useLastFocusedValue(list);

  const selectedShopView = shopViews.find(({ shop }) => shop.id === selectedShopId);
  const region = buildRegionAround(
    origin,
    shopViews.slice(0, FRAMED_SHOP_COUNT).at(-1)?.distanceM ?? rangeM,
  );
  const shopMarkers = shopViews.map(({ shop, ...walk }) => ({
    ...buildShopMarker(shop, shop.id === selectedShopId),
    accessibilityLabel: `${shop.name}, ${t(`genres.${shop.genre}.full`)}, ${formatWalk(t, walk)}`,
    onPress: () => setSelectedShopId(shop.id),
  }));

  return (
    <View className="flex-1 bg-surface">
      <View className="flex-1">
        <MapView
          ref={mapRef}
          isInteractive
          initialRegion={region}
          markers={[buildOriginMarker(origin, originTitle), ...shopMarkers]}
          topPadding={legendHeight}
          onPress={() => setSelectedShopId(null)}
        />
        <SafeAreaView
          edges={["top"]}
          className="absolute inset-x-0 top-0"
          onLayout={(event) => setLegendHeight(event.nativeEvent.layout.height)}
        >
          <View className="gap-2 px-4 pt-2">
            <MapLegend originTitle={originTitle} />
            <SourceFailureNotice failedSourceIds={failedSourceIds} onRetry={onRetry} />
            {shopViews.length === 0 && (
              <NoticeBar
                message={t("top.emptyTitle", { rangeM })}
                action={buildWidenRangeAction(t, rangeM)}
              />
            )}
          </View>
        </SafeAreaView>
        {/* The bottom margin leaves the map provider's logo visible. */}
        <View
          className="absolute inset-x-4 bottom-8 items-end gap-3"
          style={{ pointerEvents: "box-none" }}
        >
          <IconButton
            icon="locate"
            label={t("map.recenter")}
            onPress={() => mapRef.current?.animateToRegion(region)}
          />
          {selectedShopView && <MapCallout shopView={selectedShopView} />}
        </View>
      </View>
      <SourceCredits sourceIds={sourceIds} onOpenUrl={openWebPage} />
    </View>
  );
}

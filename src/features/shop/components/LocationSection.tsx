import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { buildRegionAround } from "@/domain/geo/mapRegion";
import type { Shop } from "@/domain/shop/shop";
import { openShopRoute } from "@/lib/navigation";
import { useServices } from "@/providers/appContext";
import { useConnectivityStore } from "@/providers/storeHooks";
import { buildShopMarker } from "@/ui/map/mapMarkers";
import MapPlaceholder from "@/ui/map/MapPlaceholder";
import RowGroup from "@/ui/rows/RowGroup";
import SectionHeading from "@/ui/SectionHeading";

import DetailField from "./DetailField";

const MINI_MAP_RADIUS_M = 120;

type Props = { shop: Shop };

export default function LocationSection({ shop }: Props): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const isOffline = useConnectivityStore((state) => state.isOffline);

  return (
    <View>
      <SectionHeading title={t("detail.gettingThere")} />
      <RowGroup>
        <DetailField icon="train-outline" label={t("detail.access")} text={shop.access} />
        <DetailField icon="location-outline" label={t("detail.address")} text={shop.address} />
        <View className="h-40">
          {MapView && !isOffline ? (
            <Pressable
              role="button"
              aria-label={t("detail.showRoute")}
              onPress={() => openShopRoute(shop.id)}
              className="flex-1 active:opacity-75"
            >
              <View aria-hidden className="flex-1" style={{ pointerEvents: "none" }}>
                <MapView
                  isInteractive={false}
                  initialRegion={buildRegionAround(shop, MINI_MAP_RADIUS_M)}
                  markers={[buildShopMarker(shop, true)]}
                />
              </View>
            </Pressable>
          ) : (
            <MapPlaceholder isOffline={isOffline} />
          )}
        </View>
      </RowGroup>
    </View>
  );
}

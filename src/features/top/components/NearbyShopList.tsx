import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, View } from "react-native";

import { formatDistance } from "@/i18n/formatNumbers";
import { useClockStore } from "@/providers/storeHooks";
import { useLinks } from "@/providers/useLinks";
import type { NearbyList } from "@/providers/useNearbyShops";
import { useTasteProfile } from "@/providers/useTasteProfile";
import AppText from "@/ui/AppText";
import SectionHeading from "@/ui/SectionHeading";
import ShopViewList from "@/ui/shop/ShopViewList";
import { useThemeColors } from "@/ui/theme/useThemeColors";

import PicksSection from "./PicksSection";

type Props = { list: NearbyList; notices: ReactNode; isRefreshing: boolean; onRefresh: () => void };

export default function NearbyShopList({
  list,
  notices,
  isRefreshing,
  onRefresh,
}: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { openWebPage } = useLinks();
  const currentTime = useClockStore((state) => state.currentTime);
  const profile = useTasteProfile();
  const [pickPageIndex, setPickPageIndex] = useState(0);

  const { shopViews } = list;
  const farthestDistance = formatDistance(shopViews.at(-1)?.distanceM ?? 0);

  function refreshFromFirstPage(): void {
    setPickPageIndex(0);
    onRefresh();
  }

  return (
    <ShopViewList
      shopViews={shopViews}
      sourceIds={list.sourceIds}
      profile={profile}
      currentTime={currentTime}
      onOpenUrl={openWebPage}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshFromFirstPage}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surface}
        />
      }
    >
      {notices}
      <PicksSection
        list={list}
        profile={profile}
        pageIndex={pickPageIndex}
        onChangePage={setPickPageIndex}
      />
      <View className="-mb-1.5 mt-2 px-4">
        <SectionHeading title={t("top.nearby")}>
          <AppText variant="small" color="foreground-muted">
            {t("top.nearbySummary", { count: shopViews.length, distance: farthestDistance })}
          </AppText>
        </SectionHeading>
      </View>
    </ShopViewList>
  );
}

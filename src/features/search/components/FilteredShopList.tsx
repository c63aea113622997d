import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { useClockStore } from "@/providers/storeHooks";
import { useLinks } from "@/providers/useLinks";
import { useTasteProfile } from "@/providers/useTasteProfile";
import NoticeBar from "@/ui/NoticeBar";
import SectionHeading from "@/ui/SectionHeading";
import ShopViewList from "@/ui/shop/ShopViewList";
import { useThemeColors } from "@/ui/theme/useThemeColors";

import type { FilteredShops } from "../hooks/useFilteredShops";

export default function FilteredShopList({
  shopViews,
  rangeM,
  sourceIds,
  isComplete,
  isTruncated,
}: FilteredShops): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { openWebPage } = useLinks();
  const currentTime = useClockStore((state) => state.currentTime);
  const profile = useTasteProfile();

  return (
    <ShopViewList
      shopViews={shopViews}
      sourceIds={sourceIds}
      profile={profile}
      currentTime={currentTime}
      onOpenUrl={openWebPage}
    >
      <View className="px-4">
        <SectionHeading title={t("search.count", { count: shopViews.length, rangeM })}>
          {!isComplete && (
            <ActivityIndicator aria-label={t("common.loading")} color={colors.accent} />
          )}
        </SectionHeading>
        {isTruncated && <NoticeBar icon="funnel-outline" message={t("search.truncated")} />}
      </View>
    </ShopViewList>
  );
}

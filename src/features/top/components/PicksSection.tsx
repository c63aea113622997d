import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { getPickReason } from "@/domain/recommendation/pickReason";
import { buildPickPages, type PickContext } from "@/domain/recommendation/picks";
import type { TasteProfile } from "@/domain/recommendation/tasteProfile";
import { useClockStore, useSettingsStore } from "@/providers/storeHooks";
import type { NearbyList } from "@/providers/useNearbyShops";
import { useShopList } from "@/providers/useShopList";
import AppText from "@/ui/AppText";
import FadeInView from "@/ui/FadeInView";
import SectionHeading from "@/ui/SectionHeading";
import TextButton from "@/ui/TextButton";

import PickCard from "./PickCard";
import { formatPickReason } from "../formatPickReason";

const SCREEN_MARGIN = 16;
const CARD_GAP = 12;
/** The share of the window that a card takes, so that the next card shows beside it. */
const CARD_WIDTH_RATIO = 0.76;

type Props = {
  list: NearbyList;
  profile: TasteProfile;
  pageIndex: number;
  onChangePage: (pageIndex: number) => void;
};

export default function PicksSection({ list, profile, pageIndex, onChangePage }: Props): ReactNode {
  const { t } = useTranslation();
  const windowWidth = useWindowDimensions().width;
  const currentTime = useClockStore((state) => state.currentTime);
  const skipClosedShops = useSettingsStore((state) => state.settings.skipClosedShops);
  const { hasShop: isSaved, toggleShop: toggleSaved } = useShopList("saved");
  const { hasShop: isHidden } = useShopList("hidden");

  const { shopViews, rangeM, origin } = list;
  const context: PickContext = {
    shopViews,
    rangeM,
    profile,
    currentTime,
    skipClosedShops,
    isSaved,
    isHidden,
  };
  const pages = buildPickPages(context);
  const shownPageIndex = pageIndex < pages.length ? pageIndex : 0;
  const nextPageIndex = (shownPageIndex + 1) % pages.length;
  const picks = pages[shownPageIndex] ?? [];
  const cardWidth =
    picks.length > 1 ? Math.round(windowWidth * CARD_WIDTH_RATIO) : windowWidth - 2 * SCREEN_MARGIN;

  return (
    <>
      <View className="mt-1 px-4">
        <SectionHeading title={t(shownPageIndex === 0 ? "top.picks" : "top.otherPicks")}>
          {pages.length > 1 && (
            <TextButton
              icon={nextPageIndex === 0 ? "refresh" : "shuffle"}
              label={t(nextPageIndex === 0 ? "top.backToPicks" : "top.showOthers")}
              color="foreground-muted"
              onPress={() => onChangePage(nextPageIndex)}
            />
          )}
        </SectionHeading>
        {picks.length === 0 && (
          <View className="rounded-2xl bg-surface-muted p-4">
            <AppText color="foreground-muted">{t("top.noPicks")}</AppText>
          </View>
        )}
      </View>
      <FadeInView key={shownPageIndex}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          snapToInterval={cardWidth + CARD_GAP}
          decelerationRate="fast"
          contentContainerStyle={{ gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN }}
        >
          {picks.map((pick, index) => (
            <PickCard
              key={pick.shop.id}
              pick={pick}
              pickNumber={index + 1}
              reason={formatPickReason(
                t,
                getPickReason(pick, shownPageIndex, context),
                pick,
                origin,
              )}
              width={cardWidth}
              currentTime={currentTime}
              isSaved={isSaved(pick.shop.id)}
              onToggleSaved={() => toggleSaved(pick.shop.id)}
            />
          ))}
        </ScrollView>
      </FadeInView>
    </>
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { getLunchStatus } from "@/domain/hours/lunchStatus";
import { CONDITIONS } from "@/domain/shop/searchFilter";
import type { ShopSnapshot } from "@/domain/shop/shopCatalog";
import { useClockStore } from "@/providers/storeHooks";
import { useLinks } from "@/providers/useLinks";
import AppText from "@/ui/AppText";
import Icon from "@/ui/Icon";
import ConditionBadge from "@/ui/shop/ConditionBadge";
import GenreBadge from "@/ui/shop/GenreBadge";
import LunchStatusLabel from "@/ui/shop/LunchStatusLabel";

import KeyFigures from "./KeyFigures";

const DISPLAYED_FLAGS = [...CONDITIONS, "hasEnglishMenu"] as const;

export default function ShopOverview({ shop, isUnlisted }: ShopSnapshot): ReactNode {
  const { t } = useTranslation();
  const { openWebPage } = useLinks();
  const currentTime = useClockStore((state) => state.currentTime);
  const status = getLunchStatus(isUnlisted ? null : shop.weeklyHours, currentTime);
  const trueFlags = DISPLAYED_FLAGS.filter((flag) => shop[flag]);
  const { couponUrl } = shop;

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <GenreBadge genre={shop.genre} labelLength="full" />
        <LunchStatusLabel status={status} isBadge />
      </View>
      <AppText role="heading" variant="shopTitle" selectable>
        {shop.name}
      </AppText>
      <KeyFigures shop={shop} status={status} />
      {trueFlags.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {trueFlags.map((flag) => (
            <ConditionBadge key={flag} condition={flag} />
          ))}
        </View>
      )}
      {couponUrl !== null && (
        <Pressable
          role="link"
          aria-label={t("detail.coupons")}
          onPress={() => openWebPage(couponUrl)}
          className="min-h-12 flex-row items-center gap-2.5 rounded-xl bg-accent-soft px-3.5 py-2 active:opacity-60"
        >
          <Icon name="ticket-outline" color="on-accent-soft" />
          <AppText variant="label" color="on-accent-soft" className="flex-1">
            {t("detail.coupons")}
          </AppText>
          <Icon name="open-outline" size={18} color="on-accent-soft" />
        </Pressable>
      )}
    </>
  );
}

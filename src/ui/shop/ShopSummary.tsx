import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getLunchStatus } from "@/domain/hours/lunchStatus";
import type { Shop } from "@/domain/shop/shop";
import { formatBudget } from "@/i18n/formatShop";

import AverageRating from "./AverageRating";
import LunchStatusLabel from "./LunchStatusLabel";
import AppText from "../AppText";

export type ShopSummaryProps = {
  shop: Shop;
  currentTime: Date;
  ownRating?: number;
  isUnlisted?: boolean;
};

/** Name, genre, budget and today's status, as rows and cards show them. */
export default function ShopSummary({
  shop,
  currentTime,
  ownRating,
  isUnlisted,
}: ShopSummaryProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="gap-0.5">
      <AppText variant="rowTitle" numberOfLines={2}>
        {shop.name}
      </AppText>
      <AppText variant="small" color="foreground-muted">
        {[t(`genres.${shop.genre}.short`), formatBudget(t, shop)].filter(Boolean).join(" · ")}
      </AppText>
      <View className="flex-row flex-wrap items-center gap-x-2">
        {isUnlisted ? (
          <AppText variant="smallLabel" color="warning">
            {t("shop.unlisted")}
          </AppText>
        ) : (
          <LunchStatusLabel status={getLunchStatus(shop.weeklyHours, currentTime)} />
        )}
        {ownRating !== undefined && <AverageRating rating={ownRating} />}
      </View>
    </View>
  );
}

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { Walk } from "@/domain/geo/distance";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { formatDistance, formatRating } from "@/i18n/formatNumbers";
import { describeShop, formatWalk, isWalkable } from "@/i18n/formatShop";
import { openShop } from "@/lib/navigation";

import GenreTile from "./GenreTile";
import ShopSummary, { type ShopSummaryProps } from "./ShopSummary";
import AppText from "../AppText";
import type { RowAccessibilityActions } from "../SwipeToRemove";

type Props = ShopSummaryProps & {
  /** Null if the origin is not known. */
  walk: Walk | null;
  accessibilityActions?: RowAccessibilityActions;
};

/** Opens Shop detail when pressed. */
export default function ShopRow({ walk, accessibilityActions, ...summary }: Props): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { shop, currentTime, ownRating, isUnlisted } = summary;
  const labelParts = [
    describeShop(t, shop, walk, currentTime),
    isUnlisted && t("shop.unlisted"),
    ownRating && t("shop.ownRating", { rating: formatRating(ownRating) }),
  ];

  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(", ")}
      onPress={() => openShop(shop.id)}
      className="flex-row items-center gap-3 px-4 py-2.5 active:bg-surface-muted"
      {...accessibilityActions}
    >
      <GenreTile genre={shop.genre} photoUrl={shop.photoUrl} size={60} />
      <View className={`flex-1 gap-x-2 ${hasLargeText ? "" : "flex-row items-center"}`}>
        <View className={hasLargeText ? "" : "flex-1"}>
          <ShopSummary {...summary} />
        </View>
        {walk && (
          <View className={hasLargeText ? "flex-row flex-wrap gap-x-2" : "items-end gap-0.5"}>
            <AppText variant="smallLabel">{formatWalk(t, walk)}</AppText>
            {isWalkable(walk) && (
              <AppText variant="small" color="foreground-muted">
                {formatDistance(walk.distanceM)}
              </AppText>
            )}
          </View>
        )}
      </View>
    </Pressable>
  );
}

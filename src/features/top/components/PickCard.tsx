import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { ShopView } from "@/domain/shop/shopView";
import { describeShop } from "@/i18n/formatShop";
import { openShop } from "@/lib/navigation";
import AppText from "@/ui/AppText";
import Badge from "@/ui/Badge";
import Icon from "@/ui/Icon";
import GenreTile from "@/ui/shop/GenreTile";
import ShopSummary from "@/ui/shop/ShopSummary";
import { getGenreTint } from "@/ui/theme/genreStyles";
import { useThemeColors } from "@/ui/theme/useThemeColors";

const IMAGE_WIDTH_RATIO = 0.48;

type Props = {
  pick: ShopView;
  pickNumber: number;
  reason: string;
  width: number;
  currentTime: Date;
  isSaved: boolean;
  onToggleSaved: () => void;
};

export default function PickCard({
  pick,
  pickNumber,
  reason,
  width,
  currentTime,
  isSaved,
  onToggleSaved,
}: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { shop } = pick;
  const description = `${describeShop(t, shop, pick, currentTime)}, ${reason}`;

  return (
    <View className="overflow-hidden rounded-2xl border border-border bg-surface" style={{ width }}>
      <Pressable
        role="button"
        aria-label={t("top.pickLabel", { number: pickNumber, description })}
        onPress={() => openShop(shop.id)}
        className="grow active:opacity-75"
      >
        <View
          className="min-h-[136px] justify-between gap-3 overflow-hidden px-3 pb-2 pt-3"
          style={getGenreTint(shop.genre)}
        >
          <View className="absolute -bottom-5 right-2.5">
            <GenreTile
              genre={shop.genre}
              photoUrl={shop.photoUrl}
              size={Math.round(width * IMAGE_WIDTH_RATIO)}
              isCircle
            />
          </View>
          <Badge label={reason} backgroundColor={colors.surface}>
            <Icon name="sparkles" size={14} color="accent" />
          </Badge>
          <View className="w-1/2 flex-row flex-wrap items-baseline gap-x-1 pl-0.5">
            <AppText variant="display">{pick.walkMin}</AppText>
            <AppText variant="smallLabel">{t("shop.walkUnit")}</AppText>
          </View>
        </View>
        <View className="py-3 pl-3.5 pr-12">
          <ShopSummary shop={shop} currentTime={currentTime} />
        </View>
      </Pressable>
      {/* A sibling of the card's Pressable, because a screen reader cannot reach a nested one. */}
      <Pressable
        role="switch"
        aria-checked={isSaved}
        aria-label={t("saved.toggleLabel", { name: shop.name })}
        onPress={onToggleSaved}
        className="absolute bottom-5 right-1 h-11 w-11 items-center justify-center active:opacity-60"
      >
        <Icon
          name={isSaved ? "bookmark" : "bookmark-outline"}
          size={22}
          color={isSaved ? "accent" : "foreground-muted"}
        />
      </Pressable>
    </View>
  );
}

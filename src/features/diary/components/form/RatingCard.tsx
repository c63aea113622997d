import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { RATINGS } from "@/domain/diary/lunchRecord";
import type { DraftError, RecordDraft } from "@/domain/diary/recordDraft";
import { playLightHaptic } from "@/lib/haptics";
import { dismissToShop } from "@/lib/navigation";
import AppText from "@/ui/AppText";
import Icon from "@/ui/Icon";
import IconButton from "@/ui/IconButton";
import GenreTile from "@/ui/shop/GenreTile";

import FieldError from "./FieldError";

type Props = {
  draft: RecordDraft;
  error: DraftError | undefined;
  linksToShop: boolean;
  onChange: (rating: number) => void;
};

export default function RatingCard({ draft, error, linksToShop, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { listedShopId, shopName, category, rating } = draft;

  function selectRating(starCount: number): void {
    playLightHaptic();
    onChange(starCount);
  }

  return (
    <View
      className={`rounded-2xl border bg-surface-muted px-3.5 pb-2 pt-3 ${error ? "border-accent" : "border-border"}`}
    >
      <View className="flex-row items-center gap-3">
        <GenreTile genre={category} size={44} />
        <View className="flex-1">
          <AppText variant="rowTitle" numberOfLines={2}>
            {listedShopId ? shopName : t("record.ratingPrompt")}
          </AppText>
          {listedShopId !== null && (
            <AppText variant="small" color="foreground-muted">
              {t("record.ratingPrompt")}
            </AppText>
          )}
        </View>
        {linksToShop && listedShopId !== null && (
          <IconButton
            icon="storefront-outline"
            label={t("record.viewShop", { name: shopName })}
            onPress={() => dismissToShop(listedShopId)}
          />
        )}
      </View>
      <View
        role="radiogroup"
        aria-label={t("history.orders.rating")}
        className="mt-1 flex-row justify-center"
      >
        {RATINGS.map((starCount) => {
          const isFilled = rating !== null && starCount <= rating;
          return (
            <Pressable
              key={starCount}
              role="radio"
              aria-checked={starCount === rating}
              aria-label={t("record.stars", { count: starCount })}
              onPress={() => selectRating(starCount)}
              className="h-[50px] w-[50px] items-center justify-center active:opacity-60"
            >
              <Icon
                name={isFilled ? "star" : "star-outline"}
                size={38}
                color={isFilled ? "star" : "foreground-muted"}
              />
            </Pressable>
          );
        })}
      </View>
      {error && <FieldError error={error} className="text-center" />}
    </View>
  );
}

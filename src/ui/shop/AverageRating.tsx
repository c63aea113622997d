import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatRating } from "@/i18n/formatNumbers";

import AppText from "../AppText";
import Icon from "../Icon";

type Props = { rating: number };

export default function AverageRating({ rating }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <View
      accessible
      aria-label={t("shop.ownRating", { rating: formatRating(rating) })}
      className="flex-row items-center gap-0.5"
    >
      <Icon name="star" size={13} color="star" />
      <AppText variant="smallLabel">{formatRating(rating)}</AppText>
    </View>
  );
}

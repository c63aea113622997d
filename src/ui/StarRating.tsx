import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RATINGS } from "@/domain/diary/lunchRecord";

import Icon from "./Icon";

type Props = { rating: number; size?: number };

export default function StarRating({ rating, size = 14 }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t("record.stars", { count: rating })}
      className="flex-row"
      style={{ gap: size / 8 }}
    >
      {RATINGS.map((star) => (
        <Icon
          key={star}
          name="star"
          size={size}
          color={star <= rating ? "star" : "border-strong"}
        />
      ))}
    </View>
  );
}

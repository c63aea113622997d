import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { useOriginTitle } from "@/providers/useOriginTitle";
import Badge from "@/ui/Badge";
import Icon from "@/ui/Icon";
import ConditionBadge from "@/ui/shop/ConditionBadge";
import GenreBadge from "@/ui/shop/GenreBadge";

import { useSearchFilter } from "../hooks/useSearchFilter";

export default function ActiveFilters(): ReactNode {
  const { t } = useTranslation();
  const { genres, conditions } = useSearchFilter().filter;
  const originTitle = useOriginTitle();

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4 pb-2 pt-1"
      >
        {genres.length === 0 && <Badge label={t("search.allGenres")} />}
        {genres.map((genre) => (
          <GenreBadge key={genre} genre={genre} labelLength="short" />
        ))}
        {conditions.map((condition) => (
          <ConditionBadge key={condition} condition={condition} />
        ))}
        <Badge label={originTitle}>
          <Icon name="navigate" size={14} color="accent" />
        </Badge>
      </ScrollView>
    </View>
  );
}

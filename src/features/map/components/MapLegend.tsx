import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { GENRES } from "@/domain/shop/genre";
import AppText from "@/ui/AppText";
import Icon from "@/ui/Icon";
import GenreDot from "@/ui/shop/GenreDot";
import TextButton from "@/ui/TextButton";
import { FLOATING_SHADOW } from "@/ui/theme/shadows";

type Props = { originTitle: string };

export default function MapLegend({ originTitle }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <View
      className="rounded-2xl border border-border bg-surface px-3 pb-2.5"
      style={FLOATING_SHADOW}
    >
      <View className="-mb-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="max-w-full flex-row items-center gap-1.5 py-1.5">
          <Icon name="navigate" size={16} color="accent" />
          <AppText role="heading" variant="label" numberOfLines={1} className="shrink">
            {originTitle}
          </AppText>
        </View>
        <TextButton label={t("origin.change")} onPress={() => router.navigate("/change-place")} />
      </View>
      <View className="flex-row flex-wrap gap-x-2.5 gap-y-1">
        {GENRES.map((genre) => (
          <View key={genre} className="flex-row items-center gap-1">
            <GenreDot genre={genre} />
            <AppText variant="caption">{t(`genres.${genre}.short`)}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

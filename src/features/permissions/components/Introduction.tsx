import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import AppText from "@/ui/AppText";
import IconCircle from "@/ui/IconCircle";

import GenreCollage from "./GenreCollage";

const TOPICS = [
  { key: "location", icon: "location" },
  { key: "reminder", icon: "notifications" },
  { key: "privacy", icon: "lock-closed" },
] as const;

export default function Introduction(): ReactNode {
  const { t } = useTranslation();

  return (
    <ScrollView contentContainerClassName="grow justify-center gap-4 px-6 py-4">
      <GenreCollage />
      <View className="mt-2 gap-1">
        <AppText variant="section" color="accent">
          {t("appName")}
        </AppText>
        <AppText role="heading" variant="display">
          {t("gate.headline")}
        </AppText>
      </View>
      {TOPICS.map(({ key, icon }) => (
        <View key={key} accessible className="flex-row items-center gap-3.5">
          <IconCircle icon={icon} />
          <View className="flex-1">
            <AppText variant="rowTitle">{t(`gate.${key}Title`)}</AppText>
            <AppText color="foreground-muted">{t(`gate.${key}Reason`)}</AppText>
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

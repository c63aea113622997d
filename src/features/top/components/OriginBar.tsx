import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { useOriginTitle } from "@/providers/useOriginTitle";
import AppText from "@/ui/AppText";
import Icon from "@/ui/Icon";
import IconButton from "@/ui/IconButton";

export default function OriginBar(): ReactNode {
  const { t } = useTranslation();
  const originTitle = useOriginTitle();

  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <Pressable
        role="button"
        aria-label={`${originTitle}, ${t("origin.change")}`}
        onPress={() => router.navigate("/change-place")}
        className="flex-1 active:opacity-60"
      >
        <View className="flex-row items-center gap-1.5">
          <Icon name="navigate" size={18} color="accent" />
          <AppText variant="heading" numberOfLines={2} className="shrink">
            {originTitle}
          </AppText>
        </View>
        <View className="flex-row items-center gap-0.5">
          <AppText variant="smallLabel" color="accent" className="shrink">
            {t("origin.change")}
          </AppText>
          <Icon name="chevron-down" size={14} color="accent" />
        </View>
      </Pressable>
      <IconButton
        icon="search-outline"
        label={t("search.title")}
        onPress={() => router.navigate("/search")}
      />
      <IconButton
        icon="bookmark-outline"
        label={t("saved.title")}
        onPress={() => router.navigate("/want-to-try")}
      />
    </View>
  );
}

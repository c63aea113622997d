import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { useHasLargeText } from "@/hooks/useHasLargeText";
import { openShopRoute } from "@/lib/navigation";
import { useShopList } from "@/providers/useShopList";
import AppText from "@/ui/AppText";
import BottomBar from "@/ui/BottomBar";
import Button from "@/ui/Button";
import Icon from "@/ui/Icon";

const ICON_ACTION_CLASS_NAME =
  "min-h-11 min-w-14 items-center justify-center gap-0.5 active:opacity-60";

type Props = { shopId: string };

export default function ShopActionBar({ shopId }: Props): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const savedShops = useShopList("saved");
  const isSaved = savedShops.hasShop(shopId);
  const bookmarkColor = isSaved ? "accent" : "foreground";

  return (
    <BottomBar>
      <View className={`gap-2 ${hasLargeText ? "" : "flex-row items-center"}`}>
        <View className="flex-row justify-evenly gap-1.5">
          <Pressable
            role="switch"
            aria-checked={isSaved}
            aria-label={t("saved.title")}
            onPress={() => savedShops.toggleShop(shopId)}
            className={ICON_ACTION_CLASS_NAME}
          >
            <Icon
              name={isSaved ? "bookmark" : "bookmark-outline"}
              size={22}
              color={bookmarkColor}
            />
            <AppText variant="smallLabel" color={bookmarkColor}>
              {t("saved.title")}
            </AppText>
          </Pressable>
          <Pressable
            role="button"
            aria-label={t("route.title")}
            onPress={() => openShopRoute(shopId)}
            className={ICON_ACTION_CLASS_NAME}
          >
            <Icon name="walk-outline" size={22} />
            <AppText variant="smallLabel">{t("route.title")}</AppText>
          </Pressable>
        </View>
        <View className={hasLargeText ? "" : "flex-1"}>
          <Button
            icon="create-outline"
            label={t("record.newTitle")}
            onPress={() => router.navigate({ pathname: "/record/new", params: { shopId } })}
          />
        </View>
      </View>
    </BottomBar>
  );
}

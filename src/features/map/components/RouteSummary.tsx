import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import type { Walk } from "@/domain/geo/distance";
import { formatDistance } from "@/i18n/formatNumbers";
import { formatWalk, isWalkable } from "@/i18n/formatShop";
import AppText from "@/ui/AppText";
import Icon from "@/ui/Icon";

type Props = { walk: Walk; originTitle: string; shopName: string };

export default function RouteSummary({ walk, originTitle, shopName }: Props): ReactNode {
  const { t } = useTranslation();
  const endpoints = [
    { key: "from", icon: "radio-button-on", color: "foreground", name: originTitle },
    { key: "to", icon: "location", color: "accent", name: shopName },
  ] as const;

  return (
    <View className="max-h-[55%] border-t border-border">
      <ScrollView bounces={false} className="grow-0" contentContainerClassName="gap-2 p-4">
        <View className="flex-row flex-wrap items-baseline gap-x-2.5">
          <AppText variant="shopTitle">{formatWalk(t, walk)}</AppText>
          {isWalkable(walk) && (
            <AppText variant="rowTitle" color="foreground-muted">
              {formatDistance(walk.distanceM)}
            </AppText>
          )}
        </View>
        {endpoints.map(({ key, icon, color, name }) => (
          <View
            key={key}
            accessible
            aria-label={t(`route.${key}`, { name })}
            className="flex-row items-center gap-2.5"
          >
            <Icon name={icon} size={18} color={color} />
            <AppText variant="label" className="flex-1">
              {name}
            </AppText>
          </View>
        ))}
        <AppText variant="small" color="foreground-muted">
          {t("route.straightLine")}
        </AppText>
      </ScrollView>
    </View>
  );
}

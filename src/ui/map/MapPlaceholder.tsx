import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "../AppText";
import Icon from "../Icon";

type Props = { isOffline: boolean };

/** Takes the place of a map that is offline or has no key. */
export default function MapPlaceholder({ isOffline }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="flex-1 items-center justify-center gap-2 bg-surface-muted p-4">
      <Icon
        name={isOffline ? "cloud-offline-outline" : "map-outline"}
        size={28}
        color="foreground-muted"
      />
      <AppText variant="smallLabel" color="foreground-muted" className="text-center">
        {t(isOffline ? "map.offline" : "map.unavailableTitle")}
      </AppText>
    </View>
  );
}

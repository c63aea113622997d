import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { Place } from "@/domain/geo/place";
import AppText from "@/ui/AppText";
import IconCircle from "@/ui/IconCircle";

type Props = { place: Place; onPress: (place: Place) => void };

export default function PlaceRow({ place, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { kind, name, romaji, prefecture, prefectureRomaji, lines } = place;
  const details = t("places.details", { kind: t(`places.${kind}`), prefecture, prefectureRomaji });

  return (
    <Pressable
      role="button"
      aria-label={[name, romaji, details, ...lines].join(", ")}
      onPress={() => onPress(place)}
      className="flex-row items-center gap-3 px-4 py-2.5 active:bg-surface-muted"
    >
      <IconCircle icon={kind === "station" ? "train-outline" : "business-outline"} tone="muted" />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <AppText variant="rowTitle" className="shrink">
            {name}
          </AppText>
          <AppText className="shrink">{romaji}</AppText>
        </View>
        <AppText variant="small" color="foreground-muted" numberOfLines={2}>
          {lines.length > 0 ? `${details} · ${lines.join("、")}` : details}
        </AppText>
      </View>
    </Pressable>
  );
}

import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { measureWalk, type Walk } from "@/domain/geo/distance";
import type { LunchStatus } from "@/domain/hours/lunchStatus";
import type { Shop } from "@/domain/shop/shop";
import { formatDayLunch } from "@/i18n/formatHours";
import { formatDistance, formatYen } from "@/i18n/formatNumbers";
import { formatWalk, isWalkable } from "@/i18n/formatShop";
import { useOriginStore } from "@/providers/storeHooks";
import AppText from "@/ui/AppText";

type Props = { shop: Shop; status: LunchStatus };

type Figure = { value: string; caption: string };

function buildWalkFigure(t: TFunction, walk: Walk): Figure {
  const caption = isWalkable(walk) ? formatDistance(walk.distanceM) : t("detail.distance");
  return { value: formatWalk(t, walk), caption };
}

function buildBudgetFigure(t: TFunction, { avgBudget, dinnerBudget }: Shop): Figure {
  if (avgBudget !== null) return { value: formatYen(avgBudget), caption: t("detail.lunchBudget") };
  if (dinnerBudget !== null) {
    return { value: formatYen(dinnerBudget), caption: t("detail.dinnerBudget") };
  }
  return { value: t("common.notListed"), caption: t("detail.lunchBudget") };
}

function buildHoursFigure(t: TFunction, status: LunchStatus): Figure {
  const caption = t("detail.lunchToday");
  if ("range" in status) return { value: formatDayLunch(t, status.range), caption };
  return { value: t(status.kind === "unknown" ? "hours.unknown" : "hours.none"), caption };
}

export default function KeyFigures({ shop, status }: Props): ReactNode {
  const { t } = useTranslation();
  const origin = useOriginStore((state) => state.origin);
  const walkFigures = origin ? [buildWalkFigure(t, measureWalk(origin, shop))] : [];
  const figures = [...walkFigures, buildBudgetFigure(t, shop), buildHoursFigure(t, status)];

  return (
    <View className="flex-row flex-wrap gap-x-1.5 gap-y-3 rounded-2xl border border-border bg-surface px-1 py-3">
      {figures.map(({ value, caption }) => (
        <View key={caption} accessible className="grow items-center">
          <AppText variant="rowTitle">{value}</AppText>
          <AppText variant="small" color="foreground-muted">
            {caption}
          </AppText>
        </View>
      ))}
    </View>
  );
}

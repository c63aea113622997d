import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MAX_RANGE_M } from "@/domain/settings/settings";
import { openTab } from "@/lib/navigation";
import StateView from "@/ui/StateView";

type Props = { rangeM: number };

export default function EmptyRangeView({ rangeM }: Props): ReactNode {
  const { t } = useTranslation();
  const canWiden = rangeM < MAX_RANGE_M;
  const widenRange = { label: t("top.widenRange"), onPress: () => openTab("/settings") };
  const changePlace = {
    label: t("origin.change"),
    onPress: () => router.navigate("/change-place"),
  };

  return (
    <StateView
      illustration="plate"
      title={t("top.emptyTitle", { rangeM })}
      message={t(canWiden ? "top.emptyMessage" : "top.emptyMessageAtMaxRange")}
      primaryAction={canWiden ? widenRange : changePlace}
      secondaryAction={canWiden ? changePlace : undefined}
    />
  );
}

import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { buildWidenRangeAction } from "@/ui/shop/widenRangeAction";
import StateView from "@/ui/StateView";

type Props = { rangeM: number };

export default function EmptyRangeView({ rangeM }: Props): ReactNode {
  const { t } = useTranslation();
  const widenRange = buildWidenRangeAction(t, rangeM);
  const changePlace = {
    label: t("origin.change"),
    onPress: () => router.navigate("/change-place"),
  };

  return (
    <StateView
      illustration="plate"
      title={t("top.emptyTitle", { rangeM })}
      message={t(widenRange ? "top.emptyMessage" : "top.emptyMessageAtMaxRange")}
      primaryAction={widenRange ?? changePlace}
      secondaryAction={widenRange ? changePlace : undefined}
    />
  );
}

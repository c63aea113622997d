import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { summarizeMonth } from "@/domain/diary/diaryStatistics";
import { formatYen } from "@/i18n/formatNumbers";
import { useClockStore, useDiaryStore } from "@/providers/storeHooks";
import AppText from "@/ui/AppText";

export default function MonthSummaryCard(): ReactNode {
  const { t } = useTranslation();
  const records = useDiaryStore((state) => state.records);
  const today = useClockStore((state) => state.today);
  const { recordCount, totalPrice, averagePrice } = summarizeMonth(records, today);

  return (
    <View
      accessible
      className="flex-row flex-wrap items-center gap-x-3 rounded-2xl bg-accent-soft px-4 py-3"
    >
      <View>
        <AppText variant="smallLabel" color="on-accent-soft" className="uppercase">
          {t("history.thisMonth")}
        </AppText>
        <AppText variant="screenTitle" color="on-accent-soft">
          {formatYen(totalPrice)}
        </AppText>
      </View>
      <View className="grow items-end">
        <AppText variant="label">{t("history.lunchCount", { count: recordCount })}</AppText>
        {averagePrice !== null && (
          <AppText variant="small" color="foreground-muted">
            {t("history.average", { price: formatYen(averagePrice) })}
          </AppText>
        )}
      </View>
    </View>
  );
}

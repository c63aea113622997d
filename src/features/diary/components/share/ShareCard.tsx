import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { LunchRecord } from "@/domain/diary/lunchRecord";
import { formatCalendarDate } from "@/i18n/formatDates";
import { formatYen } from "@/i18n/formatNumbers";
import AppText from "@/ui/AppText";
import GenreTile from "@/ui/shop/GenreTile";
import StarRating from "@/ui/StarRating";
import { getGenreTint } from "@/ui/theme/genreStyles";

type Props = { record: LunchRecord; onLoadEnd: () => void };

/** The note is private, so the card never shows it. */
export default function ShareCard({ record, onLoadEnd }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <View
      className="m-4 items-center rounded-3xl px-6 pb-6 pt-8"
      style={getGenreTint(record.category)}
    >
      <GenreTile genre={record.category} size={190} isCircle onLoadEnd={onLoadEnd} />
      <AppText variant="shopTitle" className="mt-5 text-center">
        {record.menu}
      </AppText>
      <AppText className="mb-3 mt-1.5 text-center">{record.shopName}</AppText>
      <StarRating rating={record.rating} size={28} />
      <View className="mt-5 flex-row flex-wrap items-center justify-between gap-x-3 self-stretch rounded-2xl bg-surface px-4 py-3">
        <View className="shrink">
          {record.price !== null && <AppText variant="heading">{formatYen(record.price)}</AppText>}
          <AppText variant="small" color="foreground-muted">
            {formatCalendarDate(t, record.date, "dateWithWeekday")}
          </AppText>
        </View>
        <AppText variant="section" color="accent">
          {t("appName")}
        </AppText>
      </View>
    </View>
  );
}

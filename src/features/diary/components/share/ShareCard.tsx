import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import type { LunchRecord } from "@/domain/diary/lunchRecord";
import { formatCalendarDate } from "@/i18n/formatDates";
import { formatYen } from "@/i18n/formatNumbers";
import AppText from "@/ui/AppText";
import GenreTile from "@/ui/shop/GenreTile";
import StarRating from "@/ui/StarRating";
import { getGenreTint } from "@/ui/theme/genreStyles";

const IMAGE_HEIGHT_RATIO = 0.22;
const LONG_MENU_LENGTH = 24;

type Props = { record: LunchRecord; onLoadEnd: () => void };

/** The note is private, so the card never shows it. */
export default function ShareCard({ record, onLoadEnd }: Props): ReactNode {
  const { t } = useTranslation();
  const windowHeight = useWindowDimensions().height;

  return (
    <View
      className="m-4 items-center rounded-3xl px-6 pb-6 pt-8"
      style={getGenreTint(record.category)}
    >
      <GenreTile
        genre={record.category}
        size={Math.round(windowHeight * IMAGE_HEIGHT_RATIO)}
        isCircle
        onLoadEnd={onLoadEnd}
      />
      <AppText
        variant={record.menu.length > LONG_MENU_LENGTH ? "section" : "shopTitle"}
        className="mt-5 text-center"
      >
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

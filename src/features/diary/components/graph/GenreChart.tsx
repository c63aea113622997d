import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import type { CalendarDate } from "@/domain/diary/calendarDate";
import { countRecordsByGenre } from "@/domain/diary/diaryStatistics";
import type { LunchRecord } from "@/domain/diary/lunchRecord";
import { formatCalendarDate } from "@/i18n/formatDates";
import AppText from "@/ui/AppText";
import Illustration from "@/ui/Illustration";
import { getGenreTint } from "@/ui/theme/genreStyles";

import GenreBar from "./GenreBar";

type Props = { records: LunchRecord[]; firstDate: CalendarDate; lastDate: CalendarDate };

export default function GenreChart({ records, firstDate, lastDate }: Props): ReactNode {
  const { t } = useTranslation();
  const genreCounts = countRecordsByGenre(records);
  const mostEaten = genreCounts.reduce((highest, entry) =>
    entry.count > highest.count ? entry : highest,
  );

  return (
    <ScrollView contentContainerClassName="gap-3.5 px-4 pb-6 pt-1">
      <View
        accessible
        className="flex-row items-center gap-3 rounded-2xl px-5 py-4"
        style={getGenreTint(mostEaten.genre)}
      >
        <View className="flex-1">
          <AppText variant="smallLabel" className="uppercase">
            {t("graph.mostEaten")}
          </AppText>
          <AppText variant="screenTitle">{t(`genres.${mostEaten.genre}.short`)}</AppText>
          <AppText variant="small">
            {t("graph.share", { genreCount: mostEaten.count, count: records.length })}
          </AppText>
        </View>
        <Illustration name={mostEaten.genre} size={84} />
      </View>
      <View className="gap-3.5 rounded-2xl border border-border bg-surface p-4">
        <View>
          <AppText role="heading" variant="rowTitle">
            {t("graph.chartTitle")}
          </AppText>
          <AppText variant="small" color="foreground-muted">
            {t("graph.period", {
              first: formatCalendarDate(t, firstDate, "date"),
              last: formatCalendarDate(t, lastDate, "date"),
            })}
          </AppText>
        </View>
        {genreCounts.map(({ genre, count }) => (
          <GenreBar key={genre} genre={genre} count={count} maxCount={mostEaten.count} />
        ))}
      </View>
    </ScrollView>
  );
}

import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { formatCalendarDate } from "@/i18n/formatDates";
import { formatYen } from "@/i18n/formatNumbers";
import { openRecord } from "@/lib/navigation";
import { useTasteProfile } from "@/providers/useTasteProfile";
import AppText from "@/ui/AppText";
import RowGroup from "@/ui/rows/RowGroup";
import SectionHeading from "@/ui/SectionHeading";
import AverageRating from "@/ui/shop/AverageRating";
import StarRating from "@/ui/StarRating";
import TextButton from "@/ui/TextButton";

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_INCREMENT = 10;

type Props = { shopId: string };

export default function VisitsSection({ shopId }: Props): ReactNode {
  const { t } = useTranslation();
  const visits = useTasteProfile().getVisits(shopId);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  if (!visits) return null;
  const { records, averageRating } = visits;

  return (
    <View>
      <SectionHeading title={t("detail.yourLunches")}>
        <View className="flex-row items-center gap-2">
          <AverageRating rating={averageRating} />
          <AppText variant="small" color="foreground-muted">
            {t("detail.visitCount", { count: records.length })}
          </AppText>
        </View>
      </SectionHeading>
      <RowGroup>
        {records.slice(0, rowCount).map((record) => (
          <Pressable
            key={record.id}
            role="button"
            onPress={() => openRecord(record.id)}
            className="flex-row items-center gap-3 px-3.5 py-3 active:bg-surface-muted"
          >
            <View className="flex-1 gap-0.5">
              <AppText variant="label">{record.menu}</AppText>
              <View className="flex-row flex-wrap items-center gap-x-2">
                <StarRating rating={record.rating} />
                <AppText variant="small" color="foreground-muted">
                  {formatCalendarDate(t, record.date, "date")}
                </AppText>
              </View>
              {record.note !== "" && (
                <AppText variant="small" color="foreground-muted">
                  {record.note}
                </AppText>
              )}
            </View>
            {record.price !== null && (
              <AppText variant="rowTitle">{formatYen(record.price)}</AppText>
            )}
          </Pressable>
        ))}
        {records.length > rowCount && (
          <TextButton
            label={t("detail.showMoreVisits")}
            onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
          />
        )}
      </RowGroup>
    </View>
  );
}

import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { LunchRecord } from "@/domain/diary/lunchRecord";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { formatCalendarDate, formatLunchDate } from "@/i18n/formatDates";
import { formatYen } from "@/i18n/formatNumbers";
import { openRecord } from "@/lib/navigation";
import { useClockStore } from "@/providers/storeHooks";
import { useFailureToast } from "@/providers/useFailureToast";
import AppText from "@/ui/AppText";
import IconButton from "@/ui/IconButton";
import GenreTile from "@/ui/shop/GenreTile";
import StarRating from "@/ui/StarRating";
import SwipeToRemove from "@/ui/SwipeToRemove";

import { useRecordDeletion } from "../../hooks/useRecordDeletion";

type Props = { record: LunchRecord; hasMonthHeading: boolean };

export default function RecordRow({ record, hasMonthHeading }: Props): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const today = useClockStore((state) => state.today);
  const deleteWithUndo = useRecordDeletion();
  const reportFailure = useFailureToast("save");

  const { id, menu, shopName, rating, category } = record;
  const dateText = hasMonthHeading
    ? formatLunchDate(t, record.date, today)
    : formatCalendarDate(t, record.date, "date");
  const priceText = record.price === null ? null : formatYen(record.price);
  const labelParts = [menu, shopName, priceText, t("record.stars", { count: rating }), dateText];

  return (
    <SwipeToRemove
      itemId={id}
      label={t("common.delete")}
      onRemove={() => deleteWithUndo(record).catch(reportFailure)}
    >
      {(accessibilityActions) => (
        <View className="flex-row items-center pr-1">
          <Pressable
            role="button"
            aria-label={labelParts.filter(Boolean).join(", ")}
            onPress={() => openRecord(id)}
            className="flex-1 flex-row items-center gap-3 py-2.5 pl-4 active:opacity-60"
            {...accessibilityActions}
          >
            <GenreTile genre={category} size={56} />
            <View className="flex-1 gap-0.5">
              <View className={hasLargeText ? "" : "flex-row justify-between gap-2"}>
                <AppText variant="rowTitle" numberOfLines={2} className="shrink">
                  {menu}
                </AppText>
                {priceText !== null && <AppText variant="rowTitle">{priceText}</AppText>}
              </View>
              <AppText variant="small" color="foreground-muted" numberOfLines={1}>
                {shopName}
              </AppText>
              <View className="flex-row flex-wrap items-center gap-x-2">
                <StarRating rating={rating} />
                <AppText variant="small" color="foreground-muted">
                  {dateText}
                </AppText>
              </View>
            </View>
          </Pressable>
          <IconButton
            icon="share-outline"
            label={t("history.shareLabel", { menu })}
            hasBorder={false}
            onPress={() =>
              router.navigate({ pathname: "/record/[recordId]/share", params: { recordId: id } })
            }
          />
        </View>
      )}
    </SwipeToRemove>
  );
}

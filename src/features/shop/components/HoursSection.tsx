import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { isAllDayRange } from "@/domain/hours/lunchRange";
import { groupLunchDays, type LunchDayGroup } from "@/domain/hours/lunchSummary";
import type { Shop } from "@/domain/shop/shop";
import { formatDayList, formatDayLunch, insertHoursLineBreaks } from "@/i18n/formatHours";
import { formatMinuteOfDay } from "@/lib/time";
import AppText from "@/ui/AppText";
import RowGroup from "@/ui/rows/RowGroup";
import SectionHeading from "@/ui/SectionHeading";

import DetailField from "./DetailField";

type Props = { shop: Shop };

function LunchDayRow({ days, lunch }: LunchDayGroup): ReactNode {
  const { t } = useTranslation();
  const hasLunch = typeof lunch !== "string";
  const lastOrderMinute = hasLunch && !isAllDayRange(lunch) ? lunch.lastOrderMinute : null;

  return (
    <View accessible className="flex-row flex-wrap gap-x-3 py-0.5">
      <AppText className="shrink">{formatDayList(t, days)}</AppText>
      <View className="grow items-end">
        <AppText
          variant={hasLunch ? "label" : "body"}
          color={hasLunch ? "foreground" : "foreground-muted"}
        >
          {formatDayLunch(t, lunch)}
        </AppText>
        {lastOrderMinute !== null && (
          <AppText variant="small" color="foreground-muted">
            {t("hours.lastOrder", { time: formatMinuteOfDay(lastOrderMinute) })}
          </AppText>
        )}
      </View>
    </View>
  );
}

export default function HoursSection({ shop }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <View>
      <SectionHeading title={t("detail.hours")} />
      <RowGroup>
        <DetailField
          icon="restaurant-outline"
          label={t("detail.lunchHours")}
          text={shop.lunchHours}
        >
          {shop.weeklyHours &&
            groupLunchDays(shop.weeklyHours).map((group) => (
              <LunchDayRow key={group.days[0]} {...group} />
            ))}
        </DetailField>
        <DetailField
          icon="time-outline"
          label={t("detail.openHours")}
          text={insertHoursLineBreaks(shop.openHours)}
        />
        <DetailField
          icon="calendar-clear-outline"
          label={t("detail.closedDays")}
          text={shop.closedDays}
        />
      </RowGroup>
    </View>
  );
}

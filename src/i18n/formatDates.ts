import dayjs from "dayjs";
import "dayjs/locale/ja";
import type { TFunction } from "i18next";

import type { CalendarDate } from "@/domain/diary/calendarDate";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/lib/time";

type DateFormat = "date" | "dateWithWeekday" | "dayInYear" | "month" | "todayWithDay";

export function formatCalendarDate(t: TFunction, date: CalendarDate, format: DateFormat): string {
  return dayjs(date)
    .locale(t("formats.dayjsLocale"))
    .format(t(`formats.${format}`));
}

/** "Today", a day of this year, or a date with its year. */
export function formatLunchDate(t: TFunction, date: CalendarDate, today: CalendarDate): string {
  if (date === today) return t("formats.today");
  return formatCalendarDate(t, date, dayjs(date).isSame(today, "year") ? "dayInYear" : "date");
}

/** HH:MM in the device's time zone. */
export function formatClockTime(timestampMs: number): string {
  return dayjs(timestampMs).format("HH:mm");
}

export function formatAge(t: TFunction, ageMs: number): string {
  if (ageMs < HOUR_MS) return t("formats.minutesAgo", { value: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < 2 * DAY_MS) return t("formats.hoursAgo", { value: Math.floor(ageMs / HOUR_MS) });
  return t("formats.daysAgo", { value: Math.floor(ageMs / DAY_MS) });
}

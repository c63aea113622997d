import type { TFunction } from "i18next";

import type { ScheduleDay } from "@/domain/hours/dayList";
import {
  type DayLunch,
  DAYS_OF_WEEK,
  isAllDayRange,
  type LunchRange,
} from "@/domain/hours/lunchRange";
import type { LunchStatus } from "@/domain/hours/lunchStatus";
import { groupByKey } from "@/lib/arrays";
import { formatMinuteOfDay, MINUTES_PER_DAY } from "@/lib/time";

const MIN_SPAN_DAY_COUNT = 3;

function formatOpenStatus(t: TFunction, range: LunchRange): string {
  if (range.endMinute - range.startMinute >= MINUTES_PER_DAY) return t("status.openAllDay");
  if (range.lastOrderMinute === null || isAllDayRange(range)) {
    const key = range.endMinute > MINUTES_PER_DAY ? "status.openUntilNextDay" : "status.openUntil";
    return t(key, { time: formatMinuteOfDay(range.endMinute) });
  }
  return t("status.openLastOrder", { time: formatMinuteOfDay(range.lastOrderMinute) });
}

/** Null if the status is unknown. */
export function formatLunchStatus(t: TFunction, status: LunchStatus): string | null {
  switch (status.kind) {
    case "open":
      return formatOpenStatus(t, status.range);
    case "opensLater":
      return t("status.opensLater", { time: formatMinuteOfDay(status.range.startMinute) });
    case "ended":
    case "noLunchToday":
      return t(`status.${status.kind}`);
    case "unknown":
      return null;
  }
}

export function formatDayLunch(t: TFunction, lunch: DayLunch): string {
  if (typeof lunch === "string") return t(`hours.${lunch}`);
  const start = formatMinuteOfDay(lunch.startMinute);
  if (isAllDayRange(lunch)) return t("hours.from", { time: start });
  return t("formats.span", { first: start, last: formatMinuteOfDay(lunch.endMinute) });
}

/** Such as "Mon–Fri, Sun, Holidays". */
export function formatDayList(t: TFunction, days: ScheduleDay[]): string {
  const daysOfWeek = DAYS_OF_WEEK.filter((day) => days.includes(day));
  // Consecutive days have the same number of unlisted days before them.
  const runs = groupByKey(daysOfWeek, (day) => DAYS_OF_WEEK.indexOf(day) - daysOfWeek.indexOf(day));

  const labels = [...runs.values()].flatMap((run) => {
    const names = run.map((day) => t(`days.${day}`));
    if (names.length < MIN_SPAN_DAY_COUNT) return names;
    return t("formats.span", { first: names[0], last: names.at(-1) });
  });
  if (days.includes("holiday")) labels.push(t("days.holiday"));
  return labels.join(t("formats.listSeparator"));
}

/** Hot Pepper runs its blocks and ranges together, as in "11:30～15:0017:30～23:00土: 11:30～". */
export function insertHoursLineBreaks(openHours: string): string {
  return openHours.replace(/(:\d\d|）)(?=[月火水木金土日祝]|\d{1,2}:)/g, "$1\n");
}

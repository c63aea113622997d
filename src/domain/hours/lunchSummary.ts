import { groupByKey } from "@/lib/arrays";
import { formatMinuteOfDay } from "@/lib/time";

import type { ScheduleDay } from "./dayList";
import {
  type DayLunch,
  DAYS_OF_WEEK,
  getLunchEndMinute,
  isAllDayRange,
  type LunchRange,
  WEEKDAYS,
  type WeeklyHours,
} from "./lunchRange";

const LATE_LUNCH_MINUTE = 14 * 60;

export type LunchDayGroup = { days: ScheduleDay[]; lunch: DayLunch };

function isRange(lunch: DayLunch): lunch is LunchRange {
  return typeof lunch === "object";
}

/** Whether lunch ends strictly after 14:00 on some weekday. Null if the hours do not say. */
export function hasLunchAfter14(weeklyHours: WeeklyHours): boolean | null {
  const lunches = WEEKDAYS.map((day) => weeklyHours.regularDays[day]);
  const ranges = lunches.filter(isRange);
  if (ranges.some((range) => getLunchEndMinute(range) > LATE_LUNCH_MINUTE)) return true;
  return lunches.includes("unknown") ? null : false;
}

/** The week's first lunch range, such as "11:00–15:00", or "11:00–" if it runs into dinner. */
export function formatUsualLunchHours(weeklyHours: WeeklyHours): string | null {
  const range = DAYS_OF_WEEK.map((day) => weeklyHours.regularDays[day]).find(isRange);
  if (!range) return null;
  const end = isAllDayRange(range) ? "" : formatMinuteOfDay(range.endMinute);
  return `${formatMinuteOfDay(range.startMinute)}–${end}`;
}

/** Two all-day ranges with the same start read the same, so they share a key. */
function getLunchKey(lunch: DayLunch): string {
  return JSON.stringify(isRange(lunch) && isAllDayRange(lunch) ? lunch.startMinute : lunch);
}

/** Groups the days that share lunch hours. Holidays appear only if they have their own rule. */
export function groupLunchDays({ regularDays, holidays }: WeeklyHours): LunchDayGroup[] {
  const entries: { day: ScheduleDay; lunch: DayLunch }[] = DAYS_OF_WEEK.map((day) => ({
    day,
    lunch: regularDays[day],
  }));
  const changedDay = DAYS_OF_WEEK.find(
    (day) =>
      holidays[day] !== "unknown" && getLunchKey(holidays[day]) !== getLunchKey(regularDays[day]),
  );
  if (changedDay) entries.push({ day: "holiday", lunch: holidays[changedDay] });

  return [...groupByKey(entries, (entry) => getLunchKey(entry.lunch)).values()].map((group) => ({
    days: group.map((entry) => entry.day),
    lunch: group[0].lunch,
  }));
}

import { normalizeWidth } from "@/lib/text";

import { type ClosedDays, parseClosedDays } from "./closedDays";
import type { ScheduleDay } from "./dayList";
import { type HoursBlock, parseHoursBlocks } from "./hoursBlocks";
import type { DayLunch, DayOfWeek, LunchRange, WeeklyHours } from "./lunchRange";

const NOON_MINUTE = 12 * 60;
const LATEST_LUNCH_START_MINUTE = 13 * 60;

/** "closed" differs from "none", which includes a day that is open for dinner only. */
type DaySchedule = DayLunch | "closed";

function isLunchRange(range: LunchRange): boolean {
  return range.startMinute <= LATEST_LUNCH_START_MINUTE && range.endMinute > NOON_MINUTE;
}

function findDayBlocks(blocks: HoursBlock[], day: ScheduleDay): HoursBlock[] {
  const namingBlocks = blocks.filter((block) => block.days?.includes(day));
  if (namingBlocks.length > 0 || day === "holiday") return namingBlocks;
  return blocks.filter((block) => block.days === null);
}

function getDaySchedule(
  blocks: HoursBlock[],
  closedDays: ClosedDays,
  day: ScheduleDay,
): DaySchedule {
  const dayBlocks = findDayBlocks(blocks, day);
  if (dayBlocks.length === 0 || closedDays.closed.includes(day)) return "closed";
  if (closedDays.uncertain.includes(day)) return "unknown";
  if (dayBlocks.some((block) => block.isQualified)) return "unknown";
  return dayBlocks.map((block) => block.ranges.find(isLunchRange)).find(Boolean) ?? "none";
}

function toDayLunch(schedule: DaySchedule): DayLunch {
  return schedule === "closed" ? "none" : schedule;
}

function getHolidayLunch(
  holidaySchedule: DaySchedule,
  regularSchedule: DaySchedule,
  closedDays: ClosedDays,
): DayLunch {
  if (closedDays.closed.includes("holiday")) return "none";
  if (closedDays.uncertain.includes("holiday")) return "unknown";
  // Not listed as closed, so the text has no holiday block and the regular day applies.
  if (holidaySchedule === "closed") return toDayLunch(regularSchedule);
  return regularSchedule === "closed" ? "unknown" : holidaySchedule;
}

function mapDaysOfWeek<Value>(getValue: (day: DayOfWeek) => Value): Record<DayOfWeek, Value> {
  return {
    mon: getValue("mon"),
    tue: getValue("tue"),
    wed: getValue("wed"),
    thu: getValue("thu"),
    fri: getValue("fri"),
    sat: getValue("sat"),
    sun: getValue("sun"),
  };
}

/** Reads lunch hours from either provider's text. Null if `openHours` is not understood. */
export function parseWeeklyHours(openHours: string, closedDays: string): WeeklyHours | null {
  const blocks = parseHoursBlocks(normalizeWidth(openHours));
  if (!blocks || blocks.every((block) => block.isQualified)) return null;

  const parsedClosedDays = parseClosedDays(normalizeWidth(closedDays));
  const schedules = mapDaysOfWeek((day) => getDaySchedule(blocks, parsedClosedDays, day));
  const holidaySchedule = getDaySchedule(blocks, parsedClosedDays, "holiday");

  return {
    regularDays: mapDaysOfWeek((day) => toDayLunch(schedules[day])),
    holidays: mapDaysOfWeek((day) =>
      getHolidayLunch(holidaySchedule, schedules[day], parsedClosedDays),
    ),
  };
}

const ALL_DAY_THRESHOLD_MINUTE = 17 * 60;

export const WEEKDAYS = ["mon", "tue", "wed", "thu", "fri"] as const;
export const DAYS_OF_WEEK = [...WEEKDAYS, "sat", "sun"] as const;

export type DayOfWeek = (typeof DAYS_OF_WEEK)[number];

/** Minutes from midnight, Japan time. A value of 1440 or more is on the next day. */
export type LunchRange = { startMinute: number; endMinute: number; lastOrderMinute: number | null };

export type DayLunch = LunchRange | "none" | "unknown";

/** Plain JSON, because it is stored with the shop. */
export type WeeklyHours = {
  regularDays: Record<DayOfWeek, DayLunch>;
  /** What applies when a public holiday falls on that day of the week. */
  holidays: Record<DayOfWeek, DayLunch>;
};

export function getLunchEndMinute(range: LunchRange): number {
  return range.lastOrderMinute ?? range.endMinute;
}

/** True if the range runs past 17:00, and so does not say when the lunch menu ends. */
export function isAllDayRange(range: LunchRange): boolean {
  return range.endMinute > ALL_DAY_THRESHOLD_MINUTE;
}

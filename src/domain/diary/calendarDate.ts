import dayjs from "dayjs";

/** `YYYY-MM-DD` with no time zone. String order is date order. */
export type CalendarDate = string;

const CALENDAR_DATE_FORMAT = "YYYY-MM-DD";

/** The date of `time` in the device's time zone. */
export function toCalendarDate(time: Date): CalendarDate {
  return dayjs(time).format(CALENDAR_DATE_FORMAT);
}

/** Noon in the device's time zone, which no daylight saving change moves to another date. */
export function toLocalNoon(date: CalendarDate): Date {
  return dayjs(date).hour(12).toDate();
}

export function subtractDays(date: CalendarDate, dayCount: number): CalendarDate {
  return dayjs(date).subtract(dayCount, "day").format(CALENDAR_DATE_FORMAT);
}

export function countDaysBetween(earlierDate: CalendarDate, laterDate: CalendarDate): number {
  return dayjs(toLocalNoon(laterDate)).diff(toLocalNoon(earlierDate), "day");
}

/** `YYYY-MM`. */
export function getYearMonth(date: CalendarDate): string {
  return date.slice(0, 7);
}

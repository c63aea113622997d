import { DAYS_OF_WEEK, type DayOfWeek, WEEKDAYS } from "./lunchRange";

export type ScheduleDay = DayOfWeek | "holiday";

const DAY_CHARACTERS = "月火水木金土日";

const NAMED_DAYS = new Map<string, readonly ScheduleDay[]>([
  // The day before a holiday differs only in its evening hours.
  ["祝前日", []],
  ["祝祭日", ["holiday"]],
  ["祝日", ["holiday"]],
  ["祝", ["holiday"]],
  ["平日", WEEKDAYS],
  ["毎日", DAYS_OF_WEEK],
]);

const DAY = `[${DAY_CHARACTERS}](?:曜日?)?`;

/** Matches one day, span or named day in NFKC text. Names come first because they end in 日. */
export const DAY_ITEM = `(?:${[...NAMED_DAYS.keys()].join("|")}|${DAY}(?:~${DAY})?)`;

const DAY_ITEM_PATTERN = new RegExp(DAY_ITEM, "g");

/** `item` is one day, such as "月曜", or a span, such as "月~金". */
function expandDaySpan(item: string): DayOfWeek[] {
  const firstIndex = DAY_CHARACTERS.indexOf(item.charAt(0));
  const lastIndex = DAY_CHARACTERS.indexOf(item.charAt(item.indexOf("~") + 1));
  return firstIndex <= lastIndex
    ? DAYS_OF_WEEK.slice(firstIndex, lastIndex + 1)
    : [...DAYS_OF_WEEK.slice(firstIndex), ...DAYS_OF_WEEK.slice(0, lastIndex + 1)];
}

/** Parses a list such as "月~金、祝日". */
export function parseDayList(text: string): ScheduleDay[] {
  const days: ScheduleDay[] = [];
  for (const item of text.match(DAY_ITEM_PATTERN) ?? []) {
    days.push(...(NAMED_DAYS.get(item) ?? expandDaySpan(item)));
  }
  return days;
}

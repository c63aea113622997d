import { MINUTES_PER_DAY } from "@/lib/time";

import { DAY_ITEM, parseDayList, type ScheduleDay } from "./dayList";
import type { LunchRange } from "./lunchRange";

/** The opening ranges that follow one list of days. */
export type HoursBlock = {
  /** Null if the text names no day; the block then covers every day that has no other block. */
  days: ScheduleDay[] | null;
  ranges: LunchRange[];
  /** True if a remark may change when the ranges apply. */
  isQualified: boolean;
};

const TIME = "翌?[0-2]?\\d:[0-5]\\d";
const SEPARATOR = "[\\s、,・/:]";
const MEAL_LABEL = "ランチ|ディナー|モーニング|ティータイム|カフェ|バー";

/** The capture groups are, in order: start, end, all-day, day list, remark, unrecognized. */
const TOKENS = [
  `(${TIME}) ?[~-] ?(${TIME})`,
  "(24時間営業)",
  `((?:${DAY_ITEM}[、,・]?)+)`,
  "\\(((?:[^()]|\\([^()]*\\))*)\\)",
  MEAL_LABEL,
  "(.)",
];
const TOKEN_PATTERN = new RegExp(`(?:${TOKENS.join("|")})${SEPARATOR}*`, "g");
const LAST_ORDER_PATTERN = new RegExp(`^(?:料理|フード)?L\\.?O\\.? ?(${TIME})`);
const QUALIFIER_PATTERN = /[休除曜祝]|のみ|平日|土日|ランチ/;

/** A time earlier than `earliestMinute` is on the next day. */
function parseTime(text: string, earliestMinute = 0): number {
  const hasNextDayMark = text.startsWith("翌");
  const hour = Number(text.slice(hasNextDayMark ? 1 : 0, text.indexOf(":")));
  const minuteOfDay = hour * 60 + Number(text.slice(-2));
  return hasNextDayMark || minuteOfDay < earliestMinute
    ? minuteOfDay + MINUTES_PER_DAY
    : minuteOfDay;
}

function parseRange(start: string, end: string): LunchRange {
  const startMinute = parseTime(start);
  return { startMinute, endMinute: parseTime(end, startMinute + 1), lastOrderMinute: null };
}

function applyRemark(block: HoursBlock, remark: string): void {
  const range = block.ranges.at(-1);
  const lastOrder = LAST_ORDER_PATTERN.exec(remark)?.[1];
  if (range && lastOrder) range.lastOrderMinute = parseTime(lastOrder, range.startMinute);
  if (!range || QUALIFIER_PATTERN.test(remark)) block.isQualified = true;
}

function createBlock(): HoursBlock {
  return { days: null, ranges: [], isQualified: false };
}

/** Takes NFKC text in either provider's format. Null if any part of it is not understood. */
export function parseHoursBlocks(text: string): HoursBlock[] | null {
  let block = createBlock();
  const blocks = [block];

  for (const token of text.trim().matchAll(TOKEN_PATTERN)) {
    const [, start, end, allDay, dayList, remark, unrecognized] = token;
    if (unrecognized) return null;
    if (dayList && (block.ranges.length > 0 || block.isQualified)) {
      block = createBlock();
      blocks.push(block);
    }
    if (dayList) block.days = [...(block.days ?? []), ...parseDayList(dayList)];
    if (start && end) block.ranges.push(parseRange(start, end));
    if (allDay) block.ranges.push(parseRange("0:00", "24:00"));
    if (remark) applyRemark(block, remark);
  }

  return block.ranges.length > 0 ? blocks : null;
}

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

const TIME = "翌?\\d{1,2}:[0-5]\\d";
const MEAL_LABEL = "ランチ|ディナー|モーニング|ティータイム|カフェ|バー";

const TOKEN_PATTERN = new RegExp(
  [
    `(?<start>${TIME}) ?[~-] ?(?<end>${TIME})`,
    "(?<allDay>24時間営業)",
    `(?<dayItem>${DAY_ITEM})`,
    "\\((?<remark>(?:[^()]|\\([^()]*\\))*)\\)",
    `${MEAL_LABEL}|[\\s、,・/:]+`,
    "(?<unrecognized>.)",
  ].join("|"),
  "g",
);
const LAST_ORDER_PATTERN = new RegExp(`^(?:料理|フード)?L\\.?O\\.? ?(${TIME})`);
const QUALIFIER_PATTERN = /[休除曜祝]|のみ|平日|土日|ランチ/;

/** A time earlier than `earliestMinute` is on the next day. */
function parseTime(text: string, earliestMinute = 0): number {
  const [hour = 0, minute = 0] = text.replace("翌", "").split(":").map(Number);
  const minuteOfDay = hour * 60 + minute;
  const isNextDay = text.startsWith("翌") || minuteOfDay < earliestMinute;
  return isNextDay ? minuteOfDay + MINUTES_PER_DAY : minuteOfDay;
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

  for (const token of text.matchAll(TOKEN_PATTERN)) {
    const { start, end, allDay, dayItem, remark, unrecognized } = token.groups ?? {};
    if (unrecognized) return null;
    if (dayItem && (block.ranges.length > 0 || block.isQualified)) {
      block = createBlock();
      blocks.push(block);
    }
    if (dayItem) block.days = [...(block.days ?? []), ...parseDayList(dayItem)];
    if (start && end) block.ranges.push(parseRange(start, end));
    if (allDay) block.ranges.push(parseRange("0:00", "24:00"));
    if (remark) applyRemark(block, remark);
  }

  return block.ranges.length > 0 ? blocks : null;
}

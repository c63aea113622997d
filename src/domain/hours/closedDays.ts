import { DAY_ITEM, parseDayList, type ScheduleDay } from "./dayList";

export type ClosedDays = {
  /** Listed plainly, as in "日、祝日" or "毎週水曜日". */
  closed: ScheduleDay[];
  /** Named in a sentence that withdraws lunch, as in "日曜のランチはお休みです". */
  uncertain: ScheduleDay[];
};

// "第2・第4月曜" and "月(第2・第4)" close only some Mondays.
const ORDINAL_DAY_PATTERN =
  /第[第\d一二三四五・、,. ]+[月火水木金土日](?:曜日?)?|.(?:曜日?)?\(第[^)]*\)/g;
const HOLIDAY_REMARK_PATTERN = /\([^()]*祝[^()]*\)/g;
const PLAIN_LIST_PART_PATTERN = new RegExp(
  `毎週|年末年始|お盆|(?:^|[、,・ ])不定休(?:日あり)?|定休日?|休み|${DAY_ITEM}|[、,・/\\s]`,
  "g",
);
const LUNCH_WITHDRAWAL_PATTERN = /ランチ.*(?:休み|休業|ございません)/;
const DAY_MENTION_PATTERN = /[月火水木金土日]曜|土日|平日|祝/g;

/** Takes NFKC text. A clause counts as a plain list only if it contains nothing else. */
export function parseClosedDays(text: string): ClosedDays {
  const clauses = text
    .replace(ORDINAL_DAY_PATTERN, "")
    .replace(HOLIDAY_REMARK_PATTERN, "")
    .split(/[。※\n]/);

  return {
    closed: clauses
      .filter((clause) => clause.replace(PLAIN_LIST_PART_PATTERN, "") === "")
      .flatMap((clause) => parseDayList(clause.replaceAll("定休日", ""))),
    uncertain: clauses
      .filter((clause) => LUNCH_WITHDRAWAL_PATTERN.test(clause))
      .flatMap((clause) => clause.match(DAY_MENTION_PATTERN) ?? [])
      .flatMap(parseDayList),
  };
}

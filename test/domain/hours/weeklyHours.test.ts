import fc from "fast-check";

import { parseWeeklyHours } from "@/domain/hours/weeklyHours";

import { buildTextArbitrary, PROPERTY_OPTIONS } from "../../support/arbitraries";

const ELEVEN_TO_FIFTEEN = { startMinute: 660, endMinute: 900, lastOrderMinute: null };

describe("a Monday's lunch range", () => {
  test.each([
    [
      "ranges with no separator",
      "月～金: 11:00～15:0017:30～23:00土: 17:00～22:00",
      660,
      900,
      null,
    ],
    [
      "the food last order",
      "月: 11:30～15:00 （料理L.O. 14:00 ドリンクL.O. 14:30）",
      690,
      900,
      840,
    ],
    ["a drinks-only last order", "月: 11:00～15:00 （ドリンクL.O. 14:30）", 660, 900, null],
    ["a breakfast range first", "月: 7:00～10:0011:30～14:00", 690, 840, null],
    ["an end on the next day", "月～日: 11:00～翌2:00", 660, 1560, null],
    ["an end earlier than the start", "月～日 11:00～2:00(L.O.1:30)", 660, 1560, 1530],
    [
      "meal labels on separate lines",
      "月～金 ディナー：17:00～22:00\n月・火 ランチ：11:00～14:00",
      660,
      840,
      null,
    ],
    ["no day list", " 11:00～16:00、18:00～21:00", 660, 960, null],
    ["24-hour opening", " 24時間営業", 0, 1440, null],
    ["full-width digits and a wave dash", "月〜金　１１：００〜１５：００", 660, 900, null],
    ["a day span that wraps", "土～火 11:00～15:00", 660, 900, null],
    ["a start at exactly 13:00", "月: 13:00～15:00", 780, 900, null],
    ["an unrelated remark", "11:00～15:00(整理券制)", 660, 900, null],
  ])("is read from text with %s", (_form, openHours, startMinute, endMinute, lastOrderMinute) => {
    expect(parseWeeklyHours(openHours, "")?.regularDays.mon).toEqual({
      startMinute,
      endMinute,
      lastOrderMinute,
    });
  });

  test.each(["月: 13:01～22:00", "月: 7:00～12:00", "火～日: 11:00～15:00"])(
    "is absent from %s",
    (openHours) => {
      expect(parseWeeklyHours(openHours, "")?.regularDays.mon).toBe("none");
    },
  );
});

test("does not read 祝日 or 祝前日 as Sunday", () => {
  expect(parseWeeklyHours("月～金、祝日、祝前日: 11:00～15:00", "")?.regularDays.sun).toBe("none");
});

test.each([
  "",
  " ",
  "11時頃～売り切れ次第終了",
  "月 (11:00～スープがなくなり次第閉店)",
  "11:00～15:00(平日のみ)",
])("returns null for %j", (openHours) => {
  expect(parseWeeklyHours(openHours, "")).toBeNull();
});

test("marks a day unknown if a remark qualifies its block", () => {
  const weeklyHours = parseWeeklyHours("月～土 11:00～15:00\n日 11:00～15:00(第2日曜を除く)", "");

  expect(weeklyHours?.regularDays).toMatchObject({ sat: ELEVEN_TO_FIFTEEN, sun: "unknown" });
});

describe("closed days", () => {
  test.each([
    "月",
    "毎週月曜日",
    "日、月、祝日",
    "月曜定休",
    "月曜日（祝日の場合は翌日）",
    "月、火（第２・第４）",
  ])("%s closes every Monday", (closedDays) => {
    expect(parseWeeklyHours("11:00～15:00", closedDays)?.regularDays.mon).toBe("none");
  });

  test.each([
    "不定休",
    "第2月曜",
    "月（第１・第３）",
    "1月1日",
    "月曜不定休",
    "月曜も営業しております",
    "年中無休",
  ])("%s leaves Monday open", (closedDays) => {
    expect(parseWeeklyHours("11:00～15:00", closedDays)?.regularDays.mon).toEqual(
      ELEVEN_TO_FIFTEEN,
    );
  });

  test("不定休日あり leaves Sunday open", () => {
    expect(parseWeeklyHours("11:00～15:00", "不定休日あり")?.regularDays.sun).toEqual(
      ELEVEN_TO_FIFTEEN,
    );
  });

  test("a sentence that withdraws lunch makes its day unknown", () => {
    expect(parseWeeklyHours("11:00～15:00", "日曜のランチはお休みです。")?.regularDays.sun).toBe(
      "unknown",
    );
  });
});

describe("a holiday on a Monday", () => {
  test.each([
    [
      "uses the 祝日 block",
      "月～金: 17:00～22:00土、日、祝日: 11:00～15:00",
      "",
      ELEVEN_TO_FIFTEEN,
    ],
    [
      "uses Monday's block if there is no 祝日 block",
      "月～金: 11:00～15:00",
      "",
      ELEVEN_TO_FIFTEEN,
    ],
    ["ignores a 祝前日 block", "月: 11:00～15:00祝前日: 17:00～23:00", "", ELEVEN_TO_FIFTEEN],
    ["has no lunch if closedDays lists 祝日", "月～金: 11:00～15:00", "日、祝日", "none"],
    [
      "is unknown if Monday is closed but a 祝日 block exists",
      "火～日、祝日: 11:00～15:00",
      "月",
      "unknown",
    ],
  ])("%s", (_rule, openHours, closedDays, expectedLunch) => {
    expect(parseWeeklyHours(openHours, closedDays)?.holidays.mon).toEqual(expectedLunch);
  });
});

test("never throws on arbitrary text", () => {
  const text = buildTextArbitrary([
    "月",
    "日",
    "祝日",
    "～",
    "、",
    ": ",
    "11:00",
    "翌2:00",
    "99:59",
    "（",
    "）",
    "L.O.",
    "第2",
    "\n",
  ]);

  fc.assert(
    fc.property(text, text, (openHours, closedDays) => {
      expect(() => parseWeeklyHours(openHours, closedDays)).not.toThrow();
    }),
    PROPERTY_OPTIONS,
  );
});

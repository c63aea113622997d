import { createI18n, selectLanguage } from "@/i18n/createI18n";
import { formatLunchDate } from "@/i18n/formatDates";
import {
  formatDayList,
  formatDayLunch,
  formatLunchStatus,
  insertHoursLineBreaks,
} from "@/i18n/formatHours";
import { formatDistance, formatYen } from "@/i18n/formatNumbers";

const { t } = createI18n("en");

test.each([
  [["ja", "en"], "ja"],
  [["ko", "ja"], "ja"],
  [["fr"], "en"],
])("the preferred languages %j select %s", (languageCodes, expectedLanguage) => {
  expect(selectLanguage(languageCodes)).toBe(expectedLanguage);
});

test.each([
  ["en", "1 lunch"],
  ["ja", "1食"],
])("%s plurals work without Intl.PluralRules, as on Hermes", (language, expectedText) => {
  const replacedIntl = jest.replaceProperty(
    globalThis,
    "Intl",
    Object.create(Intl, { PluralRules: { value: undefined } }),
  );

  const text = createI18n(language).t("history.lunchCount", { count: 1 });

  replacedIntl.restore();
  expect(text).toBe(expectedText);
});

test.each(["<b>&amp;</b>", "{{shopName}}", "$t(appName)", "$& $1"])(
  "the user's text %j is inserted as it is",
  (menu) => {
    expect(t("share.text", { menu, shopName: "Aoba" })).toBe(`${menu} at Aoba`);
  },
);

test.each([
  [0, "¥0"],
  [900, "¥900"],
  [1_234_500, "¥1,234,500"],
])("formats %i yen as %s", (amount, expectedText) => {
  expect(formatYen(amount)).toBe(expectedText);
});

test.each([
  [2, "10 m"],
  [414, "410 m"],
  [996, "1.0 km"],
  [403_000, "403 km"],
])("formats %i m as %s", (distanceM, expectedText) => {
  expect(formatDistance(distanceM)).toBe(expectedText);
});

test.each([
  ["2027-01-12", "今日"],
  ["2027-01-08", "1月8日(金)"],
  ["2026-01-12", "2026年1月12日"],
])("formats %s in Japanese as %s", (date, expectedText) => {
  expect(formatLunchDate(createI18n("ja").t, date, "2027-01-12")).toBe(expectedText);
});

test.each([
  [{ startMinute: 660, endMinute: 900, lastOrderMinute: 870 }, "Open · last order 14:30"],
  [{ startMinute: 660, endMinute: 900, lastOrderMinute: null }, "Open until 15:00"],
  [{ startMinute: 660, endMinute: 1320, lastOrderMinute: 1290 }, "Open until 22:00"],
  [{ startMinute: 660, endMinute: 1560, lastOrderMinute: null }, "Open until 2:00 am"],
  [{ startMinute: 0, endMinute: 1440, lastOrderMinute: null }, "Open 24 hours"],
])("describes the open range %j as %s", (range, expectedText) => {
  expect(formatLunchStatus(t, { kind: "open", range })).toBe(expectedText);
});

test("gives only the start of a range that runs into dinner", () => {
  expect(formatDayLunch(t, { startMinute: 660, endMinute: 1320, lastOrderMinute: null })).toBe(
    "From 11:00",
  );
});

test("joins three or more consecutive days into a span", () => {
  expect(formatDayList(t, ["mon", "tue", "thu", "fri", "sat", "holiday"])).toBe(
    "Mon, Tue, Thu–Sat, Holidays",
  );
});

test("separates the ranges and blocks that Hot Pepper runs together", () => {
  expect(
    insertHoursLineBreaks("月: 11:30～15:0017:30～23:00 （料理L.O. 22:00）土: 11:30～15:00"),
  ).toBe("月: 11:30～15:00\n17:30～23:00 （料理L.O. 22:00）\n土: 11:30～15:00");
});

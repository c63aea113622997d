import {
  formatUsualLunchHours,
  groupLunchDays,
  hasLunchAfter14,
} from "@/domain/hours/lunchSummary";
import { parseWeeklyHours } from "@/domain/hours/weeklyHours";

const parseHours = (openHours: string, closedDays = "") => parseWeeklyHours(openHours, closedDays)!;

test.each([
  ["月～金: 11:00～14:01", true],
  ["月～金: 11:00～14:00", false],
  ["月～金: 11:00～15:00 （料理L.O. 14:00）", false],
  ["月～金: 11:00～14:00土、日: 11:00～16:00", false],
])("lunchAfter14 of %s is %s", (openHours, expectedFlag) => {
  expect(hasLunchAfter14(parseHours(openHours))).toBe(expectedFlag);
});

test.each([
  ["月: 11:00～17:00", "11:00–17:00"],
  ["月: 11:00～17:01", "11:00–"],
])("lunchHours of %s is %s", (openHours, expectedText) => {
  expect(formatUsualLunchHours(parseHours(openHours))).toBe(expectedText);
});

test("groups the days that share lunch hours", () => {
  const groups = groupLunchDays(
    parseHours("月、水～金: 11:00～14:00土、日、祝日: 12:00～15:00", "火"),
  );

  expect(groups.map((group) => group.days)).toEqual([
    ["mon", "wed", "thu", "fri"],
    ["tue"],
    ["sat", "sun", "holiday"],
  ]);
});

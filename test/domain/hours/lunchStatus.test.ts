import { getLunchStatus } from "@/domain/hours/lunchStatus";
import { parseWeeklyHours } from "@/domain/hours/weeklyHours";

const WEEKDAY_HOURS = parseWeeklyHours("月～金: 11:30～15:00 （料理L.O. 14:30）", "土、日、祝日");

test.each([
  ["before opening", "2027-01-12T11:29:00+09:00", "opensLater"],
  ["at opening", "2027-01-12T11:30:00+09:00", "open"],
  ["a minute before the last order", "2027-01-12T14:29:00+09:00", "open"],
  ["at the last order", "2027-01-12T14:30:00+09:00", "ended"],
  ["on a Sunday", "2027-01-10T12:00:00+09:00", "noLunchToday"],
  ["on Coming of Age Day", "2027-01-11T12:00:00+09:00", "noLunchToday"],
  [
    "on a Sunday evening in Los Angeles, which is Monday noon in Japan",
    "2027-01-17T19:00:00-08:00",
    "open",
  ],
])("%s (%s) the status is %s", (_moment, time, expectedKind) => {
  expect(getLunchStatus(WEEKDAY_HOURS, new Date(time)).kind).toBe(expectedKind);
});

test("is unknown for unparsed hours", () => {
  expect(getLunchStatus(null, new Date("2027-01-12T12:00:00+09:00"))).toEqual({ kind: "unknown" });
});

import { isHolidayAt } from "japanese-holidays";

import { HOUR_MS } from "@/lib/time";

import {
  type DayLunch,
  DAYS_OF_WEEK,
  getLunchEndMinute,
  type LunchRange,
  type WeeklyHours,
} from "./lunchRange";

const JAPAN_UTC_OFFSET_MS = 9 * HOUR_MS;

export type LunchStatus =
  | { kind: "open" | "opensLater" | "ended"; range: LunchRange }
  | { kind: "noLunchToday" | "unknown" };

/** Evaluated in Japan time, whatever the device's time zone. */
export function getLunchStatus(weeklyHours: WeeklyHours | null, currentTime: Date): LunchStatus {
  // The UTC fields of this shifted date are the wall clock in Japan.
  const japanTime = new Date(currentTime.getTime() + JAPAN_UTC_OFFSET_MS);
  const dayOfWeek = DAYS_OF_WEEK[japanTime.getUTCDay() - 1] ?? "sun";
  const days = isHolidayAt(currentTime) ? weeklyHours?.holidays : weeklyHours?.regularDays;
  const lunch: DayLunch = days?.[dayOfWeek] ?? "unknown";

  if (lunch === "unknown") return { kind: "unknown" };
  if (lunch === "none") return { kind: "noLunchToday" };

  const currentMinute = japanTime.getUTCHours() * 60 + japanTime.getUTCMinutes();
  if (currentMinute < lunch.startMinute) return { kind: "opensLater", range: lunch };
  return { kind: currentMinute < getLunchEndMinute(lunch) ? "open" : "ended", range: lunch };
}

/** Unknown hours count as having lunch left. */
export function hasLunchLeft(status: LunchStatus): boolean {
  return status.kind !== "ended" && status.kind !== "noLunchToday";
}

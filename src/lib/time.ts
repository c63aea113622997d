export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

/** False for a timestamp in the future, so a clock that moved backwards makes data stale. */
export function isYoungerThan(timestampMs: number, maxAgeMs: number, currentTime: Date): boolean {
  const ageMs = currentTime.getTime() - timestampMs;
  return ageMs >= 0 && ageMs < maxAgeMs;
}

/** Formats minutes from midnight as H:MM. Midnight at the end of a day is "24:00". */
export function formatMinuteOfDay(minute: number): string {
  const minuteOfDay = minute > MINUTES_PER_DAY ? minute - MINUTES_PER_DAY : minute;
  return `${Math.floor(minuteOfDay / 60)}:${String(minuteOfDay % 60).padStart(2, "0")}`;
}

import { z } from "zod";

import { formatUsualLunchHours, hasLunchAfter14 } from "@/domain/hours/lunchSummary";
import { parseWeeklyHours } from "@/domain/hours/weeklyHours";
import type { Shop } from "@/domain/shop/shop";

export const requiredTextSchema = z.string().trim().min(1);

export const optionalTextSchema = z.string().trim().catch("");

/** A missing or malformed optional field does not invalidate its record. */
export function toOptionalSchema<Value>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> {
  return schema.optional().catch(undefined);
}

/** Both providers send some numbers as strings. "" is missing, not zero. */
export const numberSchema = z.preprocess(
  (value) => (typeof value === "string" && value.trim() !== "" ? Number(value) : value),
  z.number(),
);

export const latitudeSchema = numberSchema.pipe(z.number().min(-90).max(90));
export const longitudeSchema = numberSchema.pipe(z.number().min(-180).max(180));

type HoursFields = Pick<
  Shop,
  "openHours" | "closedDays" | "weeklyHours" | "lunchHours" | "lunchAfter14"
>;

export function buildHoursFields(openHours: string, closedDays: string): HoursFields {
  const weeklyHours = parseWeeklyHours(openHours, closedDays);
  return {
    openHours,
    closedDays,
    weeklyHours,
    lunchHours: weeklyHours && formatUsualLunchHours(weeklyHours),
    lunchAfter14: weeklyHours && hasLunchAfter14(weeklyHours),
  };
}

import { z } from "zod";

import type { Shop } from "@/domain/shop/shop";
import { buildShopId } from "@/domain/shop/shopId";

import { mapGurunaviGenre } from "./gurunaviGenres";
import type { ParsedRecord } from "../providerSource";
import {
  buildHoursFields,
  latitudeSchema,
  longitudeSchema,
  numberSchema,
  optionalTextSchema,
  requiredTextSchema,
  toOptionalSchema,
} from "../recordFields";

const POSTAL_CODE_PATTERN = /^〒[\d-]*\s*/;

const accessSchema = z.object({
  line: optionalTextSchema,
  station: optionalTextSchema,
  station_exit: optionalTextSchema,
  walk: optionalTextSchema,
  note: optionalTextSchema,
});

const recordSchema = z.object({
  id: requiredTextSchema,
  name: requiredTextSchema,
  latitude: latitudeSchema,
  longitude: longitudeSchema,
  category: optionalTextSchema,
  url: optionalTextSchema,
  address: optionalTextSchema,
  opentime: optionalTextSchema,
  holiday: optionalTextSchema,
  credit_card: optionalTextSchema,
  e_money: optionalTextSchema,
  budget: toOptionalSchema(numberSchema),
  lunch: toOptionalSchema(numberSchema),
  access: toOptionalSchema(accessSchema),
  code: toOptionalSchema(
    z.object({ category_code_l: z.array(z.string()), category_code_s: z.array(z.string()) }),
  ),
  coupon_url: toOptionalSchema(z.object({ pc: optionalTextSchema, mobile: optionalTextSchema })),
  image_url: toOptionalSchema(z.object({ shop_image1: optionalTextSchema })),
});

/** `walk` is a number of minutes with an optional means of travel: "4", "徒歩1" or "車10". */
function formatAccess({
  line,
  station,
  station_exit,
  walk,
  note,
}: z.infer<typeof accessSchema>): string {
  const travelTime = walk.replace(/^\d/, "徒歩$&").replace(/\d$/, "$&分");
  return [line, station, station_exit, travelTime, note].filter(Boolean).join(" ");
}

export function parseGurunaviRecord(input: unknown, fetchedAt: string): ParsedRecord | null {
  const record = recordSchema.safeParse(input).data;
  if (!record) return null;

  const shop: Shop = {
    id: buildShopId("B", record.id),
    source: "B",
    name: record.name,
    genre: mapGurunaviGenre(record.code?.category_code_l ?? [], record.code?.category_code_s ?? []),
    sourceGenreName: record.category || null,
    lat: record.latitude,
    lng: record.longitude,
    address: record.address.replace(POSTAL_CODE_PATTERN, ""),
    access: record.access ? formatAccess(record.access) : "",
    ...buildHoursFields(record.opentime, record.holiday),
    avgBudget: record.lunch || null,
    dinnerBudget: record.budget || null,
    // The "mobile" URL is the feature-phone site; the "pc" one adapts to smartphones.
    couponUrl: record.coupon_url?.pc || record.coupon_url?.mobile || null,
    pageUrl: record.url || null,
    photoUrl: record.image_url?.shop_image1 || null,
    hasNonSmoking: null,
    acceptsEmoney: record.e_money ? true : null,
    acceptsCard: record.credit_card ? true : null,
    hasWifi: null,
    hasEnglishMenu: null,
    fetchedAt,
  };
  // The response has no lunch flag (`lunch` is a price), so the request's filter is the only check.
  return { shop, servesLunch: true };
}

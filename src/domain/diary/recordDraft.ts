import { countCodePoints } from "@/lib/text";

import type { CalendarDate } from "./calendarDate";
import {
  type LunchRecord,
  MAX_MENU_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_SHOP_NAME_LENGTH,
  type RecordFields,
} from "./lunchRecord";
import { parsePriceInput } from "./priceInput";
import type { Genre } from "../shop/genre";
import type { Shop } from "../shop/shop";
import { buildManualShopId, isListedShopId } from "../shop/shopId";

/** The record form's input, as typed. */
export type RecordDraft = {
  /** Null if the user types the shop's name. */
  listedShopId: string | null;
  shopName: string;
  date: CalendarDate;
  menu: string;
  priceText: string;
  rating: number | null;
  category: Genre;
  note: string;
};

export type DraftError =
  | { kind: "missingShop" | "missingMenu" | "missingRating" | "invalidPrice" }
  | { kind: "tooLong"; length: number; maxLength: number };

export type DraftErrors = Partial<Record<keyof RecordDraft, DraftError>>;

export type DraftValidation =
  { isValid: true; fields: RecordFields } | { isValid: false; errors: DraftErrors };

export function buildNewDraft(today: CalendarDate, shop?: Shop): RecordDraft {
  return {
    listedShopId: shop?.id ?? null,
    shopName: shop?.name ?? "",
    date: today,
    menu: "",
    priceText: "",
    rating: null,
    category: shop?.genre ?? "japanese",
    note: "",
  };
}

export function buildDraftFromRecord(record: LunchRecord): RecordDraft {
  return {
    listedShopId: isListedShopId(record.shopId) ? record.shopId : null,
    shopName: record.shopName,
    date: record.date,
    menu: record.menu,
    priceText: String(record.price ?? ""),
    rating: record.rating,
    category: record.category,
    note: record.note,
  };
}

export function getDraftShopId(draft: RecordDraft): string {
  return draft.listedShopId ?? buildManualShopId(draft.shopName);
}

function validateLength(text: string, maxLength: number): DraftError | undefined {
  const length = countCodePoints(text);
  return length > maxLength ? { kind: "tooLong", length, maxLength } : undefined;
}

function validateShopName(shopName: string): DraftError | undefined {
  return shopName === "" ? { kind: "missingShop" } : validateLength(shopName, MAX_SHOP_NAME_LENGTH);
}

/**
 * The date is not compared with today: the picker offers no future date, and a stored date can be
 * tomorrow after the phone moves west.
 */
export function validateDraft(draft: RecordDraft): DraftValidation {
  const { listedShopId, date, rating, category } = draft;
  const shopName = draft.shopName.trim();
  const menu = draft.menu.trim();
  const note = draft.note.trim();
  const priceInput = parsePriceInput(draft.priceText);

  const errors: DraftErrors = {
    shopName: listedShopId ? undefined : validateShopName(shopName),
    rating: rating === null ? { kind: "missingRating" } : undefined,
    menu: menu === "" ? { kind: "missingMenu" } : validateLength(menu, MAX_MENU_LENGTH),
    priceText: priceInput.isValid ? undefined : { kind: "invalidPrice" },
    note: validateLength(note, MAX_NOTE_LENGTH),
  };
  if (rating === null || !priceInput.isValid || Object.values(errors).some(Boolean)) {
    return { isValid: false, errors };
  }

  const shopId = getDraftShopId(draft);
  return {
    isValid: true,
    fields: { shopId, shopName, date, menu, price: priceInput.price, rating, category, note },
  };
}

import type { CalendarDate } from "./calendarDate";
import type { Genre } from "../shop/genre";

/** Lengths are in code points. */
export const MAX_MENU_LENGTH = 60;
export const MAX_SHOP_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 200;
export const MAX_PRICE_YEN = 100_000;
export const MAX_RATING = 5;
export const RATINGS = [1, 2, 3, 4, 5];

export type LunchRecord = {
  id: string;
  shopId: string;
  /** The shop's name when the lunch was recorded. */
  shopName: string;
  date: CalendarDate;
  menu: string;
  price: number | null;
  rating: number;
  category: Genre;
  note: string;
  /** ISO 8601 in UTC, so string order is time order. */
  createdAt: string;
  updatedAt: string;
};

/** The part of a record that the user enters. */
export type RecordFields = Omit<LunchRecord, "id" | "createdAt" | "updatedAt">;

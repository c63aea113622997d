import { normalizeWidth } from "@/lib/text";

import { MAX_PRICE_YEN } from "./lunchRecord";

export type PriceInputResult = { isValid: true; price: number | null } | { isValid: false };

// A Japanese keyboard types "、" for the comma key.
const PRICE_PATTERN = /^¥?\s*(\d+|\d{1,3}(?:[,、]\d{3})+)\s*(?:円|yen)?$/i;

export function parsePriceInput(text: string): PriceInputResult {
  const normalizedText = normalizeWidth(text).trim();
  if (normalizedText === "") return { isValid: true, price: null };

  const amount = PRICE_PATTERN.exec(normalizedText)?.[1];
  if (amount === undefined) return { isValid: false };

  const price = Number(amount.replace(/\D/g, ""));
  return price <= MAX_PRICE_YEN ? { isValid: true, price } : { isValid: false };
}

/** In the order used by filters, sorting and the graph. */
export const GENRES = [
  "japanese",
  "yakiniku",
  "ramen",
  "curry",
  "chinese",
  "italianFrench",
  "fastFood",
  "cafe",
  "western",
] as const;

export type Genre = (typeof GENRES)[number];

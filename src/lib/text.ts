const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** NFKC, which maps the full-width tilde to "~", plus the same mapping for the wave dash. */
export function normalizeWidth(text: string): string {
  return text.normalize("NFKC").replaceAll("〜", "~");
}

/** Ignores width, whitespace and case. */
export function normalizeName(text: string): string {
  return normalizeWidth(text).replace(/\s/g, "").toLowerCase();
}

/** Ignores width, whitespace, case and kana type. */
export function normalizeSearchText(text: string): string {
  return normalizeName(text).replace(/[ァ-ヶ]/g, (katakana) =>
    String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
  );
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Code unit order, which is the same in every locale and engine. */
export function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

import { toRomaji } from "wanakana";

import { normalizeSearchText } from "@/lib/text";

const KANJI = "[\\u3400-\\u9fff々]";
const KANJI_PATTERN = new RegExp(KANJI);
// The hiragana forms of ヶ, ケ, ヵ, ガ, ノ and ツ, as in 霞ヶ関, 三ノ宮 and 四ツ谷.
const LINKING_KANA_PATTERN = new RegExp(`(?<=${KANJI})[ゖけゕがのつっ](?=${KANJI}|$)`, "g");

/** Applied in order: Kunrei spellings to Hepburn, then syllabic n, then long vowels. */
const PHONETIC_REPLACEMENTS: [RegExp, string][] = [
  [/sy/g, "sh"],
  [/si/g, "shi"],
  [/[tc]y/g, "ch"],
  [/ti/g, "chi"],
  [/tu/g, "tsu"],
  [/[zj]y/g, "j"],
  [/[zd]i/g, "ji"],
  [/dz?u/g, "zu"],
  [/(?<![sc])hu/g, "fu"],
  [/cch/g, "tch"],
  [/m(?=[bmp])/g, "n"],
  [/n+/g, "n"],
  [/o+(?:u|h(?![aiueoy]))/g, "o"],
  [/([aiueo])\1+/g, "$1"],
];

/** Ignores width, case, kana type, Latin diacritics, spaces and punctuation. */
export function normalizePlaceText(text: string): string {
  return normalizeSearchText(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .normalize("NFC")
    .replace(/[^\p{L}\p{N}]/gu, "");
}

export function containsKanji(text: string): boolean {
  return KANJI_PATTERN.test(text);
}

/** Takes normalized text. The same for 霞ヶ関, 霞ケ関 and 霞が関. */
export function buildWrittenKey(text: string): string {
  return text.replace(LINKING_KANA_PATTERN, "").replace("御茶", "お茶");
}

/** Takes normalized kana or romaji. The same for とうきょう, "toukyou" and "tokyo". */
export function buildPhoneticKey(text: string): string {
  const romaji = toRomaji(text).replace(/[^a-z\d]/g, "");
  return PHONETIC_REPLACEMENTS.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    romaji,
  );
}

/** Takes normalized text. Kanji is matched as written, and anything else by its sound. */
export function buildSearchKey(text: string): string {
  return containsKanji(text) ? buildWrittenKey(text) : buildPhoneticKey(text);
}

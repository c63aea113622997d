import { normalizePlaceText } from "@/services/places/placeKeys";
import { toRomaji } from "wanakana";

/** Hepburn as on station signs: long vowels unmarked, except where うち, うえ or うら starts a word. */
export function formatRomaji(reading: string): string {
  const romaji = toRomaji(normalizePlaceText(reading).replaceAll("ゖ", "が"))
    .replace(/-/g, "")
    .replace(
      /nou(?=chi|e|ra)|tsuura|(o)[ou]|(u)u/g,
      (match, longO, longU) => longO ?? longU ?? match,
    );
  return romaji.charAt(0).toUpperCase() + romaji.slice(1);
}

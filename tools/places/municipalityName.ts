import { normalizePlaceText } from "@/services/places/placeKeys";

const SUFFIX_READING_PATTERNS: Record<string, RegExp> = {
  市: /し$/,
  区: /く$/,
  町: /(?:まち|ちょう)$/,
  村: /(?:むら|そん)$/,
};

export type MunicipalityName = {
  name: string;
  stem: string;
  stemReading: string;
  suffixReading: string;
};

/** Drops the district or island, and splits off the suffix: 北佐久郡軽井沢町 gives 軽井沢 and まち. */
export function splitMunicipalityName(fullName: string, kana: string): MunicipalityName {
  const name = fullName.replace(/^(?:.+郡|三宅島|八丈島)(?=.+[町村]$)/, "");
  const fullReading = normalizePlaceText(kana);
  const reading =
    name === fullName
      ? fullReading
      : fullReading.replace(fullName.includes("郡") ? /^.+?ぐん/ : /^.+?じま/, "");
  const stemReading = reading.replace(SUFFIX_READING_PATTERNS[name.slice(-1)] ?? /$/, "");
  return {
    name,
    stem: name.slice(0, -1),
    stemReading,
    suffixReading: reading.slice(stemReading.length),
  };
}

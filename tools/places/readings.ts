import { groupByKey } from "@/lib/arrays";
import { buildWrittenKey, containsKanji, normalizePlaceText } from "@/services/places/placeKeys";
import { builder, type IpadicFeatures, type Tokenizer } from "kuromoji";
import { readFileSync } from "node:fs";
import path from "node:path";

const ENTRY_PATTERN = /^(\S+) \[(\S+)\] \/\(([a-z,]+)\)/gm;

/** Returns the hiragana readings of a station name, most likely first. */
export type FindReadings = (name: string) => string[];

function toDictionaryKey(name: string): string {
  return buildWrittenKey(normalizePlaceText(name));
}

function loadTokenizer(): Promise<Tokenizer<IpadicFeatures>> {
  const dicPath = path.join(path.dirname(require.resolve("kuromoji/package.json")), "dict");
  return new Promise((resolve, reject) => {
    builder({ dicPath }).build((error, tokenizer) => (error ? reject(error) : resolve(tokenizer)));
  });
}

/** Uses ENAMDICT's station entries, then its place entries, then kuromoji. */
export async function loadReadingFinder(enamdictPath: string): Promise<FindReadings> {
  const tokenizer = await loadTokenizer();
  const dictionaryText = new TextDecoder("euc-jp").decode(readFileSync(enamdictPath));
  const entries = [...dictionaryText.matchAll(ENTRY_PATTERN)]
    .map(([, name = "", reading = "", tags = ""]) => ({ name, reading, tags: tags.split(",") }))
    .filter(({ tags }) => tags.includes("st") || tags.includes("p"));
  const entriesByKey = groupByKey(entries, ({ name }) => toDictionaryKey(name));

  function lookUpReadings(name: string): string[] {
    return (entriesByKey.get(toDictionaryKey(name)) ?? []).map(({ reading }) =>
      normalizePlaceText(reading),
    );
  }

  return (name) => {
    if (!containsKanji(name)) return [normalizePlaceText(name)];

    const stationReadings = lookUpReadings(`${name}駅`).map((reading) =>
      reading.replace(/えき$/, ""),
    );
    const readings = stationReadings.length > 0 ? stationReadings : lookUpReadings(name);
    const tokens = tokenizer.tokenize(name);
    const tokenReading = normalizePlaceText(
      tokens.map((token) => token.reading ?? token.surface_form).join(""),
    );
    const isConfirmed = readings.length === 0 || readings.includes(tokenReading);
    return [...new Set(isConfirmed ? [tokenReading, ...readings] : readings)];
  };
}

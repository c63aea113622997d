import type { Place } from "@/domain/geo/place";

import type { PlaceFile } from "./placeData";

type IndexEntry = { place: Place; keys: string; importance: number };

/**
 * All keys are in one string, each between spaces, so that a query is a run of native `indexOf`
 * calls: " key " finds exact matches, " key" prefixes and "key" substrings.
 */
export type PlaceIndex = {
  /** Most important first, then by shorter name. */
  places: Place[];
  keyText: string;
  /** For each character of `keyText`, the index of its place. */
  placeIndexByOffset: Uint16Array;
};

function readEntries(kind: Place["kind"], file: PlaceFile): IndexEntry[] {
  return file.rows.map(
    ([name, romaji, prefectureIndex, lat, lng, keys, importance, lineIndexes]) => {
      const [prefecture = "", prefectureRomaji = ""] = file.prefectures[prefectureIndex] ?? [];
      const lines = lineIndexes.map((lineIndex) => file.lines[lineIndex] ?? "");
      const id = `${kind}:${name}:${lat}`;
      const place = { id, kind, name, romaji, prefecture, prefectureRomaji, lines, lat, lng };
      return { place, keys: ` ${keys} `, importance };
    },
  );
}

export function buildPlaceIndex(stationFile: PlaceFile, townFile: PlaceFile): PlaceIndex {
  const entries = [...readEntries("station", stationFile), ...readEntries("town", townFile)].sort(
    (first, second) =>
      second.importance - first.importance || first.place.name.length - second.place.name.length,
  );
  const keyText = entries.map((entry) => entry.keys).join("");

  const placeIndexByOffset = new Uint16Array(keyText.length);
  let offset = 0;
  entries.forEach(({ keys }, placeIndex) => {
    placeIndexByOffset.fill(placeIndex, offset, offset + keys.length);
    offset += keys.length;
  });

  return { places: entries.map((entry) => entry.place), keyText, placeIndexByOffset };
}

/** The places whose key text contains any of `patterns`, in index order, once per match. */
export function findPlaces(
  { places, keyText, placeIndexByOffset }: PlaceIndex,
  patterns: string[],
): Place[] {
  const placeIndexes: number[] = [];
  for (const pattern of patterns) {
    let offset = keyText.indexOf(pattern);
    while (offset !== -1) {
      placeIndexes.push(placeIndexByOffset[offset] ?? 0);
      offset = keyText.indexOf(pattern, offset + 1);
    }
  }
  return placeIndexes
    .sort((first, second) => first - second)
    .map((index) => places[index])
    .filter((place) => place !== undefined);
}

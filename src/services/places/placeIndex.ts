import type { Place } from "@/domain/geo/place";

import type { PlaceFile } from "./placeData";

export type MatchType = "exact" | "prefix" | "substring";

/** Returns the matching places, most important first and then by shorter name. */
export type FindPlaces = (key: string, matchType: MatchType) => Place[];

/** In `keys`, every key stands between spaces. */
type IndexEntry = { place: Place; keys: string; importance: number };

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

/** Lists each entry once under the first character of each of its keys. */
function groupByKeyInitial(entries: IndexEntry[]): Map<string, IndexEntry[]> {
  const groups = new Map<string, IndexEntry[]>();
  for (const entry of entries) {
    for (const key of entry.keys.trim().split(" ")) {
      const group = groups.get(key.charAt(0));
      if (!group) groups.set(key.charAt(0), [entry]);
      else if (group.at(-1) !== entry) group.push(entry);
    }
  }
  return groups;
}

export function buildPlaceIndex(stationFile: PlaceFile, townFile: PlaceFile): FindPlaces {
  const entries = [...readEntries("station", stationFile), ...readEntries("town", townFile)].sort(
    (first, second) =>
      second.importance - first.importance || first.place.name.length - second.place.name.length,
  );
  const entriesByInitial = groupByKeyInitial(entries);

  return (key, matchType) => {
    const pattern = { exact: ` ${key} `, prefix: ` ${key}`, substring: key }[matchType];
    const candidates =
      matchType === "substring" ? entries : (entriesByInitial.get(key.charAt(0)) ?? []);
    return candidates.filter((entry) => entry.keys.includes(pattern)).map((entry) => entry.place);
  };
}

/** One place in a generated data file. `keys` are its space-separated search keys. */
export type PlaceRow = [
  name: string,
  romaji: string,
  prefectureIndex: number,
  lat: number,
  lng: number,
  keys: string,
  importance: number,
  lineIndexes: number[],
];

/** The format that tools/places writes. */
export type PlaceFile = {
  license: string;
  prefectures: [name: string, romaji: string][];
  lines: string[];
  rows: PlaceRow[];
};

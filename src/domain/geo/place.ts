import type { Position } from "./position";

/** A station or municipality that can be the search origin. */
export type Place = Position & {
  id: string;
  kind: "station" | "town";
  name: string;
  romaji: string;
  prefecture: string;
  prefectureRomaji: string;
  /** Japanese names of the railway lines; empty for a town. */
  lines: string[];
};

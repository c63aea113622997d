import type { Position } from "@/domain/geo/position";

export type GeneratedPlace = Position & {
  name: string;
  romaji: string;
  /** JIS X 0401, from 1 for Hokkaido. */
  prefectureCode: number;
  spellings: string[];
  /** Kana or romaji. */
  readings: string[];
  /** Former names, subtitles and unconfirmed readings. They rank below another place's own name. */
  aliases: string[];
  /** Orders equal matches. For a station it is the number of lines. */
  importance: number;
  lines: string[];
};

import { type Genre, GENRES } from "@/domain/shop/genre";
import { normalizeName } from "@/lib/text";

import { type GenreRow, selectGenre } from "../genreRow";
import type { QueryParameters } from "../requestSession";

/** Hot Pepper has no code for these genres. In Search each keyword costs one request. */
const KEYWORD_ROWS: { genre: Genre; keywords: string[] }[] = [
  { genre: "curry", keywords: ["カレー", "カリー", "curry", "咖喱", "インド料理", "ネパール"] },
  {
    genre: "fastFood",
    keywords: [
      "バーガー",
      "burger",
      "ファミレス",
      "ファミリーレストラン",
      "ロイヤルホスト",
      "ガスト",
    ],
  },
];

/** Words that contain a keyword but mean something else. */
const FALSE_MATCH_PATTERN = /ベーカリー|カレーうどん|ガストロ/g;

const CODE_ROWS: Record<string, GenreRow> = {
  G001: { genre: "japanese", isGeneric: true }, // 居酒屋
  G002: { genre: "western", isGeneric: true }, // ダイニングバー・バル
  G003: { genre: "japanese", isGeneric: true }, // 創作料理
  G004: { genre: "japanese" }, // 和食
  G005: { genre: "western" }, // 洋食
  G006: { genre: "italianFrench" }, // イタリアン・フレンチ
  G007: { genre: "chinese" }, // 中華
  G008: { genre: "yakiniku" }, // 焼肉・ホルモン
  G009: { genre: "japanese", isGeneric: true }, // アジア・エスニック料理
  G010: { genre: "western", isGeneric: true }, // 各国料理
  G011: { genre: "japanese", isGeneric: true }, // カラオケ・パーティ
  G012: { genre: "western", isGeneric: true }, // バー・カクテル
  G013: { genre: "ramen" }, // ラーメン
  G014: { genre: "cafe" }, // カフェ・スイーツ
  G015: { genre: "japanese", isGeneric: true }, // その他グルメ
  G016: { genre: "yakiniku" }, // お好み焼き・もんじゃ
  G017: { genre: "yakiniku" }, // 韓国料理
};

/** `description` is the shop's name and genre catchphrase. Keyword rows apply before code rows. */
export function mapHotPepperGenre(description: string, codes: string[]): Genre {
  const text = normalizeName(description).replace(FALSE_MATCH_PATTERN, "");
  const keywordRow = KEYWORD_ROWS.find((row) => row.keywords.some((word) => text.includes(word)));
  return keywordRow?.genre ?? selectGenre(codes.map((code) => CODE_ROWS[code]));
}

/** Codes combine with OR in one request. Keywords combine with AND, so each needs its own. */
export function buildHotPepperGenreQueries(genres: Genre[]): QueryParameters[] {
  if (genres.length === 0 || genres.length === GENRES.length) return [{}];

  const codes = Object.entries(CODE_ROWS)
    .filter(([, row]) => genres.includes(row.genre))
    .map(([code]) => code);
  const keywordQueries = KEYWORD_ROWS.filter((row) => genres.includes(row.genre))
    .flatMap((row) => row.keywords)
    .map((keyword) => ({ keyword }));

  return codes.length > 0 ? [{ genre: codes.join(",") }, ...keywordQueries] : keywordQueries;
}

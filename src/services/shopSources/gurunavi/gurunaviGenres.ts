import type { Genre } from "@/domain/shop/genre";

import { type GenreRow, selectGenre } from "../genreRow";
import type { QueryParameters } from "../requestSession";

const MAX_CATEGORY_QUERY_COUNT = 8;

const LARGE_CATEGORY_ROWS: Record<string, GenreRow> = {
  RSFST01000: { genre: "japanese" }, // 和食
  RSFST02000: { genre: "japanese" }, // 日本料理・郷土料理
  RSFST03000: { genre: "japanese" }, // すし・魚料理・シーフード
  RSFST04000: { genre: "japanese" }, // 鍋
  RSFST05000: { genre: "yakiniku" }, // 焼肉・ホルモン
  RSFST06000: { genre: "japanese" }, // 焼き鳥・肉料理・串料理
  RSFST07000: { genre: "yakiniku" }, // お好み焼き・粉物
  RSFST08000: { genre: "ramen" }, // ラーメン・麺料理
  RSFST09000: { genre: "japanese", isGeneric: true }, // 居酒屋
  RSFST10000: { genre: "western", isGeneric: true }, // ダイニングバー・バー・ビアホール
  RSFST11000: { genre: "italianFrench" }, // イタリアン・フレンチ
  RSFST12000: { genre: "western" }, // 欧米・各国料理
  RSFST13000: { genre: "western" }, // 洋食
  RSFST14000: { genre: "chinese" }, // 中華
  RSFST15000: { genre: "japanese", isGeneric: true }, // アジア・エスニック料理
  RSFST16000: { genre: "curry" }, // カレー
  RSFST17000: { genre: "japanese", isGeneric: true }, // オーガニック・創作料理
  RSFST18000: { genre: "cafe" }, // カフェ・スイーツ
  RSFST19000: { genre: "japanese", isGeneric: true }, // 宴会・カラオケ・エンターテイメント
  RSFST20000: { genre: "fastFood" }, // ファミレス・ファーストフード
  RSFST21000: { genre: "japanese", isGeneric: true }, // お酒
  RSFST90000: { genre: "japanese", isGeneric: true }, // その他の料理
};

/** Only the small categories that differ from their large category. */
const SMALL_CATEGORY_ROWS: Record<string, GenreRow> = {
  RSFST01001: { genre: "japanese", isGeneric: true }, // 定食・食事処
  RSFST03011: { genre: "western" }, // オイスターバー
  RSFST04005: { genre: "chinese" }, // 火鍋
  RSFST06006: { genre: "yakiniku" }, // 鉄板焼き
  RSFST06009: { genre: "western" }, // ステーキ
  RSFST06010: { genre: "western" }, // ハンバーグ
  RSFST06011: { genre: "fastFood" }, // ハンバーガー
  RSFST08001: { genre: "japanese" }, // そば
  RSFST08002: { genre: "japanese" }, // うどん
  RSFST08003: { genre: "japanese" }, // 讃岐うどん
  RSFST08004: { genre: "japanese" }, // カレーうどん
  RSFST08006: { genre: "japanese" }, // 沖縄そば
  RSFST08007: { genre: "yakiniku" }, // 冷麺
  RSFST08013: { genre: "chinese" }, // 刀削麺
  RSFST15001: { genre: "yakiniku" }, // 韓国料理
  RSFST15005: { genre: "curry" }, // インド料理
  RSFST15006: { genre: "curry" }, // ネパール料理
};

/** The two arrays are parallel: each index holds one category at two levels. */
export function mapGurunaviGenre(largeCodes: string[], smallCodes: string[]): Genre {
  return selectGenre(
    largeCodes.map(
      (largeCode, index) =>
        SMALL_CATEGORY_ROWS[smallCodes[index] ?? ""] ?? LARGE_CATEGORY_ROWS[largeCode],
    ),
  );
}

function buildCategoryQueries(
  parameter: string,
  rows: Record<string, GenreRow>,
  genres: Genre[],
): QueryParameters[] {
  return Object.entries(rows)
    .filter(([, row]) => genres.includes(row.genre))
    .map(([code]) => ({ [parameter]: code }));
}

/** One request per category. A selection that spans many categories is requested unnarrowed. */
export function buildGurunaviGenreQueries(genres: Genre[]): QueryParameters[] {
  const queries = [
    ...buildCategoryQueries("category_l", LARGE_CATEGORY_ROWS, genres),
    ...buildCategoryQueries("category_s", SMALL_CATEGORY_ROWS, genres),
  ];
  return queries.length === 0 || queries.length > MAX_CATEGORY_QUERY_COUNT ? [{}] : queries;
}

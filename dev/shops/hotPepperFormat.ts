import type { Genre } from "@/domain/shop/genre";

import { OPENING_HOURS } from "./openingHours";
import type { StandInShop } from "./standInShop";
import type { WireFormat } from "./wireFormat";

const GENRE_FIELDS: Record<Genre, { code: string; name: string; catch: string }> = {
  japanese: { code: "G004", name: "和食", catch: "旬の食材を使った和のランチ" },
  yakiniku: { code: "G008", name: "焼肉・ホルモン", catch: "昼から楽しむ鉄板と炭火" },
  ramen: { code: "G013", name: "ラーメン", catch: "毎朝炊くスープと自家製麺" },
  curry: { code: "G009", name: "アジア・エスニック料理", catch: "スパイス香るカレー" },
  chinese: { code: "G007", name: "中華", catch: "本格中華を気軽に" },
  italianFrench: { code: "G006", name: "イタリアン・フレンチ", catch: "季節のランチコース" },
  fastFood: { code: "G015", name: "その他グルメ", catch: "手軽なバーガーとセットメニュー" },
  cafe: { code: "G014", name: "カフェ・スイーツ", catch: "ゆったり過ごせるカフェ" },
  western: { code: "G005", name: "洋食", catch: "昔ながらの洋食" },
};

function buildId(shop: StandInShop): string {
  return `J${String(shop.number).padStart(9, "0")}`;
}

function buildBudget({ isSparse, lunchPrice }: StandInShop): object {
  if (isSparse) return { code: "", name: "", average: "" };
  const average = lunchPrice === null ? "3000円" : `ランチ：${lunchPrice}円　ディナー：3500円`;
  return { code: "B003", name: "3001～4000円", average };
}

export const hotPepperFormat: WireFormat = {
  latitudeParameter: "lat",
  longitudeParameter: "lng",
  conditionParameters: { non_smoking: "hasNonSmoking", card: "acceptsCard", wifi: "hasWifi" },
  refusal: {
    status: 200,
    body: { results: { api_version: "1.30", error: [{ code: 2000, message: "認証エラー" }] } },
  },
  buildId,

  matchesQuery(shop, query) {
    const genre = GENRE_FIELDS[shop.genre];
    return (
      (query.get("genre") ?? genre.code).includes(genre.code) &&
      `${shop.name} ${genre.catch}`.includes(query.get("keyword") ?? "")
    );
  },

  buildRecord: (shop, position) => ({
    id: buildId(shop),
    name: shop.name,
    ...position,
    address: shop.isSparse
      ? ""
      : `昼時市本町${(shop.number % 5) + 1}-${shop.number}-3 ひなたビル1F`,
    access: shop.isSparse ? "" : `本町駅 東口より徒歩${(shop.number % 6) + 1}分`,
    genre: GENRE_FIELDS[shop.genre],
    budget: buildBudget(shop),
    budget_memo: "",
    open: OPENING_HOURS[shop.hours].A.open,
    close: OPENING_HOURS[shop.hours].A.closed,
    lunch: "あり",
    card: shop.conditions.includes("acceptsCard") ? "利用可" : "利用不可",
    wifi: shop.conditions.includes("hasWifi") ? "あり" : "未確認",
    non_smoking: shop.conditions.includes("hasNonSmoking") ? "全面禁煙" : "禁煙席なし",
    english: shop.number % 4 === 0 ? "あり" : "なし",
    ktai_coupon: shop.hasCoupon ? 0 : 1,
    coupon_urls: { sp: `https://hotpepper.example/str${buildId(shop)}/scoupon/` },
    urls: { pc: `https://hotpepper.example/str${buildId(shop)}/` },
    photo: { pc: { l: shop.photoUrl } },
  }),

  buildPage(records, query) {
    const start = Number(query.get("start") ?? 1);
    const shop = records.slice(start - 1, start - 1 + Number(query.get("count") ?? 10));
    const results = {
      api_version: "1.30",
      results_available: records.length,
      results_returned: String(shop.length),
      results_start: start,
      shop,
    };
    return { status: 200, body: { results } };
  },
};

import type { Genre } from "@/domain/shop/genre";

import { OPENING_HOURS } from "./openingHours";
import type { StandInShop } from "./standInShop";
import type { WireFormat } from "./wireFormat";

const CATEGORIES: Record<Genre, { name: string; large: string; small: string }> = {
  japanese: { name: "和食", large: "RSFST01000", small: "RSFST01015" },
  yakiniku: { name: "焼肉", large: "RSFST05000", small: "RSFST05001" },
  ramen: { name: "ラーメン", large: "RSFST08000", small: "RSFST08008" },
  curry: { name: "カレー", large: "RSFST16000", small: "RSFST16005" },
  chinese: { name: "中華料理", large: "RSFST14000", small: "RSFST14007" },
  italianFrench: { name: "イタリアン", large: "RSFST11000", small: "RSFST11002" },
  fastFood: { name: "ファーストフード", large: "RSFST20000", small: "RSFST20003" },
  cafe: { name: "カフェ", large: "RSFST18000", small: "RSFST18001" },
  western: { name: "洋食屋", large: "RSFST13000", small: "RSFST13003" },
};

const LATE_LUNCH_HOURS: StandInShop["hours"][] = ["daily", "allDay", "fromNoon"];

function buildId(shop: StandInShop): string {
  return `g${String(shop.number).padStart(6, "0")}`;
}

function buildAccess({ isSparse, number }: StandInShop): object {
  if (isSparse) return { line: "", station: "", station_exit: "", walk: "", note: "" };
  return {
    line: "市営線",
    station: "本町駅",
    station_exit: "東口",
    walk: String((number % 6) + 1),
    note: "",
  };
}

export const gurunaviFormat: WireFormat = {
  latitudeParameter: "latitude",
  longitudeParameter: "longitude",
  conditionParameters: {
    no_smoking: "hasNonSmoking",
    e_money: "acceptsEmoney",
    card: "acceptsCard",
    wifi: "hasWifi",
  },
  refusal: { status: 429, body: { error: [{ code: 429, message: "リクエスト回数上限超過" }] } },
  buildId,

  matchesQuery(shop, query) {
    const { large, small } = CATEGORIES[shop.genre];
    return (
      (query.get("category_l") ?? large) === large &&
      (query.get("category_s") ?? small) === small &&
      (query.get("late_lunch") !== "1" || LATE_LUNCH_HOURS.includes(shop.hours))
    );
  },

  buildRecord: (shop, position) => ({
    id: buildId(shop),
    name: shop.name,
    latitude: position.lat.toFixed(6),
    longitude: position.lng.toFixed(6),
    category: CATEGORIES[shop.genre].name,
    url: `https://gurunavi.example/${buildId(shop)}/`,
    address: shop.isSparse ? "" : `〒000-0000 昼時市栄町${(shop.number % 5) + 1}-${shop.number}-8`,
    opentime: OPENING_HOURS[shop.hours].B.open,
    holiday: OPENING_HOURS[shop.hours].B.closed,
    access: buildAccess(shop),
    code: {
      category_code_l: [CATEGORIES[shop.genre].large, ""],
      category_code_s: [CATEGORIES[shop.genre].small, ""],
    },
    budget: shop.isSparse ? "" : 3000,
    lunch: shop.lunchPrice ?? "",
    credit_card: shop.conditions.includes("acceptsCard") ? "VISA,MasterCard,JCB" : "",
    e_money: shop.conditions.includes("acceptsEmoney") ? "Suica,PASMO" : "",
    coupon_url: {
      pc: shop.hasCoupon ? `https://gurunavi.example/${buildId(shop)}/coupon/` : "",
      mobile: "",
    },
    image_url: { shop_image1: shop.photoUrl },
  }),

  buildPage(records, query) {
    if (records.length === 0) {
      return { status: 404, body: { error: [{ code: 404, message: "該当する店舗がありません" }] } };
    }

    const pageSize = Number(query.get("hit_per_page") ?? 10);
    const pageNumber = Number(query.get("offset_page") ?? 1);
    // Gurunavi has no distance order. Farthest first is the worst case for the adapter.
    const rest = records.toReversed().slice((pageNumber - 1) * pageSize, pageNumber * pageSize);
    return {
      status: 200,
      body: {
        total_hit_count: records.length,
        hit_per_page: pageSize,
        page_offset: pageNumber,
        rest,
      },
    };
  },
};

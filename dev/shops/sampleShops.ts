import type { Genre } from "@/domain/shop/genre";
import { SOURCE_IDS } from "@/domain/shop/shop";

import type { StandInShop } from "./standInShop";

// Consecutive multiples of this angle spread points evenly around a centre.
const GOLDEN_ANGLE_RADIANS = 2.39996;

type ShopRow = [
  name: string,
  genre: Genre,
  distanceM: number,
  lunchPrice: number | null,
  hours: StandInShop["hours"],
  sources: "A" | "B" | "AB",
];

/** All names are invented. */
const SHOP_ROWS: ShopRow[] = [
  ["定食 まるふく", "japanese", 70, 880, "daily", "AB"],
  ["中華そば 青葉亭", "ramen", 110, 950, "daily", "AB"],
  ["スパイス食堂 あかり", "curry", 135, 1100, "daily", "A"],
  ["Trattoria Sole 駅前店", "italianFrench", 155, 1400, "fromNoon", "AB"],
  ["四川料理 龍華", "chinese", 175, null, "weekends", "A"],
  ["洋食 こぐま", "western", 195, 1200, "allDay", "B"],
  ["炭火焼肉 とらまる", "yakiniku", 210, 1300, "weekdays", "A"],
  ["喫茶 ひだまり", "cafe", 225, 900, "allDay", "AB"],
  ["BURGER STAND 88", "fastFood", 240, 1250, "allDay", "A"],
  ["鮨 なぎさ", "japanese", 255, 1800, "weekdays", "A"],
  ["つけ麺 くろがね", "ramen", 270, 1000, "allDay", "B"],
  ["ビストロ ル・ミディ", "italianFrench", 280, 1650, "weekdays", "A"],
  ["欧風カレー 燈台", "curry", 295, 1350, "fromNoon", "AB"],
  ["立ち食いそば 小町庵", "japanese", 305, null, "freeText", "B"],
  ["餃子と麻婆豆腐 福来楼", "chinese", 320, 850, "daily", "AB"],
  [
    "産地直送の海鮮と炉端焼き 全席個室 北の番屋 うおしん 駅前グランドタワー本館店",
    "japanese",
    330,
    1000,
    "weekdays",
    "A",
  ],
  ["グリル 銀のさじ", "western", 340, 1500, "daily", "A"],
  ["Café & Bakery こむぎ日和", "cafe", 350, 1050, "allDay", "A"],
  ["お好み焼き てっぱん小屋", "yakiniku", 365, 980, "daily", "B"],
  ["ファミリーレストラン ぽぷら", "fastFood", 375, 890, "allDay", "AB"],
  ["味噌らーめん 雪あかり", "ramen", 385, 980, "daily", "A"],
  ["ピッツェリア ヴェント", "italianFrench", 395, 1200, "daily", "B"],
  ["天ぷら さくら井", "japanese", 410, 1600, "weekdays", "AB"],
  ["飲茶 翠月", "chinese", 420, 1380, "allDay", "A"],
  ["南インド料理 ココナッツの木", "curry", 440, 1150, "daily", "B"],
  ["ホルモン酒場 けむり横丁", "yakiniku", 455, null, "weekends", "A"],
  ["とんかつ 三ツ葉", "japanese", 470, 1300, "daily", "A"],
  ["オムライスの店 たまご座", "western", 485, 1100, "fromNoon", "AB"],
  ["甘味処 あんず堂", "cafe", 500, 850, "fromNoon", "B"],
  ["鶏白湯 ことり", "ramen", 515, 1050, "weekdays", "A"],
  ["讃岐うどん 瀬戸の風", "japanese", 530, 680, "allDay", "B"],
  ["生パスタ工房 ファリーナ", "italianFrench", 545, 1100, "daily", "A"],
  ["台湾食堂 小南風", "chinese", 560, 900, "daily", "B"],
  ["チキンバーガー コッコ", "fastFood", 575, 780, "allDay", "B"],
  ["スープカレー 北極星の森", "curry", 590, 1400, "daily", "A"],
  ["韓国家庭料理 ハヌル", "yakiniku", 605, 1000, "daily", "AB"],
  ["ハンバーグ 鉄皿亭", "western", 620, 1280, "weekdays", "A"],
  ["おにぎり屋 こめつぶ", "japanese", 635, null, "freeText", "A"],
  ["自家焙煎珈琲 月舟", "cafe", 650, 1000, "allDay", "A"],
  ["博多豚骨 一本松", "ramen", 665, 850, "allDay", "AB"],
  ["うなぎ 川せみ", "japanese", 680, 3200, "weekdays", "A"],
  ["Brasserie et Cave à Vin Les Quatre Saisons", "italianFrench", 695, 2800, "fromNoon", "A"],
  ["町中華 三番館", "chinese", 710, 780, "weekdays", "AB"],
  ["鉄板ダイニング 火のと", "yakiniku", 725, 2400, "weekdays", "A"],
  ["キッチン ひまわり坂", "western", 740, 950, "weekdays", "B"],
  ["カレースタンド 三日月", "curry", 755, 700, "allDay", "B"],
  ["パンケーキ ふわり", "cafe", 770, 1450, "allDay", "AB"],
  ["クラフトバーガー HARBOR", "fastFood", 785, 1600, "daily", "A"],
  ["焼き魚と土鍋ごはん いぶき", "japanese", 800, 1200, "daily", "AB"],
  ["煮干しそば 波音", "ramen", 820, null, "freeText", "B"],
  ["オステリア ルーチェ", "italianFrench", 840, null, "weekends", "A"],
  ["刀削麺 西風楼", "chinese", 860, 920, "daily", "A"],
  ["親子丼 とり小路", "japanese", 880, 1000, "weekdays", "B"],
  ["ステーキ食堂 ロデオ", "western", 900, 1700, "daily", "A"],
  ["ジンギスカン ひつじ雲", "yakiniku", 925, 1500, "fromNoon", "B"],
  ["フルーツパーラー みのり", "cafe", 950, 1300, "allDay", "A"],
  ["ネパール食堂 ヒマルの窓", "curry", 1150, 900, "daily", "A"],
  ["手打ち蕎麦 山の端", "japanese", 1320, 1250, "fromNoon", "AB"],
  ["ファミレス サニーテーブル", "fastFood", 1500, 950, "allDay", "B"],
  ["担々麺 紅の鈴", "ramen", 1700, 1000, "daily", "A"],
  ["広東料理 海棠", "chinese", 1900, 2000, "weekdays", "AB"],
  ["ガーデンカフェ 木もれ日", "cafe", 2250, 1500, "allDay", "A"],
  ["洋食堂 みなと軒", "western", 2550, 1150, "daily", "B"],
  ["リストランテ 丘の上", "italianFrench", 2850, 3500, "fromNoon", "A"],
];

/** A shop has a condition unless its number is a multiple of the condition's period. */
const CONDITION_PERIODS = [
  { condition: "hasNonSmoking", period: 7 },
  { condition: "acceptsCard", period: 5 },
  { condition: "hasWifi", period: 3 },
  { condition: "acceptsEmoney", period: 2 },
] as const;

export const SAMPLE_SHOPS: StandInShop[] = SHOP_ROWS.map(
  ([name, genre, distanceM, lunchPrice, hours, sources], index) => {
    const number = index + 1;
    return {
      number,
      name,
      genre,
      distanceM,
      bearingRadians: number * GOLDEN_ANGLE_RADIANS,
      lunchPrice,
      hours,
      sourceIds: SOURCE_IDS.filter((sourceId) => sources.includes(sourceId)),
      conditions: CONDITION_PERIODS.filter(
        ({ period }) => hours !== "freeText" && number % period !== 0,
      ).map(({ condition }) => condition),
      hasCoupon: number % 3 === 2 && hours !== "freeText",
      isSparse: hours === "freeText",
      photoUrl: "",
    };
  },
);

/** Numbered branches of the sample shops, at uniform density within 990 m. */
export function buildDenseShops(shopCount: number): StandInShop[] {
  const branchCount = Math.ceil(shopCount / SAMPLE_SHOPS.length);
  return Array.from({ length: branchCount }, (_, branchIndex) =>
    SAMPLE_SHOPS.map((shop) => ({ ...shop, name: `${shop.name} ${branchIndex + 1}号店` })),
  )
    .flat()
    .slice(0, shopCount)
    .map((shop, index) => ({
      ...shop,
      number: index + 1,
      distanceM: 990 * Math.sqrt((index + 1) / shopCount),
      bearingRadians: index * GOLDEN_ANGLE_RADIANS,
    }));
}

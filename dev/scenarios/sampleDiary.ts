import { type CalendarDate, subtractDays } from "@/domain/diary/calendarDate";
import type { LunchRecord } from "@/domain/diary/lunchRecord";
import type { Genre } from "@/domain/shop/genre";
import type { Shop } from "@/domain/shop/shop";

const MENUS: Record<Genre, string[]> = {
  japanese: ["鯖の塩焼き定食", "日替わり御膳", "海鮮丼"],
  yakiniku: ["カルビ定食", "石焼ビビンバ"],
  ramen: ["Shoyu ramen", "特製つけ麺", "味玉らーめん"],
  curry: ["バターチキンカレー", "Keema curry"],
  chinese: ["麻婆豆腐定食", "五目チャーハン"],
  italianFrench: ["Carbonara", "本日のランチコース"],
  fastFood: ["Cheeseburger", "照り焼きバーガーセット"],
  cafe: ["たまごサンドと珈琲", "季節のパンケーキ"],
  western: ["エビフライ定食", "デミグラスオムライス"],
};

/** Indexes into the shops, nearest first. A repeated index is a favourite. */
const SHOP_ROTATION = [9, 5, 3, 20, 14, 0, 1, 7, 16, 10, 1, 6, 2, 22, 1, 11, 0];
const RATING_ROTATION = [4, 5, 3, 4, 4, 3, 5, 4, 2, 4, 4];
const NOTES = [
  "",
  "",
  "12時前なら並ばずに入れた。",
  "",
  "",
  "",
  "Ask for extra noodles next time.",
];
// About 250 lunches a year.
const DAYS_PER_RECORD = 1.46;

function getCyclicItem<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error("items must not be empty");
  return item;
}

/** `recordCount` invented lunches at `shops`, newest first, ending yesterday. */
export function buildSampleDiary(
  shops: Shop[],
  today: CalendarDate,
  recordCount: number,
): LunchRecord[] {
  return Array.from({ length: recordCount }, (_, index) => {
    const shop = getCyclicItem(shops, getCyclicItem(SHOP_ROTATION, index));
    const date = subtractDays(today, 1 + Math.floor(index * DAYS_PER_RECORD));
    const createdAt = `${date}T04:00:00.000Z`;
    return {
      id: `sample-${index}`,
      shopId: shop.id,
      shopName: shop.name,
      date,
      menu: getCyclicItem(MENUS[shop.genre], index),
      price:
        shop.avgBudget === null || index % 13 === 12
          ? null
          : shop.avgBudget + (index % 5) * 50 - 100,
      rating: getCyclicItem(RATING_ROTATION, index),
      category: shop.genre,
      note: getCyclicItem(NOTES, index),
      createdAt,
      updatedAt: createdAt,
    };
  });
}

import { restoreShop } from "@/domain/backup/backupShops";
import type { LunchRecord } from "@/domain/diary/lunchRecord";
import { calculateWalkMinutes } from "@/domain/geo/distance";
import type { Shop } from "@/domain/shop/shop";
import type { ShopView } from "@/domain/shop/shopView";

import type { StandInShop } from "../../dev/shops/standInShop";

/** A Tuesday that is not a holiday, 11:40 in Japan. */
export const START_TIME = "2027-01-12T11:40:00+09:00";
export const TODAY = "2027-01-12";

let sequenceNumber = 0;

function getNextNumber() {
  sequenceNumber += 1;
  return sequenceNumber;
}

export function buildShop(overrides: Partial<Shop> = {}): Shop {
  const id = overrides.id ?? `${overrides.source ?? "A"}:${getNextNumber()}`;
  const emptyShop = restoreShop({
    id,
    name: `Shop ${id}`,
    genre: "japanese",
    lat: 35.68,
    lng: 139.77,
  });
  return { ...emptyShop, fetchedAt: new Date(START_TIME).toISOString(), ...overrides };
}

export function buildViewAt(distanceM: number, overrides: Partial<Shop> = {}): ShopView {
  return { shop: buildShop(overrides), distanceM, walkMin: calculateWalkMinutes(distanceM) };
}

export function buildRecord(overrides: Partial<LunchRecord> = {}): LunchRecord {
  return {
    id: `record-${getNextNumber()}`,
    shopId: "manual:canteen",
    shopName: "Canteen",
    date: "2027-01-05",
    menu: "Set lunch",
    price: 800,
    rating: 3,
    category: "japanese",
    note: "",
    createdAt: "2027-01-05T04:00:00.000Z",
    updatedAt: "2027-01-05T04:00:00.000Z",
    ...overrides,
  };
}

export function buildRecords(recordCount: number, overrides: Partial<LunchRecord> = {}) {
  return Array.from({ length: recordCount }, () => buildRecord(overrides));
}

export function buildStandInShop(overrides: Partial<StandInShop> = {}): StandInShop {
  const number = overrides.number ?? 1000 + getNextNumber();
  return {
    number,
    name: `Shop ${number}`,
    genre: "japanese",
    distanceM: 100,
    bearingRadians: 0,
    lunchPrice: 900,
    hours: "daily",
    sourceIds: ["A"],
    conditions: [],
    hasCoupon: false,
    isSparse: false,
    photoUrl: "",
    ...overrides,
  };
}

export function buildBackupJson(overrides: object = {}) {
  const emptyBackup = { records: [], savedShops: [], hiddenShops: [], shops: [] };
  return JSON.stringify({ format: "hirudoki-backup", version: 1, ...emptyBackup, ...overrides });
}

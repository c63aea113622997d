import { toCalendarDate } from "@/domain/diary/calendarDate";
import type { Origin } from "@/domain/geo/origin";
import { DEFAULT_SETTINGS } from "@/domain/settings/settings";
import { mergeShops } from "@/domain/shop/mergeShops";
import { type Shop, SOURCE_IDS } from "@/domain/shop/shop";
import type { ShopListEntry } from "@/domain/shop/shopList";
import { listShopsInRange } from "@/domain/shop/shopView";
import { MINUTE_MS } from "@/lib/time";
import { writeSnapshots } from "@/services/storage/catalogRepository";
import type { Database, SqlConnection } from "@/services/storage/database";
import { migrateDatabase } from "@/services/storage/migrations";
import { writePreference } from "@/services/storage/preferenceRepository";
import { writeRecords } from "@/services/storage/recordRepository";
import { type CacheEntry, writeCacheEntry } from "@/services/storage/shopCache";
import { insertListEntries } from "@/services/storage/shopListRepository";

import { buildSampleDiary } from "./sampleDiary";
import type { Scenario } from "./scenario";
import { createStandInServer, createStandInSources } from "../shops/standInSources";
import { DEFAULT_POSITION } from "../standIns/fakeLocation";

const { rangeM } = DEFAULT_SETTINGS;
const SEED_AGE_MS = 20 * MINUTE_MS;
const SAVED_SHOP_INDEXES = [4, 8, 12, 15, 17];
const HIDDEN_SHOP_INDEXES = [16, 25];

const ORIGINS = {
  current: { mode: "current", ...DEFAULT_POSITION },
  place: { mode: "place", name: "渋谷", romaji: "Shibuya", lat: 35.6589, lng: 139.7012 },
} satisfies Record<string, Origin>;

function fetchCacheEntries(
  scenario: Scenario,
  origin: Origin,
  fetchedAt: Date,
): Promise<CacheEntry[]> {
  const server = createStandInServer({ ...scenario.server, modes: {}, latencyMs: 0 });
  const sources = createStandInSources(server, { getCurrentTime: () => fetchedAt });
  return Promise.all(
    SOURCE_IDS.map(async (sourceId) => {
      const shops = await sources[sourceId].search(origin.lat, origin.lng, rangeM, 100);
      return { sourceId, origin, rangeM, shops, fetchedAtMs: fetchedAt.getTime() };
    }),
  );
}

async function seedDiary(
  connection: SqlConnection,
  sourceShops: Shop[],
  recordCount: number,
  seedTime: Date,
): Promise<void> {
  const shops = listShopsInRange(mergeShops(sourceShops).shops, DEFAULT_POSITION, rangeM).map(
    ({ shop }) => shop,
  );

  function buildEntries(shopIndexes: number[]): ShopListEntry[] {
    return shops
      .filter((_, index) => shopIndexes.includes(index))
      .map((shop) => ({ shopId: shop.id, addedAt: seedTime.toISOString() }));
  }

  await writeSnapshots(
    connection,
    shops.map((shop) => ({ shop, isUnlisted: false })),
  );
  await writeRecords(connection, buildSampleDiary(shops, toCalendarDate(seedTime), recordCount));
  await insertListEntries(connection, "saved", buildEntries(SAVED_SHOP_INDEXES));
  await insertListEntries(connection, "hidden", buildEntries(HIDDEN_SHOP_INDEXES));
}

/** Fills an empty database with the scenario's settings, diary and cache. */
export async function seedDatabase(
  database: Database,
  scenario: Scenario,
  currentTime: Date,
): Promise<void> {
  const { recordCount, cachedOrigin, sql } = scenario;
  const seedTime = new Date(currentTime.getTime() - SEED_AGE_MS);
  const entries = await fetchCacheEntries(scenario, ORIGINS[cachedOrigin ?? "current"], seedTime);
  const settings = {
    ...DEFAULT_SETTINGS,
    notifPromptShown: true,
    reminderOn: true,
    ...scenario.settings,
  };

  await migrateDatabase(database);
  await database.runTask(async (connection) => {
    await writePreference(connection, "settings", settings);
    if (recordCount) {
      await seedDiary(
        connection,
        entries.flatMap((entry) => entry.shops),
        recordCount,
        seedTime,
      );
    }
    for (const entry of cachedOrigin ? entries : []) await writeCacheEntry(connection, entry);
    if (sql) await connection.execAsync(sql);
  });
}

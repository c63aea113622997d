import { randomUUID } from "node:crypto";

import type { LunchRecord } from "@/domain/diary/lunchRecord";
import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings/settings";
import type { FileService, Services } from "@/services/services";
import { migrateDatabase } from "@/services/storage/migrations";
import { writePreference } from "@/services/storage/preferenceRepository";
import { writeRecords } from "@/services/storage/recordRepository";

import { buildStandInShop } from "./builders";
import { createFakePlaceSearch, createFakeRouter } from "./fakePlaces";
import {
  createStandInServer,
  createStandInSources,
  type StandInOptions,
} from "../../dev/shops/standInSources";
import { createFakeConnectivity } from "../../dev/standIns/fakeConnectivity";
import { createFakeLocation, type FakeLocationState } from "../../dev/standIns/fakeLocation";
import {
  createFakeReminderScheduler,
  type FakeReminderState,
} from "../../dev/standIns/fakeReminderScheduler";
import { createMemoryDatabase } from "../../dev/standIns/memoryDatabase";

/** The shop that a test gets unless it names its own. Both sources list it. */
export const AOBA = buildStandInShop({
  number: 1,
  name: "Aoba",
  genre: "ramen",
  sourceIds: ["A", "B"],
});
export const AOBA_ID = "A:J000000001";

export type TestOptions = Partial<StandInOptions> & {
  settings?: Partial<Settings>;
  records?: LunchRecord[];
  location?: Partial<FakeLocationState>;
  reminder?: Partial<FakeReminderState>;
  isOffline?: boolean;
  /** Leaves the database without a schema or settings. */
  isFreshInstall?: boolean;
};

const createAsyncMock = () => jest.fn().mockResolvedValue(undefined);

export async function createTestServices({
  settings,
  records = [],
  location,
  reminder,
  isOffline,
  isFreshInstall,
  ...serverOptions
}: TestOptions = {}) {
  const clock = { getCurrentTime: () => new Date() };
  const server = createStandInServer({ shops: [AOBA], ...serverOptions });
  const database = createMemoryDatabase();
  const permissionStatus = isFreshInstall ? "undetermined" : "granted";

  await migrateDatabase(database, isFreshInstall ? [] : undefined);
  if (!isFreshInstall) {
    await database.runTask(async (connection) => {
      await writePreference(connection, "settings", {
        ...DEFAULT_SETTINGS,
        notifPromptShown: true,
        ...settings,
      });
      await writeRecords(connection, records);
    });
  }

  const services = {
    shopSources: createStandInSources(server, clock),
    placeSearch: createFakePlaceSearch(),
    router: createFakeRouter(),
    reminderScheduler: createFakeReminderScheduler({ permissionStatus, ...reminder }),
    location: createFakeLocation({ permissionStatus, ...location }),
    connectivity: createFakeConnectivity(isOffline),
    database,
    imageSharing: { canSendText: true, shareView: createAsyncMock() },
    files: {
      shareJsonFile: createAsyncMock(),
      pickFile: jest.fn(),
      deleteTemporaryFiles: createAsyncMock(),
    },
    links: {
      openWebPage: createAsyncMock(),
      openWalkingDirections: createAsyncMock(),
      openAppSettings: createAsyncMock(),
      openLocationSettings: createAsyncMock(),
    },
    clock,
    generateId: randomUUID,
    MapView: null,
    DatePicker: () => null,
  } satisfies Services;
  return { ...services, server };
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

export function setPickedFile(files: FileService, text: string) {
  const bytes = Buffer.from(text);
  jest
    .mocked(files.pickFile)
    .mockResolvedValue({ sizeBytes: bytes.length, readBytes: async () => bytes });
}

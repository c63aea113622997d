import { MINUTE_MS } from "@/lib/time";

import type { Scenario } from "./scenario";
import { buildDenseShops, SAMPLE_SHOPS } from "../shops/sampleShops";
import { DEFAULT_POSITION } from "../standIns/fakeLocation";

const PHOTO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="238" height="238">
  <path fill="#7A4E2D" d="M0 0h238v238H0z"/><path stroke="#653E22" stroke-width="3" d="M0 50h238M0 120h238M0 190h238"/>
  <circle cx="119" cy="119" r="92" fill="#F8F4EA"/><circle cx="119" cy="119" r="74" fill="#C9772F"/>
  <circle cx="94" cy="102" r="30" fill="#FFFDF6"/><circle cx="94" cy="102" r="14" fill="#F6B21B"/>
  <circle cx="148" cy="140" r="27" fill="#E9B79C"/><circle cx="146" cy="88" r="15" fill="#4E9A3B"/></svg>`;

const FIRST_LAUNCH = {
  settings: { notifPromptShown: false, reminderOn: false },
  location: { permissionStatus: "undetermined" },
  reminder: { permissionStatus: "undetermined" },
} satisfies Scenario;

const DENSE_AREA = {
  server: { shops: buildDenseShops(900) },
  settings: { maxResults: 100 },
} satisfies Scenario;

function rejectAsOffline(): Promise<never> {
  return Promise.reject(new Error("offline"));
}

function CrashingMap(): never {
  throw new Error("The render-error scenario throws when a map is shown");
}

export const SCENARIOS = {
  default: { isPersistent: true },
  ready: {},

  "first-launch": FIRST_LAUNCH,
  "location-denied": { ...FIRST_LAUNCH, location: { permissionStatus: "denied" } },
  "notification-prompt": { ...FIRST_LAUNCH, location: {} },
  "notifications-denied": { reminder: { permissionStatus: "denied" } },
  "inexact-alarms": { reminder: { needsExactAlarms: true } },

  "last-known-location": {
    location: {
      positionResult: { kind: "lastKnown", position: DEFAULT_POSITION, ageMs: 25 * MINUTE_MS },
    },
  },
  "approximate-location": { location: { isApproximate: true } },
  "no-position": { location: { positionResult: { kind: "unavailable" } } },
  "location-services-off": { location: { positionResult: { kind: "servicesOff" } } },

  loading: { server: { modes: { A: "stalled", B: "stalled" } } },
  "slow-source": { server: { modes: { B: "slow" } } },
  "stalled-source": { server: { modes: { B: "stalled" } } },
  "one-source-failed": { server: { modes: { B: "refusing" } } },
  "all-sources-failed": { server: { modes: { A: "refusing", B: "refusing" } } },
  "refresh-failed": {
    server: { modes: { A: "refusing", B: "refusing" } },
    cachedOrigin: "current",
  },
  empty: { server: { modes: { A: "empty", B: "empty" } }, settings: { rangeM: 300 } },
  "empty-at-max-range": {
    server: { modes: { A: "empty", B: "refusing" } },
    settings: { rangeM: 3000 },
  },
  "no-keys": { server: { modes: { A: "noKey", B: "noKey" } } },
  "hot-pepper-only": { server: { modes: { B: "noKey" } } },
  "dense-area": DENSE_AREA,
  photos: {
    server: {
      shops: SAMPLE_SHOPS.map((shop) => ({
        ...shop,
        photoUrl: `data:image/svg+xml;base64,${btoa(PHOTO_SVG)}`,
      })),
    },
  },
  "before-opening": { startTime: "09:30" },
  afternoon: { startTime: "15:30" },

  offline: { isOffline: true, cachedOrigin: "current", recordCount: 74 },
  "offline-elsewhere": { isOffline: true, cachedOrigin: "place" },
  "offline-no-cache": { isOffline: true },

  diary: { recordCount: 74 },
  "ten-year-diary": { ...DENSE_AREA, recordCount: 2500 },
  "no-picks": { server: { shops: SAMPLE_SHOPS.slice(0, 1) }, recordCount: 1 },
  "unlisted-shops": {
    server: { modes: { A: "empty", B: "empty" } },
    recordCount: 3,
    sql: "UPDATE shop_snapshots SET shop_json = json_set(shop_json, '$.fetchedAt', '2026-01-01T00:00:00Z')",
  },

  "no-maps-key": { overrides: { MapView: null } },
  "lookups-failed": {
    overrides: {
      placeSearch: { preloadIndex: rejectAsOffline, suggest: rejectAsOffline },
      router: { walk: rejectAsOffline },
    },
  },
  "render-error": { overrides: { MapView: CrashingMap } },
  "read-only-database": { recordCount: 3, sql: "PRAGMA query_only = ON" },
  "migration-failed": { sql: "PRAGMA user_version = 0" },
  "newer-database": { sql: "PRAGMA user_version = 999" },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

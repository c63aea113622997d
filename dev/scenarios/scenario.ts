import type { Settings } from "@/domain/settings/settings";
import type { Services } from "@/services/services";

import type { StandInOptions } from "../shops/standInSources";
import type { FakeLocationState } from "../standIns/fakeLocation";
import type { FakeReminderState } from "../standIns/fakeReminderScheduler";

/** A starting state. With no field set, the app opens on Top with an empty diary. */
export type Scenario = {
  /** Keeps the database between launches and seeds nothing. */
  isPersistent?: boolean;
  /** HH:MM today in Japan. The clock runs on from there. */
  startTime?: string;
  server?: Partial<StandInOptions>;
  location?: Partial<FakeLocationState>;
  reminder?: Partial<FakeReminderState>;
  isOffline?: boolean;
  settings?: Partial<Settings>;
  /** Also seeds saved and hidden shops. */
  recordCount?: number;
  /** Seeds a 20-minute-old cache entry for the default position or for another place. */
  cachedOrigin?: "current" | "place";
  /** Runs after seeding. */
  sql?: string;
  overrides?: Partial<Services>;
};

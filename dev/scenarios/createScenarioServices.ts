import { HOUR_MS } from "@/lib/time";
import type { Clock } from "@/services/clock";
import { openSqliteConnection } from "@/services/device/sqliteConnection";
import type { Services } from "@/services/services";
import { createDatabase } from "@/services/storage/database";
import { openDatabaseAsync } from "expo-sqlite";

import type { Scenario } from "./scenario";
import { seedDatabase } from "./seedDatabase";
import type { Host } from "../hosts/host";
import { createStandInServer, createStandInSources } from "../shops/standInSources";
import { createFakeConnectivity } from "../standIns/fakeConnectivity";
import { createFakeLocation } from "../standIns/fakeLocation";
import { createFakeReminderScheduler } from "../standIns/fakeReminderScheduler";

const DEFAULT_START_TIME = "11:40";
const DEFAULT_LATENCY_MS = 300;

// A different file from the production entry's, which may be installed on the same phone.
const persistentDatabase = createDatabase(() => openSqliteConnection("hirudoki-dev.db"));

function createRunningClock(startTime: string): Clock {
  const japanDate = new Date(Date.now() + 9 * HOUR_MS).toISOString().slice(0, 10);
  const offsetMs = Date.parse(`${japanDate}T${startTime}:00+09:00`) - Date.now();
  return { getCurrentTime: () => new Date(Date.now() + offsetMs) };
}

export async function createScenarioServices(scenario: Scenario, host: Host): Promise<Services> {
  const clock = createRunningClock(scenario.startTime ?? DEFAULT_START_TIME);
  const server = createStandInServer({ latencyMs: DEFAULT_LATENCY_MS, ...scenario.server });
  const services = { ...host.services, clock, shopSources: createStandInSources(server, clock) };
  if (scenario.isPersistent) return { ...services, database: persistentDatabase };

  const database = createDatabase(() => openDatabaseAsync(":memory:", { useNewConnection: true }));
  await seedDatabase(database, scenario, clock.getCurrentTime());
  return {
    ...services,
    database,
    location: createFakeLocation(scenario.location),
    reminderScheduler: createFakeReminderScheduler(scenario.reminder),
    connectivity: scenario.isOffline ? createFakeConnectivity(true) : services.connectivity,
    ...scenario.overrides,
  };
}

import type { Place } from "@/domain/geo/place";
import type { Settings } from "@/domain/settings/settings";

import type { SqlConnection } from "./database";

type Preferences = { settings: Settings; recentPlaces: Place[] };

export async function readPreference<Key extends keyof Preferences>(
  connection: SqlConnection,
  key: Key,
): Promise<Preferences[Key] | undefined> {
  const [row] = await connection.getAllAsync<{ value_json: string }>(
    "SELECT value_json FROM preferences WHERE key = ?",
    [key],
  );
  return row && JSON.parse(row.value_json);
}

export async function writePreference<Key extends keyof Preferences>(
  connection: SqlConnection,
  key: Key,
  value: Preferences[Key],
): Promise<void> {
  await connection.runAsync("INSERT OR REPLACE INTO preferences (key, value_json) VALUES (?, ?)", [
    key,
    JSON.stringify(value),
  ]);
}

import type { Database } from "./database";

/** Script N takes the schema from version N to N + 1. Append only: never edit a released script. */
const MIGRATIONS = [
  `CREATE TABLE preferences (
     key TEXT PRIMARY KEY,
     value_json TEXT NOT NULL
   ) STRICT;

   CREATE TABLE lunch_records (
     id TEXT PRIMARY KEY,
     shop_id TEXT NOT NULL,
     shop_name TEXT NOT NULL,
     date TEXT NOT NULL,
     menu TEXT NOT NULL,
     price INTEGER,
     rating INTEGER NOT NULL,
     category TEXT NOT NULL,
     note TEXT NOT NULL,
     created_at TEXT NOT NULL,
     updated_at TEXT NOT NULL
   ) STRICT;

   CREATE TABLE shop_list_entries (
     list_name TEXT NOT NULL,
     shop_id TEXT NOT NULL,
     added_at TEXT NOT NULL,
     PRIMARY KEY (list_name, shop_id)
   ) STRICT;

   CREATE TABLE shop_snapshots (
     shop_id TEXT PRIMARY KEY,
     shop_json TEXT NOT NULL,
     is_unlisted INTEGER NOT NULL
   ) STRICT;

   CREATE TABLE shop_aliases (
     alias_id TEXT PRIMARY KEY,
     canonical_id TEXT NOT NULL
   ) STRICT;

   CREATE TABLE shop_cache (
     cache_key TEXT NOT NULL,
     source_id TEXT NOT NULL,
     fetched_at_ms INTEGER NOT NULL,
     entry_json TEXT NOT NULL,
     PRIMARY KEY (cache_key, source_id)
   ) STRICT;`,
];

export class NewerDatabaseError extends Error {
  override name = "NewerDatabaseError";
}

/** Each script commits together with its version, so a failed one changes nothing. */
export async function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  const [row] = await database.runTask((connection) =>
    connection.getAllAsync<{ user_version: number }>("PRAGMA user_version", []),
  );
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(
      `Database version ${storedVersion} is newer than the supported version ${migrations.length}`,
    );
  }

  for (const [fromVersion, script] of migrations.entries()) {
    if (fromVersion < storedVersion) continue;
    await database.runTransaction(async (connection) => {
      await connection.execAsync(script);
      await connection.execAsync(`PRAGMA user_version = ${fromVersion + 1}`);
    });
  }
}

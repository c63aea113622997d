import type { SqlConnection } from "./database";

export async function deleteAllRows(connection: SqlConnection): Promise<void> {
  const tables = await connection.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  );
  for (const { name } of tables) await connection.execAsync(`DELETE FROM "${name}"`);
}

/** Deleted text stays in free pages and in the write-ahead log until this runs. */
export function purgeDeletedRows(connection: SqlConnection): Promise<void> {
  return connection.execAsync("VACUUM; PRAGMA wal_checkpoint(TRUNCATE);");
}

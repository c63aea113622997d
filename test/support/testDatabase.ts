import type { Database } from "@/services/storage/database";

export function runSql(database: Database, sql: string) {
  return database.runTask((connection) => connection.getAllAsync(sql, []));
}

export function rejectWrites(database: Database) {
  return runSql(database, "PRAGMA query_only = ON");
}

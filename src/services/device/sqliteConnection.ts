import { openDatabaseAsync } from "expo-sqlite";

import type { SqlConnection } from "../storage/database";

const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA secure_delete = ON;
  PRAGMA foreign_keys = ON;`;

export async function openSqliteConnection(databaseName: string): Promise<SqlConnection> {
  const connection = await openDatabaseAsync(databaseName);
  try {
    await connection.execAsync(CONNECTION_PRAGMAS);
    return connection;
  } catch (error) {
    // A retry opens the database again, and must not find this handle still open.
    await connection.closeAsync();
    throw error;
  }
}

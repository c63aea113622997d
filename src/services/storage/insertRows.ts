import { splitIntoChunks } from "@/lib/arrays";

import type { SqlConnection, SqlValue } from "./database";

// Keeps a statement well below SQLite's limit of 32,766 parameters.
const ROWS_PER_STATEMENT = 500;

/** Appends a VALUES clause to `insertClause` and binds `rows`, in few calls to the native module. */
export async function insertRows(
  connection: SqlConnection,
  insertClause: string,
  rows: SqlValue[][],
): Promise<void> {
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    const placeholders = chunk.map((row) => `(${row.map(() => "?").join(", ")})`).join(", ");
    await connection.runAsync(`${insertClause} VALUES ${placeholders}`, chunk.flat());
  }
}

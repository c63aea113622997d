import {
  createDatabase,
  type Database,
  type SqlConnection,
  type SqlValue,
} from "@/services/storage/database";
import initSqlJs from "sql.js";

async function openSqlJsConnection(): Promise<SqlConnection> {
  const sqlite = new (await initSqlJs()).Database();

  return {
    async execAsync(script) {
      sqlite.exec(script);
    },
    async runAsync(sql, parameters) {
      sqlite.run(sql, parameters);
    },
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      const statement = sqlite.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
    async withTransactionAsync(task) {
      sqlite.exec("BEGIN");
      try {
        await task();
        sqlite.exec("COMMIT");
      } catch (error) {
        sqlite.exec("ROLLBACK");
        throw error;
      }
    },
  };
}

/** Real SQLite for Node, in memory and with no schema yet. */
export function createMemoryDatabase(): Database {
  return createDatabase(openSqlJsConnection);
}

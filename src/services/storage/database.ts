import { createTaskQueue } from "@/lib/taskQueue";

export type SqlValue = string | number | null;

/** The part of expo-sqlite's SQLiteDatabase that the app uses. */
export type SqlConnection = {
  execAsync: (script: string) => Promise<void>;
  runAsync: (sql: string, parameters: SqlValue[]) => Promise<unknown>;
  getAllAsync: <Row>(sql: string, parameters: SqlValue[]) => Promise<Row[]>;
  withTransactionAsync: (task: () => Promise<void>) => Promise<void>;
};

type SqlTask<Result> = (connection: SqlConnection) => Promise<Result>;

/** Gives each task exclusive use of the connection. A task must not call the Database again. */
export type Database = {
  runTask: <Result>(task: SqlTask<Result>) => Promise<Result>;
  /** Rolls back if `task` rejects. */
  runTransaction: (task: SqlTask<void>) => Promise<void>;
};

/**
 * Opens the connection on first use, and again after a failed attempt. Tasks are queued because
 * `withTransactionAsync` would otherwise include unrelated concurrent statements.
 */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const enqueueTask = createTaskQueue();
  let openedConnection: SqlConnection | null = null;

  function runTask<Result>(task: SqlTask<Result>): Promise<Result> {
    return enqueueTask(async () => {
      openedConnection ??= await openConnection();
      return task(openedConnection);
    });
  }

  return {
    runTask,
    runTransaction: (task) =>
      runTask((connection) => connection.withTransactionAsync(() => task(connection))),
  };
}

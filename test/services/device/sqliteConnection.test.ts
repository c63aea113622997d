import { openDatabaseAsync } from "expo-sqlite";

import { openSqliteConnection } from "@/services/device/sqliteConnection";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

function createNativeDatabase() {
  const database = { execAsync: jest.fn(), closeAsync: jest.fn() };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database as never);
  return database;
}

test("sets the pragmas that expo-sqlite leaves unset", async () => {
  const database = createNativeDatabase();

  await openSqliteConnection("test.db");

  expect(database.execAsync.mock.lastCall[0].match(/\w+ = \w+/g)).toEqual([
    "busy_timeout = 5000",
    "journal_mode = WAL",
    "secure_delete = ON",
    "foreign_keys = ON",
  ]);
});

test("closes a database that cannot be configured", async () => {
  const database = createNativeDatabase();
  database.execAsync.mockRejectedValue(new Error("file is not a database"));

  await expect(openSqliteConnection("test.db")).rejects.toThrow("file is not a database");

  expect(database.closeAsync).toHaveBeenCalledTimes(1);
});

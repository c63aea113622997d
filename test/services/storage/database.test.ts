import { createDatabase } from "@/services/storage/database";

import { createMemoryDatabase } from "../../../dev/standIns/memoryDatabase";
import { runSql } from "../../support/testDatabase";

test("a rollback does not undo a statement that was issued during the transaction", async () => {
  const database = createMemoryDatabase();
  await runSql(database, "CREATE TABLE items (name TEXT)");

  await Promise.allSettled([
    database.runTransaction(async (connection) => {
      await connection.execAsync("INSERT INTO items VALUES ('rolled back')");
      throw new Error("Transaction failed");
    }),
    runSql(database, "INSERT INTO items VALUES ('concurrent')"),
  ]);

  expect(await runSql(database, "SELECT name FROM items")).toEqual([{ name: "concurrent" }]);
});

test("opens the connection once for concurrent tasks", async () => {
  const openConnection = jest.fn().mockResolvedValue({});
  const database = createDatabase(openConnection);

  await Promise.all([database.runTask(async () => 1), database.runTask(async () => 2)]);

  expect(openConnection).toHaveBeenCalledTimes(1);
});

test("opens the connection again after a failed attempt", async () => {
  const database = createDatabase(
    jest.fn().mockRejectedValueOnce(new Error("Disk busy")).mockResolvedValue({}),
  );
  await expect(database.runTask(async () => "first")).rejects.toThrow("Disk busy");

  expect(await database.runTask(async () => "second")).toBe("second");
});

import { migrateDatabase } from "@/services/storage/migrations";

import { createMemoryDatabase } from "../../../dev/standIns/memoryDatabase";
import { runSql } from "../../support/testDatabase";

const FIRST_SCRIPT = "CREATE TABLE items (name TEXT); INSERT INTO items VALUES ('udon');";

async function createVersion1Database() {
  const database = createMemoryDatabase();
  await migrateDatabase(database, [FIRST_SCRIPT]);
  return database;
}

test("runs only the scripts after the stored version", async () => {
  const database = await createVersion1Database();

  await migrateDatabase(database, [FIRST_SCRIPT, "ALTER TABLE items ADD price INTEGER"]);

  expect(await runSql(database, "SELECT * FROM items")).toEqual([{ name: "udon", price: null }]);
});

test("a failed script changes neither the data nor the version", async () => {
  const database = await createVersion1Database();

  await expect(
    migrateDatabase(database, [FIRST_SCRIPT, "DELETE FROM items; NOT SQL;"]),
  ).rejects.toThrow("syntax error");

  expect(await runSql(database, "SELECT * FROM items, pragma_user_version")).toEqual([
    { name: "udon", user_version: 1 },
  ]);
});

test("rejects a database that is newer than the app", async () => {
  const database = await createVersion1Database();

  await expect(migrateDatabase(database, [])).rejects.toThrow(
    "Database version 1 is newer than the supported version 0",
  );
});

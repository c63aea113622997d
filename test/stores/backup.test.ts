import fc from "fast-check";

import type { LunchRecord } from "@/domain/diary/lunchRecord";
import { sortRecords } from "@/domain/diary/sortRecords";

import { PROPERTY_OPTIONS, recordArbitrary } from "../support/arbitraries";
import { buildBackupJson, buildRecord } from "../support/builders";
import { startStores } from "../support/startStores";
import { runSql } from "../support/testDatabase";
import { AOBA_ID, setPickedFile } from "../support/testServices";

type App = Awaited<ReturnType<typeof startStores>>;

async function exportJson({ services, actions }: App): Promise<string> {
  await actions.exportBackup();
  return services.files.shareJsonFile.mock.lastCall[1];
}

function importJson({ services, actions }: App, json: string) {
  setPickedFile(services.files, json);
  return actions.importBackup();
}

function buildVersion(menu: string, updatedDay: string): LunchRecord {
  return buildRecord({ id: "same", menu, updatedAt: `2027-01-${updatedDay}T00:00:00.000Z` });
}

test("export, then import into an empty database, gives the same diary", async () => {
  const diary = fc.uniqueArray(recordArbitrary, { selector: (record) => record.id });

  await fc.assert(
    fc.asyncProperty(diary, async (records) => {
      const json = await exportJson(await startStores({ records }));
      const newPhone = await startStores();

      await importJson(newPhone, json);

      expect(newPhone.stores.diary.getState().records).toEqual(sortRecords(records, "date"));
    }),
    { ...PROPERTY_OPTIONS, numRuns: 50 },
  );
});

test.each(["savedShops", "hiddenShops"] as const)(
  "a backup carries %s to another phone",
  async (listName) => {
    const oldPhone = await startStores();
    await oldPhone.stores[listName].getState().addShop(AOBA_ID);
    const newPhone = await startStores({ shops: [] });

    await importJson(newPhone, await exportJson(oldPhone));

    expect(newPhone.stores[listName].getState().entries).toEqual([
      { shopId: AOBA_ID, addedAt: "2027-01-12T02:40:00.000Z" },
    ]);
  },
);

test("a backup holds only a shop's id, name, genre and position", async () => {
  const app = await startStores();
  await app.stores.savedShops.getState().addShop(AOBA_ID);

  const { shops } = JSON.parse(await exportJson(app));

  expect(Object.keys(shops[0])).toEqual(["id", "name", "genre", "lat", "lng"]);
});

test.each([
  ["later", "06", "Imported"],
  ["equal", "05", "Local"],
  ["earlier", "04", "Local"],
])(
  "an imported updatedAt that is %s (day %s) leaves the %s version",
  async (_relation, importedDay, expectedMenu) => {
    const app = await startStores({ records: [buildVersion("Local", "05")] });

    await importJson(app, buildBackupJson({ records: [buildVersion("Imported", importedDay)] }));

    expect(app.stores.diary.getState().records).toMatchObject([{ menu: expectedMenu }]);
  },
);

test("of two versions in one file, the later one is imported", async () => {
  const app = await startStores();

  await importJson(
    app,
    buildBackupJson({ records: [buildVersion("Later", "06"), buildVersion("Earlier", "05")] }),
  );

  expect(app.stores.diary.getState().records).toMatchObject([{ menu: "Later" }]);
});

test("a file over 50 MB is rejected without being read", async () => {
  const { services, actions } = await startStores();
  services.files.pickFile.mockResolvedValue({
    sizeBytes: 50_000_001,
    readBytes: () => Promise.reject(new Error("Read")),
  });

  expect(await actions.importBackup()).toEqual({ kind: "rejected", error: { kind: "tooLarge" } });
});

test("an import that fails part-way writes nothing", async () => {
  const app = await startStores();
  await runSql(app.services.database, "DROP TABLE shop_snapshots");

  await expect(importJson(app, buildBackupJson({ records: [buildRecord()] }))).rejects.toThrow(
    "no such table",
  );

  expect(await runSql(app.services.database, "SELECT * FROM lunch_records")).toEqual([]);
});

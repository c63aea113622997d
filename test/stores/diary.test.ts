import { buildRecord } from "../support/builders";
import { startStores, startStoresWith } from "../support/startStores";

const { id, createdAt, updatedAt, ...FIELDS } = buildRecord({ menu: "Udon" });

test("a saved record survives a restart", async () => {
  const { services, stores } = await startStores();
  await stores.diary.getState().addRecord(FIELDS);

  const restartedApp = await startStoresWith(services);

  expect(restartedApp.stores.diary.getState().records).toMatchObject([
    { menu: "Udon", createdAt: "2027-01-12T02:40:00.000Z" },
  ]);
});

test("saving one record does not reload the others", async () => {
  const { stores } = await startStores({ records: [buildRecord({ date: "2026-01-01" })] });
  const [loadedRecord] = stores.diary.getState().records;

  await stores.diary.getState().addRecord(FIELDS);

  expect(stores.diary.getState().records[1]).toBe(loadedRecord);
});

test("an edit advances updatedAt even if the clock went backwards", async () => {
  const record = buildRecord({ updatedAt: "2027-06-01T00:00:00.000Z" });
  const { stores } = await startStores({ records: [record] });

  const editedRecord = await stores.diary.getState().updateRecord(record, FIELDS);

  expect(editedRecord.updatedAt).toBe("2027-06-01T00:00:00.001Z");
});

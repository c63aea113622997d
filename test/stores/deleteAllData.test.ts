import { buildRecord } from "../support/builders";
import { STATIONS } from "../support/fakePlaces";
import { startStores } from "../support/startStores";
import { runSql } from "../support/testDatabase";
import { AOBA_ID } from "../support/testServices";

async function deleteDataOfUsedApp() {
  const app = await startStores({ records: [buildRecord()], settings: { rangeM: 500 } });
  await app.stores.savedShops.getState().addShop(AOBA_ID);
  await app.actions.updateReminder({ reminderOn: true });
  app.stores.origin.getState().selectPlace(STATIONS[0]!);

  await app.actions.deleteAllData();
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

test.each(["lunch_records", "shop_list_entries", "shop_snapshots", "shop_aliases", "shop_cache"])(
  "empties %s",
  async (tableName) => {
    const { services } = await deleteDataOfUsedApp();

    expect(await runSql(services.database, `SELECT * FROM ${tableName}`)).toEqual([]);
  },
);

test("resets the settings except notifPromptShown", async () => {
  const { stores } = await deleteDataOfUsedApp();

  expect(stores.settings.getState().settings).toMatchObject({
    rangeM: 1000,
    reminderOn: false,
    notifPromptShown: true,
  });
});

test("forgets the recent places", async () => {
  const { stores } = await deleteDataOfUsedApp();

  expect(stores.origin.getState().recentPlaces).toEqual([]);
});

test("cancels the reminder", async () => {
  const { services } = await deleteDataOfUsedApp();

  expect(services.reminderScheduler.state.scheduledReminders).toEqual([]);
});

test("deletes the temporary share files", async () => {
  const { services } = await deleteDataOfUsedApp();

  expect(services.files.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});

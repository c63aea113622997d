import { buildRecord } from "../support/builders";
import { startStores, startStoresWith } from "../support/startStores";
import { runSql } from "../support/testDatabase";
import { AOBA, AOBA_ID } from "../support/testServices";

test("a later fetch updates a stored snapshot", async () => {
  const { services, stores, actions } = await startStores();
  await stores.savedShops.getState().addShop(AOBA_ID);
  services.server.options.shops = [{ ...AOBA, lunchPrice: 1100 }];

  await actions.refreshNearby();

  const prices = await runSql(
    services.database,
    "SELECT DISTINCT shop_json ->> 'avgBudget' AS price FROM shop_snapshots",
  );
  expect(prices).toEqual([{ price: 1100 }]);
});

test("a launch deletes the snapshots of a shop that is no longer saved", async () => {
  const { services, stores } = await startStores();
  await stores.savedShops.getState().addShop(AOBA_ID);
  await stores.savedShops.getState().removeShop(AOBA_ID);

  await startStoresWith(services);

  expect(await runSql(services.database, "SELECT shop_id FROM shop_snapshots")).toEqual([]);
});

test.each([AOBA_ID, "B:g000001"])(
  "a launch keeps both snapshots of a shop recorded as %s",
  async (shopId) => {
    const { services, stores } = await startStores();
    await stores.diary.getState().putRecord(buildRecord({ shopId }));

    await startStoresWith(services);

    expect(await runSql(services.database, "SELECT shop_id FROM shop_snapshots")).toHaveLength(2);
  },
);

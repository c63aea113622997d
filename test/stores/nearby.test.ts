import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/lib/time";

import { buildStandInShop } from "../support/builders";
import { startStores, startStoresWith } from "../support/startStores";
import { rejectWrites, runSql } from "../support/testDatabase";

test("a launch requests each source once", async () => {
  const { services } = await startStores();

  expect(services.server.requests.map((request) => request.hostname)).toEqual([
    "webservice.recruit.co.jp",
    "api.gnavi.co.jp",
  ]);
});

test("a source without a key is never requested", async () => {
  const { services } = await startStores({ modes: { B: "noKey" } });

  expect(services.server.requests.map((request) => request.hostname)).toEqual([
    "webservice.recruit.co.jp",
  ]);
});

test.each([
  ["9 minutes later", 9 * MINUTE_MS, 0],
  ["10 minutes later", 10 * MINUTE_MS, 2],
  ["after the clock went back an hour", -HOUR_MS, 2],
])("a launch %s (%i ms) makes %i requests", async (_moment, elapsedMs, expectedRequestCount) => {
  const { services } = await startStores();
  services.server.requests.length = 0;
  jest.setSystemTime(Date.now() + elapsedMs);

  await startStoresWith(services);

  expect(services.server.requests).toHaveLength(expectedRequestCount);
});

test("positions that round to the same 3 decimals share a cache entry", async () => {
  const { services } = await startStores({
    location: { positionResult: { kind: "fix", position: { lat: 35.6801, lng: 139.7701 } } },
  });
  services.server.requests.length = 0;
  services.location.state.positionResult = {
    kind: "fix",
    position: { lat: 35.6804, lng: 139.7698 },
  };

  await startStoresWith(services);

  expect(services.server.requests).toEqual([]);
});

test("turning a source off applies to the cached shops", async () => {
  const shops = [
    buildStandInShop({ name: "From A" }),
    buildStandInShop({ name: "From B", sourceIds: ["B"] }),
  ];
  const { services, stores, getNearbyNames } = await startStores({ shops });
  services.server.options.shops = [];

  await stores.settings.getState().updateSettings({ sources: ["B"] });
  await jest.advanceTimersByTimeAsync(0);

  expect(getNearbyNames()).toEqual(["From B"]);
});

test("a stale entry is shown while it refreshes", async () => {
  const { services } = await startStores();
  Object.assign(services.server.options, { shops: [], latencyMs: 3000 });
  jest.setSystemTime(Date.now() + HOUR_MS);

  const { getNearbyNames } = await startStoresWith(services);

  expect(getNearbyNames()).toEqual(["Aoba"]);
});

test("cache entries are deleted after 24 hours", async () => {
  const { services } = await startStores();
  services.connectivity.setOffline(true);
  jest.setSystemTime(Date.now() + DAY_MS);

  await startStoresWith(services);

  expect(await runSql(services.database, "SELECT * FROM shop_cache")).toEqual([]);
});

test("shops still load when the cache cannot be written", async () => {
  const { services, actions, getNearbyNames } = await startStores();
  services.server.options.shops = [buildStandInShop({ name: "Newly listed" })];
  await rejectWrites(services.database);

  await actions.refreshNearby();

  expect(getNearbyNames()).toEqual(["Newly listed"]);
});

test.each([
  [59_000, 0],
  [60_000, 1],
])("a foreground %i ms after a fix requests %i positions", async (elapsedMs, expectedCallCount) => {
  const { services, actions } = await startStores();
  const getPosition = jest.spyOn(services.location, "getPosition");
  jest.setSystemTime(Date.now() + elapsedMs);

  await actions.resumeApp();

  expect(getPosition).toHaveBeenCalledTimes(expectedCallCount);
});

import { createActions } from "@/stores/actions/createActions";
import { createStores } from "@/stores/createStores";

import { START_TIME } from "./builders";
import { createTestServices, type TestOptions, type TestServices } from "./testServices";

/** Runs the app's stores without a UI. Calling it again with the same services is a restart. */
export async function startStoresWith(services: TestServices) {
  const stores = createStores(services);
  const actions = createActions(services, stores);
  stores.connectivity.getState().startMonitoring();
  actions.watchNearbyRequest();
  await actions.startApp();
  await jest.advanceTimersByTimeAsync(0);

  const getNearbyNames = () => stores.nearby.getState().result?.shops.map((shop) => shop.name);
  return { services, stores, actions, getNearbyNames };
}

export async function startStores(options?: TestOptions) {
  jest.useFakeTimers({ now: new Date(START_TIME), doNotFake: ["nextTick", "queueMicrotask"] });
  return startStoresWith(await createTestServices(options));
}

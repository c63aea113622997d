import type { NearbyRequest } from "@/services/nearbyShops";
import type { Services } from "@/services/services";
import { getActiveSourceIds } from "@/services/shopSources/activeSources";

import type { Stores } from "../createStores";

export type NearbyActions = {
  /** Reloads whenever the origin, range, sources or connectivity change. Returns a stop function. */
  watchNearbyRequest: () => () => void;
  /** Updates the position and the shops if they are stale. */
  updateNearby: () => Promise<void>;
  /** Pull to refresh and retry: takes a new position and bypasses the cache. */
  refreshNearby: () => Promise<void>;
};

export function createNearbyActions(services: Services, stores: Stores): NearbyActions {
  let latestRequestJson = "";

  function buildRequest(): NearbyRequest {
    const { rangeM, sources } = stores.settings.getState().settings;
    return {
      origin: stores.origin.getState().origin,
      rangeM,
      sourceIds: getActiveSourceIds(services.shopSources, sources),
      isOffline: stores.connectivity.getState().isOffline,
    };
  }

  function loadShops(options: { bypassCache: boolean }): Promise<void> {
    const request = buildRequest();
    latestRequestJson = JSON.stringify(request);
    return stores.nearby.getState().loadShops(request, options);
  }

  function loadIfRequestChanged(): void {
    const isIdle = stores.nearby.getState().status === "idle";
    if (isIdle || JSON.stringify(buildRequest()) === latestRequestJson) return;
    void loadShops({ bypassCache: false });
  }

  return {
    watchNearbyRequest() {
      const subscriptions = [stores.origin, stores.settings, stores.connectivity].map((store) =>
        store.subscribe(loadIfRequestChanged),
      );
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },

    async updateNearby() {
      if (stores.permissions.getState().location.status !== "granted") return;
      const positionUpdate = stores.origin.getState().updatePosition({ isUserInitiated: false });
      // Offline, the cache can be shown before the position is known.
      if (stores.nearby.getState().status === "idle") void loadShops({ bypassCache: false });
      await positionUpdate;
      if (stores.nearby.getState().status === "loaded") await loadShops({ bypassCache: false });
    },

    async refreshNearby() {
      await stores.origin.getState().updatePosition({ isUserInitiated: true });
      if (stores.nearby.getState().status !== "idle") await loadShops({ bypassCache: true });
    },
  };
}

import { useEffect, useEffectEvent } from "react";

import { useCatalogStore, useClockStore, useConnectivityStore } from "./storeHooks";
import { useActiveSourceIds } from "./useActiveSourceIds";

/** Refetches the shops' stale snapshots on mount, on reconnecting and when the date changes. */
export function useSnapshotRefresh(shopIds: string[]): void {
  const isOffline = useConnectivityStore((state) => state.isOffline);
  const today = useClockStore((state) => state.today);
  const refreshStaleShops = useCatalogStore((state) => state.refreshStaleShops);
  const sourceIds = useActiveSourceIds();
  const refreshShops = useEffectEvent(() => refreshStaleShops(shopIds, sourceIds));

  useEffect(() => {
    if (!isOffline) void refreshShops();
  }, [isOffline, today]);
}

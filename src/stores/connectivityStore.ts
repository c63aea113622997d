import { createStore, type StoreApi } from "zustand/vanilla";

import type { Services } from "@/services/services";

export type ConnectivityState = {
  isOffline: boolean;
  /** Returns the function that stops monitoring. */
  startMonitoring: () => () => void;
};

export function createConnectivityStore({ connectivity }: Services): StoreApi<ConnectivityState> {
  return createStore<ConnectivityState>((set) => ({
    isOffline: false,
    startMonitoring: () => connectivity.subscribe((isOffline) => set({ isOffline })),
  }));
}

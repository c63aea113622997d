import { useEffect } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";

import { MINUTE_MS } from "@/lib/time";

import type { AppContextValue } from "./appContext";

/** Starts the app and keeps it in step with the network, the foreground state and the clock. */
export function useAppLifecycle({ stores, actions }: AppContextValue): void {
  useEffect(() => {
    const stopMonitoring = stores.connectivity.getState().startMonitoring();
    const stopWatching = actions.watchNearbyRequest();
    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void actions.resumeApp();
    });
    void actions.startApp();

    return () => {
      stopMonitoring();
      stopWatching();
      appStateSubscription.remove();
      stores.nearby.getState().clearShops();
    };
  }, [stores, actions]);

  const currentTime = useStore(stores.clock, (state) => state.currentTime);
  useEffect(() => {
    const delayToNextMinuteMs = MINUTE_MS - (currentTime.getTime() % MINUTE_MS);
    const timer = setTimeout(stores.clock.getState().updateTime, delayToNextMinuteMs);
    return () => clearTimeout(timer);
  }, [stores, currentTime]);
}

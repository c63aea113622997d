import type { Connectivity } from "@/services/services";

export type FakeConnectivity = Connectivity & { setOffline: (isOffline: boolean) => void };

export function createFakeConnectivity(startsOffline = false): FakeConnectivity {
  const listeners = new Set<(isOffline: boolean) => void>();
  let isCurrentlyOffline = startsOffline;

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isCurrentlyOffline);
      return () => listeners.delete(listener);
    },
    setOffline(isOffline) {
      isCurrentlyOffline = isOffline;
      listeners.forEach((listener) => listener(isOffline));
    },
  };
}

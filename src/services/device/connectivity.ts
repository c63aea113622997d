import NetInfo from "@react-native-community/netinfo";

import type { Connectivity } from "../services";

export function createConnectivity(): Connectivity {
  // By default netinfo polls a Google server on iOS. Without that poll `isInternetReachable` is
  // always false, so only `isConnected` is read; its null means unknown.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected === false)),
  };
}

import NetInfo from "@react-native-community/netinfo";

import { createConnectivity } from "@/services/device/connectivity";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test("turns off netinfo's reachability poll", () => {
  createConnectivity();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [false, true],
  [true, false],
  [null, false],
])("isConnected %s means isOffline %s", (isConnected, expectedIsOffline) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

  emitState({ isConnected, isInternetReachable: false } as never);

  expect(listener).toHaveBeenCalledWith(expectedIsOffline);
});

import * as Location from "expo-location";

import { createLocationService } from "@/services/device/location";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const native = jest.mocked(Location);
const service = createLocationService();
const getPosition = () => service.getPosition({ isUserInitiated: false });

function buildLocation(latitude: number, ageMs = 0) {
  return {
    coords: { latitude, longitude: 139 },
    timestamp: Date.now() - ageMs,
  } as Location.LocationObject;
}

function setLastKnownLocation(ageMs: number) {
  const location = buildLocation(34, ageMs);
  native.getLastKnownPositionAsync.mockImplementation(async (options) =>
    ageMs <= options!.maxAge! ? location : null,
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  native.hasServicesEnabledAsync.mockResolvedValue(true);
  native.getLastKnownPositionAsync.mockResolvedValue(null);
  native.getCurrentPositionAsync.mockResolvedValue(buildLocation(35));
});

test.each([true, false])(
  "requests a high-accuracy fix with mayShowUserSettingsDialog %s",
  async (isUserInitiated) => {
    await service.getPosition({ isUserInitiated });

    expect(native.getCurrentPositionAsync.mock.calls).toEqual([
      [{ accuracy: 4, mayShowUserSettingsDialog: isUserInitiated }],
    ]);
  },
);

test("counts a position under a minute old as a fix", async () => {
  setLastKnownLocation(59_000);

  expect(await getPosition()).toEqual({ kind: "fix", position: { lat: 34, lng: 139 } });
});

test("falls back to the last known position after 10 s", async () => {
  setLastKnownLocation(300_000);
  native.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const result = getPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual({
    kind: "lastKnown",
    position: { lat: 34, lng: 139 },
    ageMs: 310_000,
  });
});

test("reports no position when the fix fails and none is known", async () => {
  native.getCurrentPositionAsync.mockRejectedValue(new Error("No provider"));

  expect(await getPosition()).toEqual({ kind: "unavailable" });
});

test("reports that location services are off", async () => {
  native.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await getPosition()).toEqual({ kind: "servicesOff" });
});

test.each([
  [{ android: { accuracy: "coarse" } }, true],
  [{ ios: { accuracy: "reduced" } }, true],
  [{ android: { accuracy: "fine" } }, false],
])("a permission with %j is approximate: %s", async (details, expectedIsApproximate) => {
  native.getForegroundPermissionsAsync.mockResolvedValue({
    status: "granted",
    ...details,
  } as never);

  expect(await service.getPermission()).toEqual({
    status: "granted",
    isApproximate: expectedIsApproximate,
  });
});

import * as Location from "expo-location";

import { logError } from "@/lib/logError";
import { DAY_MS } from "@/lib/time";

import {
  type LocationPermission,
  type LocationService,
  MAX_FIX_AGE_MS,
  type PositionResult,
} from "../locationService";

const FIX_TIMEOUT_MS = 10_000;
/** A recent position that is less accurate than this does not replace a new fix. */
const REQUIRED_ACCURACY_M = 100;
const MAX_LAST_KNOWN_AGE_MS = 7 * DAY_MS;

function toLocationPermission(response: Location.LocationPermissionResponse): LocationPermission {
  const isApproximate =
    response.android?.accuracy === "coarse" || response.ios?.accuracy === "reduced";
  return { status: response.status, isApproximate };
}

/** Null on timeout or failure. `getCurrentPositionAsync` has no timeout of its own. */
function requestFix(mayShowUserSettingsDialog: boolean): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    void Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog,
    })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

async function findPosition(isUserInitiated: boolean): Promise<PositionResult> {
  if (!(await Location.hasServicesEnabledAsync())) return { kind: "servicesOff" };

  const recentFix = await Location.getLastKnownPositionAsync({
    maxAge: MAX_FIX_AGE_MS,
    requiredAccuracy: REQUIRED_ACCURACY_M,
  });
  const fix = recentFix ?? (await requestFix(isUserInitiated));
  const location =
    fix ?? (await Location.getLastKnownPositionAsync({ maxAge: MAX_LAST_KNOWN_AGE_MS }));
  if (!location) return { kind: "unavailable" };

  const position = { lat: location.coords.latitude, lng: location.coords.longitude };
  const ageMs = Date.now() - location.timestamp;
  return fix || ageMs < MAX_FIX_AGE_MS
    ? { kind: "fix", position }
    : { kind: "lastKnown", position, ageMs };
}

export function createLocationService(): LocationService {
  return {
    getPermission: () => Location.getForegroundPermissionsAsync().then(toLocationPermission),
    requestPermission: () =>
      Location.requestForegroundPermissionsAsync().then(toLocationPermission),
    getPosition: ({ isUserInitiated }) =>
      findPosition(isUserInitiated).catch((error) => {
        logError("Reading the position failed", error);
        return { kind: "unavailable" };
      }),
  };
}

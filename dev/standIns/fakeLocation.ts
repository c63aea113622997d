import type { Position } from "@/domain/geo/position";
import type {
  LocationPermission,
  LocationService,
  PositionResult,
} from "@/services/locationService";
import type { PermissionStatus } from "@/services/permissionStatus";

/** East of Tokyo Station. */
export const DEFAULT_POSITION: Position = { lat: 35.6803, lng: 139.7712 };

export type FakeLocationState = {
  permissionStatus: PermissionStatus;
  /** How the user answers the permission prompt. */
  promptAnswer: PermissionStatus;
  isApproximate: boolean;
  positionResult: PositionResult;
};

/** Changing `state` changes what later calls return. */
export type FakeLocation = LocationService & { state: FakeLocationState };

export function createFakeLocation(initialState: Partial<FakeLocationState> = {}): FakeLocation {
  const state: FakeLocationState = {
    permissionStatus: "granted",
    promptAnswer: "granted",
    isApproximate: false,
    positionResult: { kind: "fix", position: DEFAULT_POSITION },
    ...initialState,
  };

  async function getPermission(): Promise<LocationPermission> {
    return { status: state.permissionStatus, isApproximate: state.isApproximate };
  }

  return {
    state,
    getPermission,
    requestPermission() {
      if (state.permissionStatus === "undetermined") state.permissionStatus = state.promptAnswer;
      return getPermission();
    },
    getPosition: async () => state.positionResult,
  };
}

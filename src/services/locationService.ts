import type { Position } from "@/domain/geo/position";

import type { PermissionStatus } from "./permissionStatus";

export type LocationPermission = { status: PermissionStatus; isApproximate: boolean };

export type PositionResult =
  | { kind: "fix"; position: Position }
  | { kind: "lastKnown"; position: Position; ageMs: number }
  | { kind: "servicesOff" }
  | { kind: "unavailable" };

/** A position younger than this counts as a fix. */
export const MAX_FIX_AGE_MS = 60_000;

export type LocationService = {
  /** Never prompts. */
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /**
   * Waits up to 10 s for a fix, then falls back to the last known position. Never rejects.
   * Only a user-initiated call may open a system dialog.
   */
  getPosition: (options: { isUserInitiated: boolean }) => Promise<PositionResult>;
};

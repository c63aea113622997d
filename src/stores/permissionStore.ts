import { createStore, type StoreApi } from "zustand/vanilla";

import { logError } from "@/lib/logError";
import type { LocationPermission } from "@/services/locationService";
import type { PermissionStatus } from "@/services/permissionStatus";
import type { Services } from "@/services/services";

export type PermissionState = {
  location: LocationPermission;
  notifications: PermissionStatus;
  needsExactAlarms: boolean;
  /** Reads every permission without prompting. */
  checkPermissions: () => Promise<void>;
  requestLocation: () => Promise<void>;
  requestNotifications: () => Promise<void>;
};

export function createPermissionStore({
  location,
  reminderScheduler,
}: Services): StoreApi<PermissionState> {
  return createStore<PermissionState>((set) => ({
    location: { status: "undetermined", isApproximate: false },
    notifications: "undetermined",
    needsExactAlarms: false,

    async checkPermissions() {
      try {
        set({ location: await location.getPermission() });
        set({
          notifications: await reminderScheduler.getPermissionStatus(),
          needsExactAlarms: await reminderScheduler.needsExactAlarmPermission(),
        });
      } catch (error) {
        logError("Reading permissions failed", error);
      }
    },

    async requestLocation() {
      set({ location: await location.requestPermission() });
    },

    async requestNotifications() {
      try {
        set({ notifications: await reminderScheduler.requestPermission() });
      } catch (error) {
        logError("Requesting the notification permission failed", error);
      }
    },
  }));
}

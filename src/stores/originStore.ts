import { createStore, type StoreApi } from "zustand/vanilla";

import { buildPlaceOrigin, type Origin } from "@/domain/geo/origin";
import type { Place } from "@/domain/geo/place";
import { removeDuplicates } from "@/lib/arrays";
import { logError } from "@/lib/logError";
import { isYoungerThan } from "@/lib/time";
import { MAX_FIX_AGE_MS, type PositionResult } from "@/services/locationService";
import type { Services } from "@/services/services";
import { readPreference, writePreference } from "@/services/storage/preferenceRepository";

const MAX_RECENT_PLACE_COUNT = 8;

export type OriginState = {
  /** Null while the current location is selected but not known. */
  origin: Origin | null;
  /** The outcome of the latest attempt to locate the device. */
  positionResult: PositionResult | null;
  locatedAtMs: number;
  isLocating: boolean;
  recentPlaces: Place[];
  loadRecentPlaces: () => Promise<void>;
  /** Does nothing while a place is selected. An automatic call also keeps a recent fix. */
  updatePosition: (options: { isUserInitiated: boolean }) => Promise<void>;
  selectPlace: (place: Place) => void;
  selectCurrentLocation: () => void;
};

function toCurrentOrigin(result: PositionResult | null): Origin | null {
  return result && "position" in result ? { mode: "current", ...result.position } : null;
}

export function createOriginStore({ location, database, clock }: Services): StoreApi<OriginState> {
  let latestAttemptId = 0;

  return createStore<OriginState>((set, get) => {
    function isPlaceSelected(): boolean {
      return get().origin?.mode === "place";
    }

    function hasRecentFix(): boolean {
      const { positionResult, locatedAtMs } = get();
      return (
        positionResult?.kind === "fix" &&
        isYoungerThan(locatedAtMs, MAX_FIX_AGE_MS, clock.getCurrentTime())
      );
    }

    return {
      origin: null,
      positionResult: null,
      locatedAtMs: 0,
      isLocating: false,
      recentPlaces: [],

      async loadRecentPlaces() {
        const recentPlaces = await database.runTask((connection) =>
          readPreference(connection, "recentPlaces"),
        );
        set({ recentPlaces: recentPlaces ?? [] });
      },

      async updatePosition({ isUserInitiated }) {
        if (isPlaceSelected()) return;
        if (!isUserInitiated && (get().isLocating || hasRecentFix())) return;

        latestAttemptId += 1;
        const attemptId = latestAttemptId;
        set({ isLocating: true });
        const positionResult = await location.getPosition({ isUserInitiated });
        if (attemptId !== latestAttemptId) return;

        set({
          positionResult,
          locatedAtMs: clock.getCurrentTime().getTime(),
          isLocating: false,
          origin: isPlaceSelected() ? get().origin : toCurrentOrigin(positionResult),
        });
      },

      selectPlace(place) {
        const places = removeDuplicates([place, ...get().recentPlaces], ({ id }) => id);
        const recentPlaces = places.slice(0, MAX_RECENT_PLACE_COUNT);
        set({ origin: buildPlaceOrigin(place), recentPlaces });
        database
          .runTask((connection) => writePreference(connection, "recentPlaces", recentPlaces))
          .catch((error) => logError("Writing recent places failed", error));
      },

      selectCurrentLocation() {
        set({ origin: hasRecentFix() ? toCurrentOrigin(get().positionResult) : null });
        void get().updatePosition({ isUserInitiated: false });
      },
    };
  });
}

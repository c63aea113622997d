import type { LoadBlocker } from "@/domain/shop/loadBlocker";

import { useOriginStore } from "./storeHooks";

/** Why there is no origin. Null if there is one, or if the device is still being located. */
export function useOriginBlocker(): LoadBlocker | null {
  return useOriginStore(({ origin, isLocating, positionResult }) => {
    if (origin || isLocating || !positionResult) return null;
    return positionResult.kind === "servicesOff" ? "locationServicesOff" : "noPosition";
  });
}

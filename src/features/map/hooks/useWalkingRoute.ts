import { useEffect, useState } from "react";

import type { Position } from "@/domain/geo/position";
import { logError } from "@/lib/logError";
import { useServices } from "@/providers/appContext";
import type { WalkingRoute } from "@/services/places/router";

export function useWalkingRoute(
  from: Position | null,
  { lat, lng }: Position,
): WalkingRoute | "loading" | "failed" {
  const { router } = useServices();
  const [route, setRoute] = useState<WalkingRoute | "loading" | "failed">("loading");

  useEffect(() => {
    if (!from) return;
    let isLatest = true;
    router.walk(from, { lat, lng }).then(
      (result) => isLatest && setRoute(result),
      (error) => {
        logError("Finding the walking route failed", error);
        if (isLatest) setRoute("failed");
      },
    );
    return () => {
      isLatest = false;
    };
  }, [router, from, lat, lng]);

  return route;
}

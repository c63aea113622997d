import { startTransition, useEffect, useState } from "react";

import type { Place } from "@/domain/geo/place";
import { logError } from "@/lib/logError";
import { useServices } from "@/providers/appContext";
import { useOriginStore } from "@/providers/storeHooks";

type PlaceSuggestions =
  { kind: "found"; places: Place[] } | { kind: "idle" | "noMatch" | "failed" };

export function usePlaceSuggestions(text: string): PlaceSuggestions {
  const { placeSearch } = useServices();
  const userPosition = useOriginStore(({ positionResult }) =>
    positionResult && "position" in positionResult ? positionResult.position : undefined,
  );
  const [suggestions, setSuggestions] = useState<PlaceSuggestions>({ kind: "idle" });

  useEffect(() => {
    placeSearch.preloadIndex().catch((error) => logError("Loading the place index failed", error));
  }, [placeSearch]);

  useEffect(() => {
    async function findSuggestions(): Promise<PlaceSuggestions> {
      if (text.trim() === "") return { kind: "idle" };
      const places = await placeSearch.suggest(text, userPosition);
      return places.length > 0 ? { kind: "found", places } : { kind: "noMatch" };
    }

    let isLatest = true;
    findSuggestions().then(
      (result) => isLatest && startTransition(() => setSuggestions(result)),
      (error) => {
        logError("Searching places failed", error);
        if (isLatest) setSuggestions({ kind: "failed" });
      },
    );
    return () => {
      isLatest = false;
    };
  }, [placeSearch, text, userPosition]);

  return suggestions;
}

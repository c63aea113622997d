import { useDeferredValue } from "react";

import { buildTasteProfile, type TasteProfile } from "@/domain/recommendation/tasteProfile";

import { useCatalogStore, useClockStore, useDiaryStore } from "./storeHooks";

export function useTasteProfile(): TasteProfile {
  // Deferred, so that saving a record does not wait for the screens underneath to update.
  const records = useDeferredValue(useDiaryStore((state) => state.records));
  const aliases = useCatalogStore((state) => state.catalog.aliases);
  const today = useClockStore((state) => state.today);
  return buildTasteProfile(records, aliases, today);
}

import { buildTasteProfile, type TasteProfile } from "@/domain/recommendation/tasteProfile";

import { useCatalogStore, useClockStore, useDiaryStore } from "./storeHooks";

export function useTasteProfile(): TasteProfile {
  const records = useDiaryStore((state) => state.records);
  const aliases = useCatalogStore((state) => state.catalog.aliases);
  const today = useClockStore((state) => state.today);
  return buildTasteProfile(records, aliases, today);
}

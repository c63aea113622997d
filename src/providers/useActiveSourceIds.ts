import { useShallow } from "zustand/react/shallow";

import type { SourceId } from "@/domain/shop/shop";
import { getActiveSourceIds } from "@/services/shopSources/activeSources";

import { useServices } from "./appContext";
import { useSettingsStore } from "./storeHooks";

/** The array keeps its identity until its content changes, so effects can depend on it. */
export function useActiveSourceIds(): SourceId[] {
  const { shopSources } = useServices();
  return useSettingsStore(
    useShallow((state) => getActiveSourceIds(shopSources, state.settings.sources)),
  );
}

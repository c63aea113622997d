import { useShallow } from "zustand/react/shallow";

import type { SourceId } from "@/domain/shop/shop";
import { getActiveSourceIds } from "@/services/shopSources/activeSources";

import { useServices } from "./appContext";
import { useSettingsStore } from "./storeHooks";

/** `useShallow` is required because the selector builds a new array on every call. */
export function useActiveSourceIds(): SourceId[] {
  const { shopSources } = useServices();
  return useSettingsStore(
    useShallow((state) => getActiveSourceIds(shopSources, state.settings.sources)),
  );
}

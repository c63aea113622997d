import type { Settings } from "@/domain/settings/settings";
import { useSettingsStore } from "@/providers/storeHooks";
import { useFailureToast } from "@/providers/useFailureToast";

export function useSettingsUpdate(): (changes: Partial<Settings>) => void {
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const reportFailure = useFailureToast("save");
  return (changes) => void updateSettings(changes).catch(reportFailure);
}

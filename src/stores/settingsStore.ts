import { createStore, type StoreApi } from "zustand/vanilla";

import { DEFAULT_SETTINGS, type Settings } from "@/domain/settings/settings";
import type { Services } from "@/services/services";
import { readPreference, writePreference } from "@/services/storage/preferenceRepository";

export type SettingsState = {
  settings: Settings;
  loadSettings: () => Promise<void>;
  /** Applies at once so that a switch follows the finger. Reverts and rejects if the write fails. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
};

export function createSettingsStore({ database }: Services): StoreApi<SettingsState> {
  let storedSettings = DEFAULT_SETTINGS;

  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,

    async loadSettings() {
      const settings = await database.runTask((connection) =>
        readPreference(connection, "settings"),
      );
      storedSettings = { ...DEFAULT_SETTINGS, ...settings };
      set({ settings: storedSettings });
    },

    async updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      try {
        await database.runTask((connection) => writePreference(connection, "settings", settings));
        storedSettings = settings;
      } catch (error) {
        if (get().settings === settings) set({ settings: storedSettings });
        throw error;
      }
    },
  }));
}

import { createStore, type StoreApi } from "zustand/vanilla";

export type StartupState = { status: "loading" | "ready" | "databaseFailed" | "databaseTooNew" };

export function createStartupStore(): StoreApi<StartupState> {
  return createStore<StartupState>(() => ({ status: "loading" }));
}

import { createContext, use } from "react";

import type { Services } from "@/services/services";
import type { Actions } from "@/stores/actions/createActions";
import type { Stores } from "@/stores/createStores";

export type AppContextValue = { services: Services; stores: Stores; actions: Actions };

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error("useAppContext must be called inside AppProvider");
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useActions(): Actions {
  return useAppContext().actions;
}

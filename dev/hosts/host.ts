import type { Services } from "@/services/services";

import type { ScenarioName } from "../scenarios/scenarios";

/** Where the dev entry runs: a phone or the browser preview. */
export type Host = {
  /** The services that a scenario keeps unless it overrides them. */
  services: Omit<Services, "shopSources" | "database" | "clock">;
  /** Reports the initial scenario, then each one that the developer selects. */
  subscribeToScenario: (listener: (scenarioName: ScenarioName) => void) => void;
};

import AppRoot from "@/AppRoot";
import type { Services } from "@/services/services";
import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import { Figtree_800ExtraBold } from "@expo-google-fonts/figtree/800ExtraBold";
import { useFonts } from "expo-font";
import { type ReactNode, useEffect, useState } from "react";

import { loadHost } from "./hosts/loadHost";
import { createScenarioServices } from "./scenarios/createScenarioServices";
import { SCENARIOS } from "./scenarios/scenarios";

// A native build embeds this font. The browser preview and Expo Go have to load it.
const FIGTREE = {
  fontFamily: "Figtree",
  fontDefinitions: [
    { path: Figtree_400Regular, weight: 400 },
    { path: Figtree_600SemiBold, weight: 600 },
    { path: Figtree_700Bold, weight: 700 },
    { path: Figtree_800ExtraBold, weight: 800 },
  ],
};

type Launch = { id: string; services: Services };

export default function DevApp(): ReactNode {
  const [areFontsLoaded] = useFonts([FIGTREE]);
  const [launch, setLaunch] = useState<Launch | null>(null);

  useEffect(() => {
    void loadHost().then((host) =>
      host.subscribeToScenario(async (scenarioName) => {
        const services = await createScenarioServices(SCENARIOS[scenarioName], host);
        setLaunch({ id: services.generateId(), services });
      }),
    );
  }, []);

  return areFontsLoaded && launch && <AppRoot key={launch.id} services={launch.services} />;
}

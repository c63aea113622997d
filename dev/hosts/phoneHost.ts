import { createDeviceServices } from "@/services/device/createDeviceServices";
import { isRunningInExpoGo } from "expo";
import { registerDevMenuItems } from "expo-dev-client";
import { DevSettings } from "react-native";

import type { Host } from "./host";
import SchematicMap from "../components/SchematicMap";
import { SCENARIO_NAMES } from "../scenarios/scenarios";

/** Uses every real native adapter that needs no key. */
export function createPhoneHost(): Host {
  const services = createDeviceServices();

  return {
    services: { ...services, MapView: services.MapView ?? SchematicMap },
    subscribeToScenario(listener) {
      const menuItems = SCENARIO_NAMES.map((scenarioName) => ({
        name: `Scenario: ${scenarioName}`,
        callback: () => listener(scenarioName),
        shouldCollapse: true,
      }));
      if (isRunningInExpoGo()) {
        menuItems.forEach((item) => DevSettings.addMenuItem(item.name, item.callback));
      } else void registerDevMenuItems(menuItems);
      listener("default");
    },
  };
}

import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import type { ReactNode } from "react";

import AppRoot from "@/AppRoot";
import { createDeviceServices } from "@/services/device/createDeviceServices";

const services = createDeviceServices();

function App(): ReactNode {
  return <AppRoot services={services} />;
}

registerRootComponent(App);

import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";

import AppProvider from "@/providers/AppProvider";
import type { Services } from "@/services/services";

import "../global.css";

type Props = { services: Services };

const routeContext = require.context("../app", true, /\.tsx$/);

// AppFrame hides the splash screen once it knows which screen to show.
void preventAutoHideAsync();

export default function AppRoot({ services }: Props): ReactNode {
  return (
    <AppProvider services={services}>
      <ExpoRoot context={routeContext} />
    </AppProvider>
  );
}

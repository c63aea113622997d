import { Stack } from "expo-router";
import type { ReactNode } from "react";

import AppFrame from "@/features/shell/AppFrame";
import { useReminderTaps } from "@/features/shell/hooks/useReminderTaps";
import { usePermissionStore, useSettingsStore } from "@/providers/storeHooks";

export { default as ErrorBoundary } from "@/features/shell/CrashScreen";

const MODAL_OPTIONS = { presentation: "modal" } as const;

export default function RootNavigator(): ReactNode {
  const hasLocation = usePermissionStore((state) => state.location.status === "granted");
  const wasPromptShown = useSettingsStore((state) => state.settings.notifPromptShown);
  const hasPassedGate = hasLocation && wasPromptShown;
  useReminderTaps({ hasPassedGate });

  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={hasPassedGate} redirectTo="welcome">
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="search/index" />
          <Stack.Screen name="search/results" />
          <Stack.Screen name="shop/[shopId]/index" />
          <Stack.Screen name="shop/[shopId]/route" />
          <Stack.Screen name="want-to-try" />
          <Stack.Screen name="genre-graph" />
          <Stack.Screen name="hidden-shops" />
          <Stack.Screen name="about" />
          <Stack.Screen name="change-place" options={MODAL_OPTIONS} />
          <Stack.Screen name="record/new" options={MODAL_OPTIONS} />
          <Stack.Screen name="record/[recordId]/index" options={MODAL_OPTIONS} />
          <Stack.Screen name="record/[recordId]/share" options={MODAL_OPTIONS} />
        </Stack.Protected>
        <Stack.Protected guard={!hasPassedGate} redirectTo="(tabs)">
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
    </AppFrame>
  );
}

import { useEffect } from "react";

import { openTab } from "@/lib/navigation";
import { useServices } from "@/providers/appContext";
import { useStartupStore } from "@/providers/storeHooks";

/** Opens Top when the reminder is tapped. A tap that launched the app waits until Top is reachable. */
export function useReminderTaps({ hasPassedGate }: { hasPassedGate: boolean }): void {
  const { reminderScheduler } = useServices();
  const isReady = useStartupStore((state) => state.status === "ready");

  useEffect(() => {
    if (isReady && hasPassedGate) return reminderScheduler.subscribeToTaps(() => openTab("/"));
  }, [isReady, hasPassedGate, reminderScheduler]);
}

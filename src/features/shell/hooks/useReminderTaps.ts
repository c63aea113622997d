import { useEffect } from "react";

import { openTab } from "@/lib/navigation";
import { useServices } from "@/providers/appContext";

/** Opens Top when the reminder is tapped. Call it behind the permission gate. */
export function useReminderTaps(): void {
  const { reminderScheduler } = useServices();

  useEffect(() => reminderScheduler.subscribeToTaps(() => openTab("/")), [reminderScheduler]);
}

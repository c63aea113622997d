import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useActions, useServices } from "@/providers/appContext";
import { useStartupStore } from "@/providers/storeHooks";

/** Gives the reminder its text and reconciles it, at launch and when the language changes. */
export function useReminderText(): void {
  const { t } = useTranslation();
  const { reminderScheduler } = useServices();
  const { reconcileReminder } = useActions();
  const isReady = useStartupStore((state) => state.status === "ready");

  useEffect(() => {
    reminderScheduler.setText(t("reminder", { returnObjects: true }));
    if (isReady) void reconcileReminder();
  }, [t, isReady, reminderScheduler, reconcileReminder]);
}

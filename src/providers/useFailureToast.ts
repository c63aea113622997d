import { useTranslation } from "react-i18next";

import type { Strings } from "@/i18n/en";
import { logError } from "@/lib/logError";
import type { Toast } from "@/stores/toastStore";

import { useToastStore } from "./storeHooks";

type FailureHandler = (error: unknown, undo?: Toast["undo"]) => void;

/** Returns a rejection handler that logs the error and tells the user what failed. */
export function useFailureToast(operation: keyof Strings["failures"]): FailureHandler {
  const { t } = useTranslation();
  const showToast = useToastStore((state) => state.showToast);

  return (error, undo) => {
    logError(`Operation "${operation}" failed`, error);
    showToast({ message: t(`failures.${operation}`), undo });
  };
}

import { useTranslation } from "react-i18next";

import { formatOrigin } from "@/i18n/formatShop";

import { useOriginStore } from "./storeHooks";

/** "Current location", "Last known location" or the chosen place's name. */
export function useOriginTitle(): string {
  const { t } = useTranslation();
  const origin = useOriginStore((state) => state.origin);
  const isLastKnown = useOriginStore((state) => state.positionResult?.kind === "lastKnown");
  return isLastKnown && origin?.mode === "current"
    ? t("origin.lastKnown")
    : formatOrigin(t, origin);
}

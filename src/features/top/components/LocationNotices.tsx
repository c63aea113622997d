import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { formatAge } from "@/i18n/formatDates";
import { useClockStore, useOriginStore, usePermissionStore } from "@/providers/storeHooks";
import { useLinks } from "@/providers/useLinks";
import NoticeBar from "@/ui/NoticeBar";

type Props = { onRetry: () => void };

export default function LocationNotices({ onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const { openAppSettings } = useLinks();
  const usesDevicePosition = useOriginStore((state) => state.origin?.mode === "current");
  const positionResult = useOriginStore((state) => state.positionResult);
  const locatedAtMs = useOriginStore((state) => state.locatedAtMs);
  const currentTime = useClockStore((state) => state.currentTime);
  const isApproximate = usePermissionStore((state) => state.location.isApproximate);

  if (!usesDevicePosition) return null;
  const elapsedMs = Math.max(0, currentTime.getTime() - locatedAtMs);

  return (
    <>
      {positionResult?.kind === "lastKnown" && (
        <NoticeBar
          icon="time-outline"
          message={t("notices.lastKnown", { age: formatAge(t, positionResult.ageMs + elapsedMs) })}
          action={{ label: t("common.retry"), onPress: onRetry }}
        />
      )}
      {isApproximate && (
        <NoticeBar
          icon="locate-outline"
          message={t("notices.approximate")}
          action={{ label: t("common.openSettings"), onPress: openAppSettings }}
        />
      )}
    </>
  );
}

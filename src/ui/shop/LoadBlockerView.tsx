import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { LoadBlocker } from "@/domain/shop/loadBlocker";
import { openTab } from "@/lib/navigation";

import type { ButtonAction } from "../Button";
import type { StateMessageProps } from "../StateMessage";
import StateView from "../StateView";

type Props = {
  blocker: LoadBlocker;
  isRetrying?: boolean;
  onRetry: () => void;
  onOpenLocationSettings: () => void;
};

export default function LoadBlockerView({
  blocker,
  isRetrying,
  onRetry,
  onOpenLocationSettings,
}: Props): ReactNode {
  const { t } = useTranslation();
  const retry: ButtonAction = { label: t("common.retry"), onPress: onRetry, isBusy: isRetrying };
  const openSettings: ButtonAction = {
    label: t("common.openSettings"),
    onPress: onOpenLocationSettings,
  };
  const changePlace: ButtonAction = {
    label: t("origin.change"),
    onPress: () => router.navigate("/change-place"),
  };
  const openSaved: ButtonAction = {
    label: t("saved.title"),
    onPress: () => router.navigate("/want-to-try"),
  };
  const openHistory: ButtonAction = {
    label: t("tabs.history"),
    onPress: () => openTab("/history"),
  };

  const layouts: Record<LoadBlocker, Omit<StateMessageProps, "title" | "message">> = {
    noApiKey: { illustration: "key", primaryAction: openHistory },
    offline: { illustration: "antenna", primaryAction: openSaved, secondaryAction: openHistory },
    locationServicesOff: {
      illustration: "pin",
      primaryAction: openSettings,
      secondaryAction: changePlace,
    },
    noPosition: { illustration: "compass", primaryAction: retry, secondaryAction: changePlace },
    allSourcesFailed: { illustration: "pan", primaryAction: retry },
  };

  return (
    <StateView
      title={t(`blockers.${blocker}.title`)}
      message={t(`blockers.${blocker}.message`)}
      {...layouts[blocker]}
    />
  );
}

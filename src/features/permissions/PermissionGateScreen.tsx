import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useExclusiveTask } from "@/hooks/useExclusiveTask";
import { useActions } from "@/providers/appContext";
import { usePermissionStore } from "@/providers/storeHooks";
import { useFailureToast } from "@/providers/useFailureToast";
import { useLinks } from "@/providers/useLinks";
import BottomBar from "@/ui/BottomBar";
import Button from "@/ui/Button";
import ScreenContainer from "@/ui/ScreenContainer";
import StateView from "@/ui/StateView";

import Introduction from "./components/Introduction";

export default function PermissionGateScreen(): ReactNode {
  const { t } = useTranslation();
  const { openAppSettings } = useLinks();
  const { requestRequiredPermissions } = useActions();
  const locationStatus = usePermissionStore((state) => state.location.status);
  const { isRunning, startTask: requestPermissions } = useExclusiveTask(
    requestRequiredPermissions,
    useFailureToast("permissions"),
  );

  if (locationStatus === "denied") {
    return (
      <ScreenContainer>
        <StateView
          illustration="pin"
          title={t("gate.deniedTitle")}
          message={t("gate.deniedMessage")}
          primaryAction={{ label: t("common.openSettings"), onPress: openAppSettings }}
          // Android reports a dismissed dialog as a denial, and will show the dialog again.
          secondaryAction={{
            label: t("common.retry"),
            onPress: requestPermissions,
            isBusy: isRunning,
          }}
        />
      </ScreenContainer>
    );
  }

  return (
    <ScreenContainer hasBottomInset={false}>
      {locationStatus === "granted" ? (
        <StateView
          illustration="bell"
          title={t("gate.reminderTitle")}
          message={t("gate.reminderMessage")}
        />
      ) : (
        <Introduction />
      )}
      <BottomBar>
        <Button label={t("gate.continue")} onPress={requestPermissions} isBusy={isRunning} />
      </BottomBar>
    </ScreenContainer>
  );
}

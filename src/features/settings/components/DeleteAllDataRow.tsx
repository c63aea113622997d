import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useExclusiveTask } from "@/hooks/useExclusiveTask";
import { useActions } from "@/providers/appContext";
import { useToastStore } from "@/providers/storeHooks";
import { useFailureToast } from "@/providers/useFailureToast";
import ConfirmDialog from "@/ui/ConfirmDialog";
import ActionRow from "@/ui/rows/ActionRow";

export default function DeleteAllDataRow(): ReactNode {
  const { t } = useTranslation();
  const { deleteAllData } = useActions();
  const showToast = useToastStore((state) => state.showToast);
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteAndReport(): Promise<void> {
    await deleteAllData().finally(() => setIsConfirming(false));
    showToast({ message: t("settings.deleteAllDone") });
  }

  const { isRunning, startTask } = useExclusiveTask(deleteAndReport, useFailureToast("deleteAll"));

  return (
    <>
      <ActionRow
        icon="trash-outline"
        label={t("settings.deleteAll")}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="trash"
          title={t("settings.deleteAllTitle")}
          message={t("settings.deleteAllMessage")}
          confirmAction={{
            label: t("settings.deleteAllConfirm"),
            onPress: startTask,
            isBusy: isRunning,
          }}
          dismissLabel={t("common.cancel")}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useExclusiveTask } from "@/hooks/useExclusiveTask";
import { logError } from "@/lib/logError";
import { useActions } from "@/providers/appContext";
import { useFailureToast } from "@/providers/useFailureToast";
import ConfirmDialog from "@/ui/ConfirmDialog";
import ActionRow from "@/ui/rows/ActionRow";
import RowGroup from "@/ui/rows/RowGroup";

type ImportReport = { isSuccess: boolean; message: string };

export default function BackupSection(): ReactNode {
  const { t } = useTranslation();
  const { exportBackup, importBackup } = useActions();
  const [report, setReport] = useState<ImportReport | null>(null);

  async function importAndReport(): Promise<void> {
    const result = await importBackup();
    if (result.kind === "imported") {
      setReport({ isSuccess: true, message: t("backup.importedMessage", result.counts) });
    } else if (result.kind === "rejected") {
      setReport({
        isSuccess: false,
        message: t(`backup.errors.${result.error.kind}`, result.error),
      });
    }
  }

  function reportImportFailure(error: unknown): void {
    logError("Importing a backup failed", error);
    setReport({ isSuccess: false, message: t("backup.errors.failed") });
  }

  const exportTask = useExclusiveTask(exportBackup, useFailureToast("export"));
  const importTask = useExclusiveTask(importAndReport, reportImportFailure);

  return (
    <>
      <RowGroup label={t("backup.section")}>
        <ActionRow
          icon="share-outline"
          label={t("backup.export")}
          description={t("backup.exportHint")}
          isBusy={exportTask.isRunning}
          onPress={exportTask.startTask}
        />
        <ActionRow
          icon="download-outline"
          label={t("backup.import")}
          description={t("backup.importHint")}
          isBusy={importTask.isRunning}
          onPress={importTask.startTask}
        />
      </RowGroup>
      {report && (
        <ConfirmDialog
          icon={report.isSuccess ? "checkmark-circle" : "alert-circle"}
          tone={report.isSuccess ? "success" : "accent"}
          title={t(report.isSuccess ? "backup.importedTitle" : "backup.rejectedTitle")}
          message={report.message}
          dismissLabel={t("common.ok")}
          onDismiss={() => setReport(null)}
        />
      )}
    </>
  );
}

import { useTranslation } from "react-i18next";

import type { LunchRecord } from "@/domain/diary/lunchRecord";
import { useDiaryStore, useToastStore } from "@/providers/storeHooks";

/** Returns a function that deletes a record and offers Undo. It rejects if the write fails. */
export function useRecordDeletion(): (record: LunchRecord) => Promise<void> {
  const { t } = useTranslation();
  const deleteRecord = useDiaryStore((state) => state.deleteRecord);
  const putRecord = useDiaryStore((state) => state.putRecord);
  const showToast = useToastStore((state) => state.showToast);

  return async (record) => {
    await deleteRecord(record.id);
    showToast({ message: t("record.deleted"), undo: () => putRecord(record) });
  };
}

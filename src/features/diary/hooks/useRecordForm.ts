import { useState } from "react";
import { shallow } from "zustand/shallow";

import type { LunchRecord, RecordFields } from "@/domain/diary/lunchRecord";
import {
  type DraftErrors,
  getDraftShopId,
  type RecordDraft,
  validateDraft,
} from "@/domain/diary/recordDraft";
import { isFirstLowRating } from "@/domain/diary/shopVisits";
import { useExclusiveTask } from "@/hooks/useExclusiveTask";
import { playLightHaptic } from "@/lib/haptics";
import { logError } from "@/lib/logError";
import { goBack, openTab } from "@/lib/navigation";
import { useDiaryStore, useHistoryViewStore } from "@/providers/storeHooks";
import { useTasteProfile } from "@/providers/useTasteProfile";

import { useDiscardGuard } from "./useDiscardGuard";
import { useRecordDeletion } from "./useRecordDeletion";

type Options = {
  initialDraft: RecordDraft;
  /** Undefined for a new record. */
  editedRecord?: LunchRecord;
  onInvalid: (errors: DraftErrors) => void;
};

type RecordFormState = {
  draft: RecordDraft;
  errors: DraftErrors;
  /** The saved records of the draft's shop, newest first. */
  shopRecords: LunchRecord[];
  hasWriteFailed: boolean;
  isSaving: boolean;
  discardGuard: ReturnType<typeof useDiscardGuard>;
  updateDraft: (changes: Partial<RecordDraft>) => void;
  saveDraft: () => void;
  deleteRecord: () => void;
};

export function useRecordForm({ initialDraft, editedRecord, onInvalid }: Options): RecordFormState {
  const addRecord = useDiaryStore((state) => state.addRecord);
  const updateRecord = useDiaryStore((state) => state.updateRecord);
  const revealAddedRecord = useHistoryViewStore((state) => state.revealAddedRecord);
  const setHideOffer = useHistoryViewStore((state) => state.setHideOffer);
  const deleteWithUndo = useRecordDeletion();
  const [originalDraft] = useState(initialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [errors, setErrors] = useState<DraftErrors>({});
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const discardGuard = useDiscardGuard(!shallow(draft, originalDraft));
  const shopRecords = useTasteProfile().getVisits(getDraftShopId(draft))?.records ?? [];

  function updateDraft(changes: Partial<RecordDraft>): void {
    setDraft((previousDraft) => ({ ...previousDraft, ...changes }));
    setErrors((previousErrors) =>
      Object.fromEntries(Object.entries(previousErrors).filter(([field]) => !(field in changes))),
    );
  }

  async function writeRecord(fields: RecordFields): Promise<void> {
    const record = await (editedRecord ? updateRecord(editedRecord, fields) : addRecord(fields));
    playLightHaptic();
    const offersHiding =
      draft.listedShopId !== null && isFirstLowRating(record.rating, shopRecords);
    setHideOffer(offersHiding ? record.id : null);
    if (!editedRecord) revealAddedRecord(record.id);
    discardGuard.leaveScreen(() => openTab("/history"));
  }

  async function validateAndSave(): Promise<void> {
    const validation = validateDraft(draft);
    if (validation.isValid) return writeRecord(validation.fields);
    setErrors(validation.errors);
    onInvalid(validation.errors);
  }

  async function deleteAndLeave(): Promise<void> {
    if (!editedRecord || discardGuard.isLeaving) return;
    await deleteWithUndo(editedRecord);
    discardGuard.leaveScreen(goBack);
  }

  function reportWriteFailure(error: unknown): void {
    logError("Writing the lunch record failed", error);
    setHasWriteFailed(true);
  }

  const saveTask = useExclusiveTask(validateAndSave, reportWriteFailure);
  const deleteTask = useExclusiveTask(deleteAndLeave, reportWriteFailure);

  return {
    draft,
    errors,
    shopRecords,
    hasWriteFailed,
    // Stays true while the screen closes, so that a late second tap cannot save again.
    isSaving: saveTask.isRunning || discardGuard.isLeaving,
    discardGuard,
    updateDraft,
    saveDraft: saveTask.startTask,
    deleteRecord: deleteTask.startTask,
  };
}

import type { ReactNode } from "react";

import { buildDraftFromRecord } from "@/domain/diary/recordDraft";
import MissingItemScreen from "@/ui/MissingItemScreen";

import RecordForm from "./components/form/RecordForm";
import { useRouteRecord } from "./hooks/useRouteRecord";

export default function EditRecordScreen(): ReactNode {
  const record = useRouteRecord();
  if (!record) return <MissingItemScreen item="record" />;
  return <RecordForm initialDraft={buildDraftFromRecord(record)} editedRecord={record} />;
}

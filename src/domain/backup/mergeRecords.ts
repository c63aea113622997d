import type { LunchRecord } from "../diary/lunchRecord";

export type RecordChanges = {
  addedRecords: LunchRecord[];
  updatedRecords: LunchRecord[];
  unchangedCount: number;
};

/** What importing does to the diary. Records match by id, and the later `updatedAt` wins. */
export function findRecordChanges(
  existingRecords: LunchRecord[],
  importedRecords: LunchRecord[],
): RecordChanges {
  const importedById = new Map<string, LunchRecord>();
  for (const record of importedRecords) {
    const duplicate = importedById.get(record.id);
    if (!duplicate || record.updatedAt > duplicate.updatedAt) importedById.set(record.id, record);
  }

  const existingById = new Map(existingRecords.map((record) => [record.id, record]));
  const changes: RecordChanges = { addedRecords: [], updatedRecords: [], unchangedCount: 0 };
  for (const record of importedById.values()) {
    const existingRecord = existingById.get(record.id);
    if (!existingRecord) changes.addedRecords.push(record);
    else if (record.updatedAt > existingRecord.updatedAt) changes.updatedRecords.push(record);
    else changes.unchangedCount += 1;
  }
  return changes;
}

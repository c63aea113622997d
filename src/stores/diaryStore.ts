import { createStore, type StoreApi } from "zustand/vanilla";

import type { LunchRecord, RecordFields } from "@/domain/diary/lunchRecord";
import { sortRecords } from "@/domain/diary/sortRecords";
import { getSnapshots, type ShopCatalog } from "@/domain/shop/shopCatalog";
import type { Services } from "@/services/services";
import { writeSnapshots } from "@/services/storage/catalogRepository";
import { deleteRecordById, readRecords, writeRecords } from "@/services/storage/recordRepository";

/** Each change reaches the database before `records`, and rejects if the write fails. */
export type DiaryState = {
  /** Newest first. */
  records: LunchRecord[];
  loadRecords: () => Promise<void>;
  addRecord: (fields: RecordFields) => Promise<LunchRecord>;
  updateRecord: (record: LunchRecord, fields: RecordFields) => Promise<LunchRecord>;
  /** Writes `record` as it is, which also undoes its deletion. */
  putRecord: (record: LunchRecord) => Promise<LunchRecord>;
  deleteRecord: (recordId: string) => Promise<void>;
};

export function createDiaryStore(
  { database, clock, generateId }: Services,
  getCatalog: () => ShopCatalog,
): StoreApi<DiaryState> {
  return createStore<DiaryState>((set, get) => ({
    records: [],

    async loadRecords() {
      set({ records: await database.runTask(readRecords) });
    },

    addRecord(fields) {
      const createdAt = clock.getCurrentTime().toISOString();
      return get().putRecord({ id: generateId(), ...fields, createdAt, updatedAt: createdAt });
    },

    updateRecord(record, fields) {
      // An import keeps the later `updatedAt`, so it must advance even if the clock moved back.
      const updatedAtMs = Math.max(
        clock.getCurrentTime().getTime(),
        Date.parse(record.updatedAt) + 1,
      );
      return get().putRecord({
        ...record,
        ...fields,
        updatedAt: new Date(updatedAtMs).toISOString(),
      });
    },

    async putRecord(record) {
      await database.runTransaction(async (connection) => {
        await writeSnapshots(connection, getSnapshots(getCatalog(), record.shopId));
        await writeRecords(connection, [record]);
      });
      const otherRecords = get().records.filter(({ id }) => id !== record.id);
      set({ records: sortRecords([record, ...otherRecords], "date") });
      return record;
    },

    async deleteRecord(recordId) {
      await database.runTask((connection) => deleteRecordById(connection, recordId));
      set({ records: get().records.filter(({ id }) => id !== recordId) });
    },
  }));
}

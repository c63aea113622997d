import {
  type Backup,
  type BackupError,
  MAX_BACKUP_SIZE_BYTES,
  parseBackupBytes,
  serializeBackup,
} from "@/domain/backup/backupFile";
import { buildBackupShops, restoreShop } from "@/domain/backup/backupShops";
import { findRecordChanges } from "@/domain/backup/mergeRecords";
import { toCalendarDate } from "@/domain/diary/calendarDate";
import type { Services } from "@/services/services";
import { insertMissingSnapshots } from "@/services/storage/catalogRepository";
import { writeRecords } from "@/services/storage/recordRepository";
import { insertListEntries } from "@/services/storage/shopListRepository";

import { loadStoredData } from "./loadStoredData";
import type { Stores } from "../createStores";

export type ImportCounts = {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  savedShopCount: number;
  hiddenShopCount: number;
};

export type ImportResult =
  | { kind: "imported"; counts: ImportCounts }
  | { kind: "rejected"; error: BackupError }
  | { kind: "cancelled" };

export type BackupActions = {
  exportBackup: () => Promise<void>;
  /** Rejects, with nothing changed, if the file cannot be read or the database cannot be written. */
  importBackup: () => Promise<ImportResult>;
};

export function createBackupActions(
  { database, files, clock }: Services,
  stores: Stores,
): BackupActions {
  function buildBackup(): Backup {
    const { records } = stores.diary.getState();
    const savedShops = stores.savedShops.getState().entries;
    const hiddenShops = stores.hiddenShops.getState().entries;
    const shopIds = [...records, ...savedShops, ...hiddenShops].map(({ shopId }) => shopId);
    const shops = buildBackupShops(shopIds, stores.catalog.getState().catalog);
    return { records, savedShops, hiddenShops, shops };
  }

  async function mergeBackup(backup: Backup): Promise<ImportCounts> {
    const changes = findRecordChanges(stores.diary.getState().records, backup.records);
    const snapshots = backup.shops.map((shop) => ({ shop: restoreShop(shop), isUnlisted: false }));
    const previousSavedCount = stores.savedShops.getState().entries.length;
    const previousHiddenCount = stores.hiddenShops.getState().entries.length;

    await database.runTransaction(async (connection) => {
      await writeRecords(connection, [...changes.addedRecords, ...changes.updatedRecords]);
      await insertListEntries(connection, "saved", backup.savedShops);
      await insertListEntries(connection, "hidden", backup.hiddenShops);
      await insertMissingSnapshots(connection, snapshots);
    });
    await loadStoredData(stores);

    return {
      addedCount: changes.addedRecords.length,
      updatedCount: changes.updatedRecords.length,
      unchangedCount: changes.unchangedCount,
      savedShopCount: stores.savedShops.getState().entries.length - previousSavedCount,
      hiddenShopCount: stores.hiddenShops.getState().entries.length - previousHiddenCount,
    };
  }

  return {
    exportBackup() {
      const currentTime = clock.getCurrentTime();
      const fileName = `hirudoki-backup-${toCalendarDate(currentTime)}.json`;
      return files.shareJsonFile(fileName, serializeBackup(buildBackup(), currentTime));
    },

    async importBackup() {
      const file = await files.pickFile();
      if (!file) return { kind: "cancelled" };
      if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) {
        return { kind: "rejected", error: { kind: "tooLarge" } };
      }

      const parseResult = parseBackupBytes(await file.readBytes());
      if (!parseResult.isValid) return { kind: "rejected", error: parseResult.error };
      return { kind: "imported", counts: await mergeBackup(parseResult.backup) };
    },
  };
}

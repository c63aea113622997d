import type { LunchRecord } from "@/domain/diary/lunchRecord";

import type { SqlConnection } from "./database";
import { insertRows } from "./insertRows";

/** Newest first, in the same order as `sortRecords(records, "date")`. */
export function readRecords(connection: SqlConnection): Promise<LunchRecord[]> {
  return connection.getAllAsync<LunchRecord>(
    `SELECT id, shop_id AS shopId, shop_name AS shopName, date, menu, price, rating, category, note,
            created_at AS createdAt, updated_at AS updatedAt
     FROM lunch_records
     ORDER BY date DESC, created_at DESC, id DESC`,
    [],
  );
}

export function writeRecords(connection: SqlConnection, records: LunchRecord[]): Promise<void> {
  return insertRows(
    connection,
    `INSERT OR REPLACE INTO lunch_records
       (id, shop_id, shop_name, date, menu, price, rating, category, note, created_at, updated_at)`,
    records.map((record) => [
      record.id,
      record.shopId,
      record.shopName,
      record.date,
      record.menu,
      record.price,
      record.rating,
      record.category,
      record.note,
      record.createdAt,
      record.updatedAt,
    ]),
  );
}

export async function deleteRecordById(connection: SqlConnection, recordId: string): Promise<void> {
  await connection.runAsync("DELETE FROM lunch_records WHERE id = ?", [recordId]);
}

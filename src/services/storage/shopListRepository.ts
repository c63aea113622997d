import type { ShopListEntry, ShopListName } from "@/domain/shop/shopList";

import type { SqlConnection } from "./database";
import { insertRows } from "./insertRows";

/** Newest first. */
export function readListEntries(
  connection: SqlConnection,
  listName: ShopListName,
): Promise<ShopListEntry[]> {
  return connection.getAllAsync<ShopListEntry>(
    `SELECT shop_id AS shopId, added_at AS addedAt FROM shop_list_entries
     WHERE list_name = ? ORDER BY added_at DESC, shop_id`,
    [listName],
  );
}

/** Keeps the existing entry of a shop that is already on the list. */
export function insertListEntries(
  connection: SqlConnection,
  listName: ShopListName,
  entries: ShopListEntry[],
): Promise<void> {
  return insertRows(
    connection,
    "INSERT OR IGNORE INTO shop_list_entries (list_name, shop_id, added_at)",
    entries.map((entry) => [listName, entry.shopId, entry.addedAt]),
  );
}

export async function deleteListEntries(
  connection: SqlConnection,
  listName: ShopListName,
  entries: ShopListEntry[],
): Promise<void> {
  for (const { shopId } of entries) {
    await connection.runAsync("DELETE FROM shop_list_entries WHERE list_name = ? AND shop_id = ?", [
      listName,
      shopId,
    ]);
  }
}

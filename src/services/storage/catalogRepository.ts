import type { ShopSnapshot } from "@/domain/shop/shopCatalog";
import type { ShopAliases } from "@/domain/shop/shopId";

import type { SqlConnection } from "./database";
import { insertRows } from "./insertRows";

export async function readAliases(connection: SqlConnection): Promise<ShopAliases> {
  const rows = await connection.getAllAsync<{ alias_id: string; canonical_id: string }>(
    "SELECT alias_id, canonical_id FROM shop_aliases",
    [],
  );
  return new Map(rows.map((row) => [row.alias_id, row.canonical_id]));
}

export function writeAliases(connection: SqlConnection, aliases: ShopAliases): Promise<void> {
  return insertRows(connection, "INSERT OR REPLACE INTO shop_aliases (alias_id, canonical_id)", [
    ...aliases,
  ]);
}

export async function readSnapshots(connection: SqlConnection): Promise<ShopSnapshot[]> {
  const rows = await connection.getAllAsync<{ shop_json: string; is_unlisted: number }>(
    "SELECT shop_json, is_unlisted FROM shop_snapshots",
    [],
  );
  return rows.map((row) => ({
    shop: JSON.parse(row.shop_json),
    isUnlisted: row.is_unlisted === 1,
  }));
}

export function writeSnapshots(
  connection: SqlConnection,
  snapshots: ShopSnapshot[],
): Promise<void> {
  return insertRows(
    connection,
    "INSERT OR REPLACE INTO shop_snapshots (shop_id, shop_json, is_unlisted)",
    snapshots.map(({ shop, isUnlisted }) => [shop.id, JSON.stringify(shop), Number(isUnlisted)]),
  );
}

async function readSnapshotIds(connection: SqlConnection): Promise<Set<string>> {
  const rows = await connection.getAllAsync<{ shop_id: string }>(
    "SELECT shop_id FROM shop_snapshots",
    [],
  );
  return new Set(rows.map((row) => row.shop_id));
}

/** Ignores the shops that have no stored snapshot. */
export async function updateStoredSnapshots(
  connection: SqlConnection,
  snapshots: ShopSnapshot[],
): Promise<void> {
  const storedIds = await readSnapshotIds(connection);
  await writeSnapshots(
    connection,
    snapshots.filter(({ shop }) => storedIds.has(shop.id)),
  );
}

/** Ignores the shops that already have a stored snapshot. */
export async function insertMissingSnapshots(
  connection: SqlConnection,
  snapshots: ShopSnapshot[],
): Promise<void> {
  const storedIds = await readSnapshotIds(connection);
  await writeSnapshots(
    connection,
    snapshots.filter(({ shop }) => !storedIds.has(shop.id)),
  );
}

/** Deletes the snapshots that no record or list entry refers to, under either source's id. */
export async function deleteUnreferencedSnapshots(connection: SqlConnection): Promise<void> {
  await connection.execAsync(
    `DELETE FROM shop_snapshots
     WHERE coalesce((SELECT canonical_id FROM shop_aliases WHERE alias_id = shop_id), shop_id) NOT IN (
       SELECT coalesce(canonical_id, shop_id)
       FROM (SELECT shop_id FROM lunch_records UNION SELECT shop_id FROM shop_list_entries)
       LEFT JOIN shop_aliases ON alias_id = shop_id
     )`,
  );
}

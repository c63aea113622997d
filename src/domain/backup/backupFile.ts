import { z } from "zod";

import { countCodePoints } from "@/lib/text";

import { MAX_MENU_LENGTH, MAX_NOTE_LENGTH, MAX_PRICE_YEN, MAX_RATING } from "../diary/lunchRecord";
import { GENRES } from "../shop/genre";
import { isListedShopId } from "../shop/shopId";

const BACKUP_FORMAT = "hirudoki-backup";
const BACKUP_VERSION = 1;

export const MAX_BACKUP_SIZE_BYTES = 50_000_000;

const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((timestamp) => new Date(timestamp).toISOString());

function buildTextSchema(maxLength: number): z.ZodString {
  return z.string().refine((text) => countCodePoints(text) <= maxLength);
}

const recordSchema = z.object({
  id: z.string().min(1),
  shopId: z.string().min(1),
  shopName: z.string().min(1),
  date: z.iso.date(),
  menu: buildTextSchema(MAX_MENU_LENGTH).min(1),
  price: z.int().min(0).max(MAX_PRICE_YEN).nullable(),
  rating: z.int().min(1).max(MAX_RATING),
  category: z.enum(GENRES),
  note: buildTextSchema(MAX_NOTE_LENGTH),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const listedShopIdSchema = z.string().refine(isListedShopId);
const shopListSchema = z.array(z.object({ shopId: listedShopIdSchema, addedAt: timestampSchema }));

const shopSchema = z.object({
  id: listedShopIdSchema,
  name: z.string().min(1),
  genre: z.enum(GENRES),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.unknown().optional(),
});

const backupSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  records: z.array(recordSchema),
  savedShops: shopListSchema,
  hiddenShops: shopListSchema,
  shops: z.array(shopSchema),
});

export type Backup = Omit<z.infer<typeof backupSchema>, "version">;
export type BackupShop = z.infer<typeof shopSchema>;

export type BackupError =
  | { kind: "tooLarge" | "notUtf8" | "truncated" | "foreign" | "newerVersion" }
  | { kind: "invalidField"; path: string };

export type BackupParseResult =
  { isValid: true; backup: Backup } | { isValid: false; error: BackupError };

export function serializeBackup(backup: Backup, exportedAt: Date): string {
  const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt };
  return JSON.stringify({ ...header, ...backup }, null, 2);
}

export function parseBackup(text: string): BackupParseResult {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    const isOwnFormat = text.trim() === "" || text.includes(BACKUP_FORMAT);
    return { isValid: false, error: { kind: isOwnFormat ? "truncated" : "foreign" } };
  }

  const header = headerSchema.safeParse(json).data;
  if (!header) return { isValid: false, error: { kind: "foreign" } };
  if (typeof header.version === "number" && header.version > BACKUP_VERSION) {
    return { isValid: false, error: { kind: "newerVersion" } };
  }

  const { data, error } = backupSchema.safeParse(json);
  if (error) {
    const path = error.issues[0]?.path.join(".") ?? "";
    return { isValid: false, error: { kind: "invalidField", path } };
  }
  const { version, ...backup } = data;
  return { isValid: true, backup };
}

/** Strict decoding rejects a file that was re-saved in another encoding, instead of garbling it. */
export function parseBackupBytes(bytes: Uint8Array): BackupParseResult {
  let text: string;
  try {
    text = new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    return { isValid: false, error: { kind: "notUtf8" } };
  }
  return parseBackup(text);
}

import AsyncStorage from "@react-native-async-storage/async-storage";
import type * as z from "zod/mini";

import { evictCacheEntry } from "@/lib/offline/persistedCache";
import { listRowKeys, parseJson, readRows } from "@/lib/offline/rows";

/** The user's work could not be written to disk, which in practice means that storage is full. */
export class StorageError extends Error {}

/** Stores data that exists nowhere else, evicting cached queries until it fits. Rejects with `StorageError`. */
export async function saveRecord(key: string, record: object): Promise<void> {
  try {
    await AsyncStorage.setItem(key, JSON.stringify(record));
  } catch (cause) {
    if (!(await evictCacheEntry())) throw new StorageError(`Writing the row ${key} failed.`, { cause });
    await saveRecord(key, record);
  }
}

/** A row that does not match `schema`, such as one from a later version of the app, is skipped and left on disk. */
export async function loadRecords<T>(keyPrefix: string, schema: z.ZodMiniType<T>): Promise<T[]> {
  const rows = await readRows(await listRowKeys(keyPrefix));
  return rows.map((row) => schema.safeParse(parseJson(row)).data).filter((record) => record !== undefined);
}

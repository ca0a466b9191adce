import AsyncStorage from "@react-native-async-storage/async-storage";
import { hashKey, type QueryKey } from "@tanstack/react-query";

import { countBytes, listRowKeys, parseJson, readRows } from "@/lib/offline/rows";

/** Increment it when a cached response changes shape. Rows of any other version are deleted. */
const CACHE_FORMAT_VERSION = 1;
const CACHE_KEY_PREFIX = "cache:";
/** Android gives AsyncStorage 6 MB in all. The remainder is reserved for queued writes and drafts. */
export const MAX_CACHE_BYTES = 4_000_000;
/** Android cannot read a row over 2 MB, and a UTF-16 code unit takes up to 3 bytes. */
const MAX_ROW_LENGTH = 250_000;

/** Entries with a lower priority are evicted first. The app cannot start offline without the required ones. */
export const CACHE_PRIORITIES = { visited: 0, prefetched: 1, required: 2 };

interface CacheEntry {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
  priority: number;
}

interface IndexItem extends Pick<CacheEntry, "queryKey" | "updatedAt" | "priority"> {
  rowKeys: string[];
  byteCount: number;
}

function splitIntoRows(text: string): string[] {
  const rows: string[] = [];
  let start = 0;
  while (start < text.length) {
    const splitsSurrogatePair = (text.codePointAt(start + MAX_ROW_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + MAX_ROW_LENGTH + (splitsSurrogatePair ? 1 : 0);
    rows.push(text.slice(start, end));
    start = end;
  }
  return rows;
}

/** One member's cached queries on disk, within `MAX_CACHE_BYTES`. Calls must not overlap. */
export class CacheStorage {
  private readonly index = new Map<string, IndexItem>();
  private readonly keyPrefix: string;

  constructor(memberId: string) {
    this.keyPrefix = `${CACHE_KEY_PREFIX}v${CACHE_FORMAT_VERSION}:${memberId}:`;
  }

  /** Returns the member's entries, and deletes the rows that are corrupt or of another member or version. */
  async loadEntries(): Promise<CacheEntry[]> {
    const unclaimedKeys = new Set(await listRowKeys(CACHE_KEY_PREFIX));
    const firstRowKeys = [...unclaimedKeys].filter((key) => key.startsWith(this.keyPrefix) && key.endsWith("#0"));
    const entries = await Promise.all(
      firstRowKeys.map(async (firstRowKey) => {
        const baseKey = firstRowKey.slice(0, -1);
        const rowKeys: string[] = [];
        while (unclaimedKeys.has(baseKey + rowKeys.length)) rowKeys.push(baseKey + rowKeys.length);
        const text = (await readRows(rowKeys)).join("");
        const entry = parseJson(text) as CacheEntry | undefined;
        if (!entry) return [];
        this.indexEntry(entry, rowKeys, countBytes(text));
        rowKeys.forEach((key) => unclaimedKeys.delete(key));
        return [entry];
      }),
    );
    if (unclaimedKeys.size > 0) await AsyncStorage.multiRemove([...unclaimedKeys]);
    return entries.flat();
  }

  /** Evicts entries of the same or a lower priority to make room. Stores nothing if `entry` still cannot fit. */
  async saveEntry(entry: CacheEntry): Promise<void> {
    const queryHash = hashKey(entry.queryKey);
    const text = JSON.stringify(entry);
    const byteCount = countBytes(text);
    const previousItem = this.index.get(queryHash);
    const otherItems = this.listInEvictionOrder().filter((item) => item !== previousItem);

    let excessBytes = otherItems.reduce((sum, item) => sum + item.byteCount, byteCount) - MAX_CACHE_BYTES;
    const evictedItems: IndexItem[] = [];
    for (const item of otherItems) {
      if (excessBytes <= 0 || item.priority > entry.priority) break;
      evictedItems.push(item);
      excessBytes -= item.byteCount;
    }
    if (excessBytes > 0) return this.removeEntry(entry.queryKey);
    for (const item of evictedItems) await this.removeEntry(item.queryKey);

    const rows = splitIntoRows(text).map((row, index) => [`${this.keyPrefix}${queryHash}#${index}`, row] as const);
    if (previousItem && previousItem.rowKeys.length > rows.length) await this.removeEntry(entry.queryKey);
    await AsyncStorage.multiSet(rows);
    const rowKeys = rows.map(([key]) => key);
    this.indexEntry(entry, rowKeys, byteCount);
  }

  async removeEntry(queryKey: QueryKey): Promise<void> {
    const item = this.index.get(hashKey(queryKey));
    if (!item) return;
    await AsyncStorage.multiRemove(item.rowKeys);
    this.index.delete(hashKey(queryKey));
  }

  /** Resolves with false if only required entries are left. */
  async evictEntry(): Promise<boolean> {
    const [item] = this.listInEvictionOrder();
    if (!item || item.priority === CACHE_PRIORITIES.required) return false;
    await this.removeEntry(item.queryKey);
    return true;
  }

  async removeAllEntries(): Promise<void> {
    this.index.clear();
    const rowKeys = await listRowKeys(this.keyPrefix);
    if (rowKeys.length > 0) await AsyncStorage.multiRemove(rowKeys);
  }

  private indexEntry({ queryKey, updatedAt, priority }: CacheEntry, rowKeys: string[], byteCount: number): void {
    this.index.set(hashKey(queryKey), { queryKey, updatedAt, priority, rowKeys, byteCount });
  }

  private listInEvictionOrder(): IndexItem[] {
    return [...this.index.values()].sort(
      (first, second) => first.priority - second.priority || first.updatedAt - second.updatedAt,
    );
  }
}

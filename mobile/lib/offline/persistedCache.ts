import type { InfiniteData, Query, QueryCacheNotifyEvent } from "@tanstack/react-query";

import { hasErrorCode } from "@/lib/api/errors";
import { queryClient } from "@/lib/api/queryClient";
import { CACHE_PRIORITIES, CacheStorage } from "@/lib/offline/CacheStorage";

/** A refetch that returns equal data is written again only this often, to update its timestamp. */
const UNCHANGED_REWRITE_INTERVAL_MS = 60_000;

/** The queries that are kept on disk, by the first element of their key. */
const PRIORITIES_BY_RESOURCE: Record<string, number> = {
  account: CACHE_PRIORITIES.required,
  jobWindow: CACHE_PRIORITIES.required,
  catalog: CACHE_PRIORITIES.prefetched,
  customerDirectory: CACHE_PRIORITIES.prefetched,
  members: CACHE_PRIORITIES.prefetched,
  attention: CACHE_PRIORITIES.visited,
  customers: CACHE_PRIORITIES.visited,
  estimates: CACHE_PRIORITIES.visited,
  invoices: CACHE_PRIORITIES.visited,
  jobs: CACHE_PRIORITIES.visited,
  notifications: CACHE_PRIORITIES.visited,
};

for (const resource of Object.keys(PRIORITIES_BY_RESOURCE)) {
  queryClient.setQueryDefaults([resource], { gcTime: Infinity });
}

const savedStates = new WeakMap<Query, Query["state"]>();
let openCache: { storage: CacheStorage; unsubscribe: () => void } | undefined;
let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs storage operations one at a time. A failure resolves with undefined: the server still has the data. */
function runSerially<T>(operation: () => Promise<T>): Promise<T | undefined> {
  const result = lastOperation.then(operation).catch(() => undefined);
  lastOperation = result;
  return result;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}

/** Every restored page of a list would be refetched, so only the first is kept. */
function dropLaterPages(data: unknown): unknown {
  return isInfiniteData(data) ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;
}

function needsSaving(query: Query): boolean {
  const savedState = savedStates.get(query);
  if (!savedState || savedState.data !== query.state.data) return true;
  return query.state.dataUpdatedAt - savedState.dataUpdatedAt > UNCHANGED_REWRITE_INTERVAL_MS;
}

function persistChange(storage: CacheStorage, event: QueryCacheNotifyEvent): void {
  const { queryKey, state } = event.query;
  const priority = PRIORITIES_BY_RESOURCE[queryKey[0]];
  if (event.type !== "updated" || priority === undefined) return;

  const wasCleared = event.action.type === "setState" && state.data === undefined;
  if (wasCleared || (event.action.type === "error" && hasErrorCode(state.error, "not_found"))) {
    savedStates.delete(event.query);
    void runSerially(() => storage.removeEntry(queryKey));
  } else if (event.action.type === "success" && needsSaving(event.query)) {
    savedStates.set(event.query, state);
    const entry = { queryKey, data: dropLaterPages(state.data), updatedAt: state.dataUpdatedAt, priority };
    void runSerially(() => storage.saveEntry(entry));
  }
}

/** Restores the member's queries as stale, and saves their changes from now on. */
export async function openPersistedCache(memberId: string, signal: AbortSignal): Promise<void> {
  const storage = new CacheStorage(memberId);
  const entries = (await runSerially(() => storage.loadEntries())) ?? [];
  if (signal.aborted) return;
  for (const { queryKey, data, updatedAt } of entries) {
    if (queryClient.getQueryData(queryKey) === undefined) queryClient.setQueryData(queryKey, data, { updatedAt });
  }
  openCache = { storage, unsubscribe: queryClient.getQueryCache().subscribe((event) => persistChange(storage, event)) };
  await queryClient.invalidateQueries({ refetchType: "none" });
}

export function closePersistedCache({ deletesEntries }: { deletesEntries: boolean }): void {
  if (!openCache) return;
  const { storage, unsubscribe } = openCache;
  openCache = undefined;
  unsubscribe();
  if (deletesEntries) void runSerially(() => storage.removeAllEntries());
}

export async function flushPersistedCache(): Promise<void> {
  await lastOperation;
}

/** Frees the space of the least valuable entry. Resolves with false if there is none to free. */
export async function evictCacheEntry(): Promise<boolean> {
  return (await runSerially(async () => openCache?.storage.evictEntry())) ?? false;
}

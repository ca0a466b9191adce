import { type Query, QueryClient } from "@tanstack/react-query";

import { isRetryable } from "@/lib/api/errors";

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;
const ALL_TABLES = "*";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: {
      /** The server tables that the query reads. By default, a live update of any table invalidates it. */
      tables?: string[];
      /** Too large to refetch on every change, so the query schedules its own refetch. */
      isBulk?: boolean;
    };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isRetryable(error),
    },
    // A direct write fails at once when offline. It must never be sent later without the user knowing.
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

/** Refetches what is on screen and marks the rest stale. One write can change many lists, so none is singled out. */
export function invalidateAllQueries(): Promise<void> {
  return queryClient.invalidateQueries({ predicate: (query) => !query.meta?.isBulk });
}

const queriesAwaitingInvalidation = new WeakSet<Query>();

/** A running fetch may predate the change, but restarting it on each one could starve a slow connection. */
async function invalidateAfterFetch(query: Query): Promise<void> {
  if (queriesAwaitingInvalidation.has(query)) return;
  if (query.state.fetchStatus === "fetching") {
    queriesAwaitingInvalidation.add(query);
    await Promise.allSettled([query.promise]);
    queriesAwaitingInvalidation.delete(query);
  }
  await queryClient.invalidateQueries(
    { predicate: (candidate) => candidate === query, refetchType: query.meta?.isBulk ? "none" : "active" },
    { cancelRefetch: false },
  );
}

/** Applies a live update. */
export function invalidateTables(changedTables: string[]): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    const readsChangedTable = query.meta?.tables?.some((table) => changedTables.includes(table)) ?? true;
    if (readsChangedTable || changedTables.includes(ALL_TABLES)) void invalidateAfterFetch(query);
  }
}

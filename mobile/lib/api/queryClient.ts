import { type Query, QueryClient } from "@tanstack/react-query";

import { isRetryable } from "@/lib/api/errors";

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;
export const ALL_TABLES = "*";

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

function invalidateChangedQueries(queries: Set<Query>): void {
  queries.forEach((query) => query.invalidate());
  void queryClient.refetchQueries(
    { type: "active", predicate: (query) => queries.has(query) && !query.meta?.isBulk },
    { cancelRefetch: false },
  );
}

/** Applies a live update. */
export function invalidateTables(changedTables: string[]): void {
  const hasChanged = (table: string) => changedTables.includes(table) || changedTables.includes(ALL_TABLES);
  const queries = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ meta }) => meta?.tables?.some(hasChanged) ?? true });

  // A running fetch may predate the change. Restarting it could starve a slow connection, so another one follows it.
  for (const query of queries.filter(({ state }) => state.fetchStatus === "fetching")) {
    void Promise.allSettled([query.promise]).then(() => invalidateChangedQueries(new Set([query])));
  }
  invalidateChangedQueries(new Set(queries));
}

import { QueryClient } from "@tanstack/react-query";

import { isRetryable } from "@/lib/api/errors";

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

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
  return queryClient.invalidateQueries();
}

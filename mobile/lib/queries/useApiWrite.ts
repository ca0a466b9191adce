import { hashKey, type QueryKey, useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { invalidateAllQueries, queryClient } from "@/lib/api/queryClient";

/**
 * Returns a function that performs `request` and then refreshes the queries.
 *
 * Calls with equal variables share one idempotency key until one succeeds, so neither a double tap nor a retry
 * after a lost response applies twice. `getCacheKey` names the query that the response fills.
 */
export function useApiWrite<Result, Variables = void>(
  request: (variables: Variables, idempotencyKey: string) => Promise<Result>,
  getCacheKey?: (result: Result) => QueryKey,
): (variables: Variables) => Promise<Result> {
  const [keysByIntent] = useState(() => new Map<string, string>());

  const { mutateAsync } = useMutation({
    async mutationFn(variables: Variables) {
      const intent = hashKey([variables]);
      const idempotencyKey = keysByIntent.get(intent) ?? randomUUID();
      keysByIntent.set(intent, idempotencyKey);
      const result = await request(variables, idempotencyKey);
      keysByIntent.delete(intent);
      return result;
    },
    onSuccess(result) {
      if (getCacheKey) queryClient.setQueryData(getCacheKey(result), result);
    },
    // A refusal often means that the screen is out of date, and a lost response may hide a change.
    onSettled: () => void invalidateAllQueries(),
  });
  return mutateAsync;
}

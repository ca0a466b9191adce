import type { ReactNode } from "react";

import { ErrorState, OfflineState } from "@/components/ui/ErrorStates";
import { Screen } from "@/components/ui/Screen";
import type { ScreenHeaderProps } from "@/components/ui/ScreenHeader";
import { PageSkeleton } from "@/components/ui/Skeleton";
import { hasErrorCode } from "@/lib/api/errors";
import { invalidateAllQueries } from "@/lib/api/queryClient";

/** The part of a TanStack query result that the shared states read. */
export interface QueryState<T> {
  data: T | undefined;
  error: unknown;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryBoundaryProps<T> {
  query: QueryState<T>;
  skeleton?: ReactNode;
  children: (data: T) => ReactNode;
}

/** Wraps `data` that is already in memory for a component that takes a query. */
export function toLoadedQuery<T>(data: T): QueryState<T> {
  return { data, error: null, isPaused: false, refetch: invalidateAllQueries };
}

/** Cached data outlives every failed refetch but one that says the record is gone. */
function getUsableData<T>({ data, error }: QueryState<T>): T | undefined {
  return hasErrorCode(error, "not_found") ? undefined : data;
}

/** The loading, offline or error state of a query that has no data to show. */
export function QueryFallback({ query, skeleton = <PageSkeleton /> }: Omit<QueryBoundaryProps<unknown>, "children">) {
  if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return query.isPaused ? <OfflineState /> : skeleton;
}

export function QueryBoundary<T>({ query, skeleton, children }: QueryBoundaryProps<T>) {
  const data = getUsableData(query);
  return data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : children(data);
}

/** A boundary for `children` that render their own `Screen`. Until then, the header shows `title`. */
export function QueryScreen<T>({
  query,
  skeleton,
  children,
  ...headerProps
}: QueryBoundaryProps<T> & ScreenHeaderProps) {
  const data = getUsableData(query);
  if (data !== undefined) return children(data);
  return (
    <Screen {...headerProps}>
      <QueryFallback query={query} skeleton={skeleton} />
    </Screen>
  );
}

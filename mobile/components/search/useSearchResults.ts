import type { SearchResult } from "@/components/search/SearchResultRow";
import type { QueryState } from "@/components/ui/QueryBoundary";
import type { SearchResults } from "@/lib/api/schema.generated";
import { useIsOnline } from "@/lib/hooks/useIsOnline";
import { overlayJobSummaries } from "@/lib/offline/overlay";
import type { QueuedWrite } from "@/lib/offline/queuedWrite";
import { useWriteQueue } from "@/lib/offline/writeQueue";
import { useCachedSearchResults, useSearchQuery } from "@/lib/queries/search";

/** Documents come first: they match only by their exact number. */
function flattenResults(results: SearchResults, pendingWrites: QueuedWrite[]): SearchResult[] {
  return [
    ...results.invoices.map((invoice) => ({ ...invoice, kind: "invoices" as const })),
    ...results.estimates.map((estimate) => ({ ...estimate, kind: "estimates" as const })),
    ...results.customers.map((customer) => ({ ...customer, kind: "customers" as const })),
    ...overlayJobSummaries(results.jobs, pendingWrites).map((job) => ({ ...job, kind: "jobs" as const })),
  ];
}

/** The server's results. The phone's own stand in while offline, and until the server answers. */
export function useSearchResults(searchText: string): QueryState<SearchResult[]> {
  const isOnline = useIsOnline();
  const { pendingWrites } = useWriteQueue();
  const query = useSearchQuery(searchText);
  const hasServerResults = isOnline && query.data !== undefined && !query.isPlaceholderData;
  const cachedResults = useCachedSearchResults(hasServerResults ? "" : searchText);

  const cachedRows = cachedResults ? flattenResults(cachedResults, pendingWrites) : [];
  if (!searchText || !isOnline || cachedRows.length > 0) return { ...query, data: cachedRows };
  return { ...query, data: query.data && flattenResults(query.data, pendingWrites) };
}

import { type Query, useQuery } from "@tanstack/react-query";

import { api } from "@/lib/api/client";
import { fetchAllPages } from "@/lib/api/pagination";
import { queryClient } from "@/lib/api/queryClient";
import type { CustomerSummary } from "@/lib/api/schema.generated";
import { normalizeSearchText } from "@/lib/domain/text";
import { countBytes } from "@/lib/offline/rows";
import { useHasPermission } from "@/lib/queries/account";

const DIRECTORY_KEY = ["customerDirectory"];
/** About 9,000 typical customers. It leaves a quarter of the persisted cache for everything else. */
const MAX_DIRECTORY_BYTES = 3_000_000;
/** After a change, 50 customers are downloaded again within 10 seconds, and 5,000 within 17 minutes. */
const REFETCH_DELAY_PER_CUSTOMER_MS = 200;
/** Applies when no live update reports a change, as on a network that blocks WebSockets. */
const MAX_AGE_MS = 6 * 60 * 60_000;
const MIN_REFETCH_DELAY_MS = 2000;
const FAILURE_RETRY_DELAY_MS = 60_000;

type DirectoryState = Pick<Query<CustomerSummary[]>, "state">;

function fetchDirectory(signal: AbortSignal): Promise<CustomerSummary[]> {
  let byteCount = 0;
  return fetchAllPages(async (query) => {
    const page = await api.get("/customers", { query, config: { signal } });
    byteCount += countBytes(JSON.stringify(page.items));
    return byteCount <= MAX_DIRECTORY_BYTES ? page : { items: [], nextCursor: null };
  });
}

function getRefetchDelayMs({ state }: DirectoryState): number {
  if (!state.isInvalidated && !state.error) return MAX_AGE_MS;
  const minDelayMs = state.error ? FAILURE_RETRY_DELAY_MS : MIN_REFETCH_DELAY_MS;
  return Math.max(minDelayMs, (state.data?.length ?? 0) * REFETCH_DELAY_PER_CUSTOMER_MS);
}

function isRefetchDue(query: DirectoryState): boolean {
  return Date.now() - query.state.dataUpdatedAt > getRefetchDelayMs(query);
}

/** Every customer that the member may see, in name order, for use without a connection. */
export function useCustomerDirectoryQuery() {
  // A technician sees customers through their jobs.
  const tables = useHasPermission("view_all_work") ? ["customers", "addresses"] : ["customers", "addresses", "jobs"];
  return useQuery({
    queryKey: DIRECTORY_KEY,
    queryFn: ({ signal }) => fetchDirectory(signal),
    meta: { isBulk: true, tables },
    refetchInterval: getRefetchDelayMs,
    refetchOnMount: isRefetchDue,
    refetchOnReconnect: isRefetchDue,
    refetchOnWindowFocus: isRefetchDue,
  });
}

/** Applies this phone's own edit without a download. A `customer` of null is a deletion. */
export function updateCustomerDirectory(customerId: string, customer: CustomerSummary | null): void {
  const state = queryClient.getQueryState<CustomerSummary[]>(DIRECTORY_KEY);
  if (!state?.data) return;
  const customers = state.data.filter(({ id }) => id !== customerId);
  if (customer) {
    const sortName = normalizeSearchText(customer.name);
    const index = customers.findIndex(({ name }) => normalizeSearchText(name) > sortName);
    customers.splice(index === -1 ? customers.length : index, 0, customer);
  }
  queryClient.setQueryData(DIRECTORY_KEY, customers, { updatedAt: state.dataUpdatedAt });
  void queryClient.invalidateQueries({ queryKey: DIRECTORY_KEY, refetchType: "none" });
}

import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { api } from "@/lib/api/client";
import type { SearchResults } from "@/lib/api/schema.generated";
import { searchCustomers } from "@/lib/domain/customerSearch";
import { filterByQuery } from "@/lib/domain/text";
import { listCachedJobs } from "@/lib/offline/jobCache";
import { useCustomerDirectoryQuery } from "@/lib/queries/customerDirectory";

const RESULT_LIMIT_PER_KIND = 10;

export function useSearchQuery(query: string) {
  return useQuery({
    queryKey: ["search", "all", query],
    queryFn: () => api.get("/search", { query: { query, limit: RESULT_LIMIT_PER_KIND } }),
    placeholderData: query ? keepPreviousData : undefined,
    enabled: query !== "",
  });
}

/** Searches the customers and jobs on this phone. Returns undefined for an empty `query`. */
export function useCachedSearchResults(query: string): SearchResults | undefined {
  const directory = useCustomerDirectoryQuery().data;
  return useMemo(() => {
    if (!query) return undefined;
    const jobs = filterByQuery(listCachedJobs(), query, (job) => `${job.title} ${job.customer.name}`);
    return {
      customers: searchCustomers(directory ?? [], query).slice(0, RESULT_LIMIT_PER_KIND),
      jobs: jobs.slice(0, RESULT_LIMIT_PER_KIND),
      estimates: [],
      invoices: [],
    };
  }, [directory, query]);
}

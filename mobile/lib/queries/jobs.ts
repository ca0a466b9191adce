import { useQuery } from "@tanstack/react-query";

import { api } from "@/lib/api/client";
import { fetchAllPages } from "@/lib/api/pagination";
import type { JobStatus } from "@/lib/api/schema.generated";
import type { CalendarDate } from "@/lib/domain/dates";
import { usePagedQuery } from "@/lib/queries/usePagedQuery";

export interface JobRange {
  fromDate: CalendarDate;
  toDate: CalendarDate;
  assigneeId?: string;
}

export interface JobFilter {
  status?: JobStatus[];
  unfinished?: boolean;
}

export const jobKeys = {
  range: (range: JobRange) => ["jobs", "range", range],
  list: (filter: JobFilter) => ["jobs", "list", filter],
  detail: ({ id }: { id: string }) => ["jobs", "detail", id],
};

/** Every job that touches the range's days, in start order, cancelled ones included. */
export function useJobRangeQuery(range: JobRange) {
  return useQuery({
    queryKey: jobKeys.range(range),
    queryFn: () => fetchAllPages((page) => api.get("/jobs", { query: { ...page, ...range, includeOvernight: true } })),
  });
}

export function useJobListQuery(filter: JobFilter) {
  return usePagedQuery(jobKeys.list(filter), (page) => api.get("/jobs", { query: { ...page, ...filter } }));
}

export function useJobQuery(id: string) {
  return useQuery({ queryKey: jobKeys.detail({ id }), queryFn: () => api.get("/jobs/{id}", { id }) });
}

import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useCallback, useMemo } from "react";

import { api } from "@/lib/api/client";
import { fetchAllPages } from "@/lib/api/pagination";
import { queryClient } from "@/lib/api/queryClient";
import type { JobDetail, JobStatus, JobSummary } from "@/lib/api/schema.generated";
import type { DateRange } from "@/lib/domain/dates";
import { jobKeys } from "@/lib/offline/jobCache";
import { type JobWindow, containsRange, filterJobsByRange, getJobWindowRange } from "@/lib/offline/jobWindow";
import { overlayJobDetail, overlayJobSummaries } from "@/lib/offline/overlay";
import { useWriteQueue } from "@/lib/offline/writeQueue";
import { useAccount, useHasPermission } from "@/lib/queries/account";
import { getJobWindowQueryOptions } from "@/lib/queries/jobWindow";
import { useMembersQuery } from "@/lib/queries/members";
import { usePagedQuery } from "@/lib/queries/usePagedQuery";

interface JobRange extends DateRange {
  assigneeId?: string;
}

export interface JobFilter {
  status?: JobStatus[];
  fromDate?: string;
  unfinished?: boolean;
  paused?: boolean;
  omitLaterOccurrences?: boolean;
}

// The cache holds only what the server sent. Each hook below applies the pending writes on top of it.

export function useJobWindowRangeQuery({ fromDate, toDate }: DateRange) {
  const account = useAccount();
  const { timeZone } = account.business;
  const { pendingWrites } = useWriteQueue();
  const select = useCallback(
    ({ jobs }: JobWindow) =>
      overlayJobSummaries(filterJobsByRange(jobs, { fromDate, toDate }, timeZone), pendingWrites),
    [fromDate, toDate, timeZone, pendingWrites],
  );
  return useQuery({ ...getJobWindowQueryOptions(account), select });
}

function useIsInJobWindow(range: DateRange): boolean {
  const account = useAccount();
  const { data } = useQuery({
    ...getJobWindowQueryOptions(account),
    select: (jobWindow) => containsRange(jobWindow, range),
  });
  return data ?? containsRange(getJobWindowRange(account.business.timeZone), range);
}

/**
 * Every job that touches the range's days, in start order, cancelled ones included. The member's own jobs come
 * from the job window where it covers the range, with no request of their own.
 */
export function useJobRangeQuery(range: JobRange) {
  const { member } = useAccount();
  const { pendingWrites } = useWriteQueue();
  const canViewAllWork = useHasPermission("view_all_work");
  const isOnlyMember = useMembersQuery().data?.length === 1;
  const isInJobWindow = useIsInJobWindow(range);
  const usesJobWindow = isInJobWindow && (range.assigneeId ? range.assigneeId === member.id : !canViewAllWork);

  const jobWindowQuery = useJobWindowRangeQuery(range);
  const serverQuery = useQuery({
    queryKey: jobKeys.range(range),
    queryFn: () => fetchAllPages((page) => api.get("/jobs", { query: { ...page, ...range, includeOvernight: true } })),
    select: useCallback((jobs: JobSummary[]) => overlayJobSummaries(jobs, pendingWrites), [pendingWrites]),
    enabled: !usesJobWindow,
    subscribed: useIsFocused(),
  });

  // In a one-person business, the job window lacks only unassigned jobs, so it can stand in offline.
  const fallsBackToJobWindow =
    isInJobWindow && isOnlyMember && !range.assigneeId && serverQuery.isPaused && !serverQuery.data;
  return usesJobWindow || fallsBackToJobWindow ? jobWindowQuery : serverQuery;
}

export function useJobListQuery(filter: JobFilter) {
  const { pendingWrites } = useWriteQueue();
  const query = usePagedQuery(jobKeys.list(filter), (page) => api.get("/jobs", { query: { ...page, ...filter } }));
  const data = useMemo(() => query.data && overlayJobSummaries(query.data, pendingWrites), [query.data, pendingWrites]);
  return { ...query, data };
}

export function useJobQuery(id: string) {
  const { pendingWrites } = useWriteQueue();
  return useQuery({
    queryKey: jobKeys.detail({ id }),
    queryFn: () => api.get("/jobs/{id}", { id }),
    initialData: () => queryClient.getQueryData<JobWindow>(jobKeys.jobWindow)?.jobs.find((job) => job.id === id),
    initialDataUpdatedAt: 0,
    select: useCallback((job: JobDetail) => overlayJobDetail(job, pendingWrites), [pendingWrites]),
  });
}

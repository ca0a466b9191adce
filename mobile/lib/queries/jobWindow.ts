import { queryOptions } from "@tanstack/react-query";

import { api } from "@/lib/api/client";
import { fetchAllPages } from "@/lib/api/pagination";
import { queryClient } from "@/lib/api/queryClient";
import type { JobDetail } from "@/lib/api/schema.generated";
import { jobKeys } from "@/lib/offline/jobCache";
import { type JobWindow, getJobWindowRange } from "@/lib/offline/jobWindow";
import type { MemberAccount } from "@/lib/queries/account";

async function fetchJobWindow({ member, business }: MemberAccount, signal: AbortSignal): Promise<JobWindow> {
  const startedAt = Date.now();
  const range = getJobWindowRange(business.timeZone);
  const filter = { ...range, assigneeId: member.id, includeOvernight: true };
  const jobs = await fetchAllPages((page) =>
    api.get("/job-details", { query: { ...page, ...filter }, config: { signal } }),
  );

  // A job that was opened earlier has its own query, which must not be older than the job window when the signal drops.
  for (const job of jobs) {
    const detailState = queryClient.getQueryState<JobDetail>(jobKeys.detail(job));
    if (detailState && detailState.dataUpdatedAt < startedAt) queryClient.setQueryData(jobKeys.detail(job), job);
  }
  return { ...range, jobs };
}

export function getJobWindowQueryOptions(account: MemberAccount) {
  return queryOptions({ queryKey: jobKeys.jobWindow, queryFn: ({ signal }) => fetchJobWindow(account, signal) });
}

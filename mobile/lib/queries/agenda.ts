import { queryOptions } from "@tanstack/react-query";

import { api } from "@/lib/api/client";
import { fetchAllPages } from "@/lib/api/pagination";
import { queryClient } from "@/lib/api/queryClient";
import type { JobDetail } from "@/lib/api/schema.generated";
import { type Agenda, getAgendaRange } from "@/lib/offline/agenda";
import { jobKeys } from "@/lib/offline/jobCache";
import type { MemberAccount } from "@/lib/queries/account";

async function fetchAgenda({ member, business }: MemberAccount, signal: AbortSignal): Promise<Agenda> {
  const startedAt = Date.now();
  const range = getAgendaRange(business.timeZone);
  const filter = { ...range, assigneeId: member.id, includeOvernight: true };
  const jobs = await fetchAllPages((page) =>
    api.get("/job-details", { query: { ...page, ...filter }, config: { signal } }),
  );

  // A job that was opened earlier has its own query, which must not be older than the agenda when the signal drops.
  for (const job of jobs) {
    const detailState = queryClient.getQueryState<JobDetail>(jobKeys.detail(job));
    if (detailState && detailState.dataUpdatedAt < startedAt) queryClient.setQueryData(jobKeys.detail(job), job);
  }
  return { ...range, jobs };
}

export function getAgendaQueryOptions(account: MemberAccount) {
  return queryOptions({ queryKey: jobKeys.agenda, queryFn: ({ signal }) => fetchAgenda(account, signal) });
}

import type { InfiniteData } from "@tanstack/react-query";

import type { Page } from "@/lib/api/pagination";
import { queryClient } from "@/lib/api/queryClient";
import type { JobDetail, JobSummary } from "@/lib/api/schema.generated";
import type { JobWindow } from "@/lib/offline/jobWindow";

type JobPages = InfiniteData<Page<JobSummary>>;

/** An empty `range` or `filter` matches every query of its kind. */
export const jobKeys = {
  jobWindow: ["jobWindow"],
  all: ["jobs"],
  range: (range: object) => ["jobs", "range", range],
  list: (filter: object) => ["jobs", "list", filter],
  details: ["jobs", "detail"],
  detail: ({ id }: { id: string }) => ["jobs", "detail", id],
};

/** Puts the server's copy of a job into every query that holds it. A `job` of null removes it from them. */
export async function replaceCachedJob(jobId: string, job: JobDetail | null): Promise<void> {
  // A fetch that started before the write would bring the old job back.
  await Promise.all([jobKeys.all, jobKeys.jobWindow].map((queryKey) => queryClient.cancelQueries({ queryKey })));

  const replaceIn = <T extends JobSummary>(jobs: T[]) =>
    jobs.flatMap<T | JobDetail>((cachedJob) => (cachedJob.id === jobId ? (job ?? []) : cachedJob));
  queryClient.setQueryData<JobWindow>(
    jobKeys.jobWindow,
    (jobWindow) => jobWindow && { ...jobWindow, jobs: replaceIn(jobWindow.jobs) },
  );
  queryClient.setQueriesData<JobSummary[]>({ queryKey: jobKeys.range({}) }, (jobs) =>
    jobs?.some(({ id }) => id === jobId) ? replaceIn(jobs) : undefined,
  );
  queryClient.setQueriesData<JobPages>(
    { queryKey: jobKeys.list({}) },
    (list) => list && { ...list, pages: list.pages.map((page) => ({ ...page, items: replaceIn(page.items) })) },
  );

  const queryKey = jobKeys.detail({ id: jobId });
  if (job) queryClient.setQueryData(queryKey, job);
  else queryClient.getQueryCache().find({ queryKey })?.setState({ data: undefined, status: "pending" });
}

/** Every job in the job window, a cached range or a cached detail, once each. */
export function listCachedJobs(): JobSummary[] {
  const jobs = [
    ...queryClient.getQueriesData<JobSummary[]>({ queryKey: jobKeys.range({}) }).flatMap(([, range]) => range ?? []),
    ...queryClient.getQueriesData<JobDetail>({ queryKey: jobKeys.details }).flatMap(([, job]) => job ?? []),
    ...(queryClient.getQueryData<JobWindow>(jobKeys.jobWindow)?.jobs ?? []),
  ];
  return [...new Map(jobs.map((job) => [job.id, job])).values()];
}

import { create } from "zustand";

import { queryClient } from "@/lib/api/queryClient";
import type { JobDetail } from "@/lib/api/schema.generated";
import { jobKeys } from "@/lib/offline/jobCache";

/** The last job on which a replayed write overwrote someone else's notes. */
export const useConflictedJob = create<{ job?: JobDetail }>(() => ({}));

export function listCachedConflictIds(jobId: string): string[] {
  return queryClient.getQueryData<JobDetail>(jobKeys.detail({ id: jobId }))?.noteConflicts.map(({ id }) => id) ?? [];
}

export function publishNewConflict(job: JobDetail, knownConflictIds: string[]): void {
  if (job.noteConflicts.some(({ id }) => !knownConflictIds.includes(id))) useConflictedJob.setState({ job });
}

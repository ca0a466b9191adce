import { useQuery } from "@tanstack/react-query";
import { create } from "zustand";

import { api } from "@/lib/api/client";
import { queryClient } from "@/lib/api/queryClient";
import type {
  BatchRescheduleInput,
  DayMoveInput,
  DayMoveSelection,
  JobSummary,
  SlotInput,
} from "@/lib/api/schema.generated";
import { jobKeys } from "@/lib/offline/jobCache";
import { useApiWrite } from "@/lib/queries/useApiWrite";

export type ScheduledJob = JobSummary & { start: string; assigneeId: string };

/** Jobs as they will be once their moves are saved, oldest move first. The schedule shows them over its queries. */
export const useOptimisticJobs = create<{ jobs: JobSummary[] }>(() => ({ jobs: [] }));

function runAfterRefetch(callback: () => void): void {
  const unsubscribe = queryClient.getQueryCache().subscribe(runIfIdle);
  runIfIdle();

  function runIfIdle() {
    if (queryClient.isFetching({ type: "active" }) > 0) return;
    unsubscribe();
    callback();
  }
}

/** Shows `movedJobs` until the queries hold the result of `save`. A rejection or a null result reverts at once. */
export async function saveOptimistically<T>(movedJobs: JobSummary[], save: () => Promise<T | null>): Promise<T | null> {
  const removeMovedJobs = () =>
    useOptimisticJobs.setState(({ jobs }) => ({ jobs: jobs.filter((job) => !movedJobs.includes(job)) }));

  useOptimisticJobs.setState(({ jobs }) => ({ jobs: [...jobs, ...movedJobs] }));
  let result: T | null = null;
  try {
    result = await save();
    return result;
  } finally {
    if (result === null) removeMovedJobs();
    else runAfterRefetch(removeMovedJobs);
  }
}

export function useSetJobSlot() {
  return useApiWrite(
    ({ id, ...body }: SlotInput & { id: string }, idempotencyKey) =>
      api.put("/jobs/{id}/slot", { id, body, idempotencyKey }),
    jobKeys.detail,
  );
}

export function useRescheduleJobs() {
  return useApiWrite((body: BatchRescheduleInput, idempotencyKey) =>
    api.post("/schedule/reschedule", { body, idempotencyKey }),
  );
}

export function useDayMovePreviewQuery(selection: DayMoveSelection) {
  return useQuery({
    queryKey: ["dayMovePreview", selection],
    queryFn: () => api.post("/schedule/move-day/preview", { body: selection }),
    enabled: selection.fromDate !== selection.toDate,
  });
}

export function useMoveDay() {
  return useApiWrite((body: DayMoveInput, idempotencyKey) => api.post("/schedule/move-day", { body, idempotencyKey }));
}

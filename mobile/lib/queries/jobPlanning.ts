import { api } from "@/lib/api/client";
import type { JobInput, JobRecurrenceInput, JobUpdateInput } from "@/lib/api/schema.generated";
import { jobKeys } from "@/lib/offline/jobCache";
import { useApiWrite } from "@/lib/queries/useApiWrite";

export function useCreateJob() {
  return useApiWrite((body: JobInput, idempotencyKey) => api.post("/jobs", { body, idempotencyKey }), jobKeys.detail);
}

export function useUpdateJob(id: string) {
  return useApiWrite(
    (body: JobUpdateInput, idempotencyKey) => api.put("/jobs/{id}", { id, body, idempotencyKey }),
    jobKeys.detail,
  );
}

export function useCancelJob(id: string) {
  return useApiWrite(
    (_: void, idempotencyKey) => api.post("/jobs/{id}/cancel", { id, idempotencyKey }),
    jobKeys.detail,
  );
}

/** Each write applies to the occurrences after job `id`. */
export function useRecurrenceWrites(id: string) {
  return {
    setRecurrence: useApiWrite(
      (body: JobRecurrenceInput, idempotencyKey) => api.put("/jobs/{id}/recurrence", { id, body, idempotencyKey }),
      jobKeys.detail,
    ),
    stopRecurrence: useApiWrite(
      (action: "pause" | "end", idempotencyKey) => api.post(`/jobs/{id}/recurrence/${action}`, { id, idempotencyKey }),
      jobKeys.detail,
    ),
    resumeRecurrence: useApiWrite(
      (confirmOverlap: boolean, idempotencyKey) =>
        api.post("/jobs/{id}/recurrence/resume", { id, body: { confirmOverlap }, idempotencyKey }),
      jobKeys.detail,
    ),
  };
}

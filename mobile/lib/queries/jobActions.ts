// The on-site writes that need a connection. Those that can wait for one are in jobWrites.ts.
import { api } from "@/lib/api/client";
import type { OnMyWayInput, PricingInput } from "@/lib/api/schema.generated";
import { jobKeys } from "@/lib/offline/jobCache";
import { useApiWrite } from "@/lib/queries/useApiWrite";

export function useSendOnMyWay(id: string) {
  return useApiWrite(
    (body: OnMyWayInput, idempotencyKey) => api.post("/jobs/{id}/on-my-way", { id, body, idempotencyKey }),
    jobKeys.detail,
  );
}

export function useSaveJobPricing(id: string) {
  return useApiWrite(
    (body: PricingInput, idempotencyKey) => api.put("/jobs/{id}/pricing", { id, body, idempotencyKey }),
    jobKeys.detail,
  );
}

export function useDeletePhoto() {
  return useApiWrite(
    (id: string, idempotencyKey) => api.delete("/photos/{id}", { id, idempotencyKey }),
    jobKeys.detail,
  );
}

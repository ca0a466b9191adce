import { useQuery } from "@tanstack/react-query";

import { api } from "@/lib/api/client";
import { fetchAllPages } from "@/lib/api/pagination";
import { useHasPermission } from "@/lib/queries/account";
import { useApiWrite } from "@/lib/queries/useApiWrite";

export function useUnbilledSummaryQuery() {
  return useQuery({
    queryKey: ["unbilledWork", "summary"],
    queryFn: () => api.get("/unbilled-work"),
    enabled: useHasPermission("manage_billing"),
  });
}

/** Holds every page, because the review's total and its Send button cover all of them. */
export function usePlannedInvoicesQuery() {
  return useQuery({
    queryKey: ["unbilledWork", "invoices"],
    queryFn: () => fetchAllPages((query) => api.get("/unbilled-work/invoices", { query })),
  });
}

export function useBillJobs() {
  return useApiWrite((jobIds: string[], idempotencyKey) =>
    api.post("/unbilled-work/invoices", { body: { jobIds }, idempotencyKey }),
  );
}

export function useSetNoCharge() {
  return useApiWrite(({ jobId, noCharge }: { jobId: string; noCharge: boolean }, idempotencyKey) =>
    api.put("/jobs/{id}/no-charge", { id: jobId, body: { noCharge }, idempotencyKey }),
  );
}

import { api } from "@/lib/api/client";
import type { CheckoutInput, QuickSaleInput } from "@/lib/api/schema.generated";
import { invoiceKeys } from "@/lib/queries/invoices";
import { flushJobWrites } from "@/lib/queries/jobWrites";
import { useApiWrite } from "@/lib/queries/useApiWrite";

export function useCheckOutJob(jobId: string) {
  return useApiWrite(async (body: CheckoutInput, idempotencyKey) => {
    // The server refuses a checkout until the queued completion has reached it.
    await flushJobWrites(jobId);
    return api.post("/jobs/{id}/checkout", { id: jobId, body, idempotencyKey });
  }, invoiceKeys.detail);
}

export function useCreateQuickSale() {
  return useApiWrite(
    (body: QuickSaleInput, idempotencyKey) => api.post("/quick-sales", { body, idempotencyKey }),
    invoiceKeys.detail,
  );
}

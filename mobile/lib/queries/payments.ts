import { api } from "@/lib/api/client";
import type { PaymentInput, SendInput } from "@/lib/api/schema.generated";
import { invoiceKeys } from "@/lib/queries/invoices";
import { useApiWrite } from "@/lib/queries/useApiWrite";

export function useRecordPayment(invoiceId: string) {
  return useApiWrite(
    (body: PaymentInput, idempotencyKey) =>
      api.post("/invoices/{id}/payments", { id: invoiceId, body, idempotencyKey }),
    invoiceKeys.detail,
  );
}

export function useSendReceipt(paymentId: string) {
  return useApiWrite(
    (body: SendInput, idempotencyKey) => api.post("/payments/{id}/send", { id: paymentId, body, idempotencyKey }),
    invoiceKeys.detail,
  );
}

import { api } from "@/lib/api/client";
import type { PaymentInput, PaymentSettingsInput, SendInput } from "@/lib/api/schema.generated";
import { estimateKeys } from "@/lib/queries/estimates";
import { invoiceKeys } from "@/lib/queries/invoices";
import { useApiWrite } from "@/lib/queries/useApiWrite";

export function useRecordPayment(invoiceId: string) {
  return useApiWrite(
    (body: PaymentInput, idempotencyKey) =>
      api.post("/invoices/{id}/payments", { id: invoiceId, body, idempotencyKey }),
    invoiceKeys.detail,
  );
}

export function useRecordDeposit(estimateId: string) {
  return useApiWrite(
    (body: PaymentInput, idempotencyKey) =>
      api.post("/estimates/{id}/deposit-payments", { id: estimateId, body, idempotencyKey }),
    estimateKeys.detail,
  );
}

export function useSendReceipt(paymentId: string) {
  return useApiWrite(
    (body: SendInput, idempotencyKey) => api.post("/payments/{id}/send", { id: paymentId, body, idempotencyKey }),
    invoiceKeys.detail,
  );
}

export function useRefundPayment() {
  return useApiWrite(
    (id: string, idempotencyKey) => api.post("/payments/{id}/refund", { id, idempotencyKey }),
    invoiceKeys.detail,
  );
}

export function useSavePaymentSettings() {
  return useApiWrite((body: PaymentSettingsInput, idempotencyKey) =>
    api.put("/payment-settings", { body, idempotencyKey }),
  );
}

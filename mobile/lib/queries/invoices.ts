import { useQuery } from "@tanstack/react-query";

import { api } from "@/lib/api/client";
import type { InvoiceFilter, InvoiceInput, SendInput } from "@/lib/api/schema.generated";
import { type DocumentSave, PENDING_POLL_INTERVAL_MS } from "@/lib/queries/documents";
import { useApiWrite } from "@/lib/queries/useApiWrite";
import { usePagedQuery } from "@/lib/queries/usePagedQuery";

export const invoiceKeys = {
  list: (filter?: InvoiceFilter) => ["invoices", "list", filter],
  detail: ({ id }: { id: string }) => ["invoices", "detail", id],
  openBalances: ["invoices", "openBalances"],
  syncFailures: ["invoices", "syncFailures"],
  qrCode: (id: string) => ["invoices", "qrCode", id],
};

export function useInvoicesQuery(filter?: InvoiceFilter) {
  return usePagedQuery(invoiceKeys.list(filter), (page) => api.get("/invoices", { query: { ...page, filter } }));
}

export function useOpenBalancesQuery() {
  return useQuery({ queryKey: invoiceKeys.openBalances, queryFn: () => api.get("/open-balances") });
}

export function useInvoiceQuery(id: string) {
  return useQuery({
    queryKey: invoiceKeys.detail({ id }),
    queryFn: () => api.get("/invoices/{id}", { id }),
    refetchInterval: ({ state: { data } }) =>
      data?.pendingAttempt || data?.syncStatus === "pending" ? PENDING_POLL_INTERVAL_MS : false,
  });
}

export function useInvoiceQrCodeQuery(id: string) {
  return useQuery({ queryKey: invoiceKeys.qrCode(id), queryFn: () => api.get("/invoices/{id}/qr-code", { id }) });
}

export function useSaveInvoice() {
  return useApiWrite(
    ({ saved, input }: DocumentSave<InvoiceInput>, idempotencyKey) =>
      saved
        ? api.put("/invoices/{id}", { id: saved.id, body: { ...input, version: saved.version }, idempotencyKey })
        : api.post("/invoices", { body: input, idempotencyKey }),
    invoiceKeys.detail,
  );
}

export function useCreateJobInvoice() {
  return useApiWrite(
    (jobId: string, idempotencyKey) => api.post("/jobs/{id}/invoice", { id: jobId, idempotencyKey }),
    invoiceKeys.detail,
  );
}

export function useSendInvoice() {
  return useApiWrite(
    ({ id, ...body }: SendInput & { id: string }, idempotencyKey) =>
      api.post("/invoices/{id}/send", { id, body, idempotencyKey }),
    invoiceKeys.detail,
  );
}

export function useIssueInvoice() {
  return useApiWrite(
    (id: string, idempotencyKey) => api.post("/invoices/{id}/issue", { id, idempotencyKey }),
    invoiceKeys.detail,
  );
}

export function useVoidInvoice() {
  return useApiWrite(
    (id: string, idempotencyKey) => api.post("/invoices/{id}/void", { id, idempotencyKey }),
    invoiceKeys.detail,
  );
}

export function useDuplicateInvoice() {
  return useApiWrite(
    (id: string, idempotencyKey) => api.post("/invoices/{id}/duplicate", { id, idempotencyKey }),
    invoiceKeys.detail,
  );
}

export function useDeleteInvoice() {
  return useApiWrite((id: string, idempotencyKey) => api.delete("/invoices/{id}", { id, idempotencyKey }));
}

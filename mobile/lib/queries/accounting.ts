import { api } from "@/lib/api/client";
import { useAccount } from "@/lib/queries/account";
import { invoiceKeys } from "@/lib/queries/invoices";
import { useApiWrite } from "@/lib/queries/useApiWrite";
import { usePagedQuery } from "@/lib/queries/usePagedQuery";

export function useCanSyncInvoices(): boolean {
  const { capabilities, business, permissions } = useAccount();
  return capabilities.accounting && business.accountingRealmId !== null && permissions.includes("manage_billing");
}

export function useSyncFailuresQuery() {
  return usePagedQuery(invoiceKeys.syncFailures, (query) => api.get("/accounting/failures", { query }));
}

export function useSyncInvoice() {
  return useApiWrite(
    (id: string, idempotencyKey) => api.post("/invoices/{id}/sync", { id, idempotencyKey }),
    invoiceKeys.detail,
  );
}

/** A `realmId` of null disconnects. */
export function useSetAccountingConnection() {
  return useApiWrite((realmId: string | null, idempotencyKey) =>
    realmId
      ? api.put("/accounting/connection", { body: { realmId }, idempotencyKey })
      : api.delete("/accounting/connection", { idempotencyKey }),
  );
}

import { skipToken, useQuery } from "@tanstack/react-query";

import { api } from "@/lib/api/client";
import type { ChargeInput } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/queries/account";
import { PENDING_POLL_INTERVAL_MS } from "@/lib/queries/documents";
import { useApiWrite } from "@/lib/queries/useApiWrite";

/** What a payment settles: an invoice's balance, or an estimate's deposit. */
export interface PaymentTarget {
  kind: "invoices" | "estimates";
  id: string;
}

export interface Payable {
  version: number;
  dueMinor: number;
}

async function fetchPayable({ kind, id }: PaymentTarget): Promise<Payable> {
  const document = await api.get(`/${kind}/{id}`, { id });
  const dueMinor = "deposit" in document ? (document.deposit?.dueMinor ?? 0) : document.balanceMinor;
  return { version: document.version, dueMinor };
}

export function useCanTakeCards(): boolean {
  const { capabilities, business } = useAccount();
  return capabilities.cardPayments && business.paymentAccountId !== null;
}

/** Never cached: an earlier charge whose response was lost must be in the balance before another can start. */
export function usePayableQuery(target: PaymentTarget) {
  return useQuery({ queryKey: ["payable", target], queryFn: () => fetchPayable(target), gcTime: 0 });
}

export function useCardFormQuery(colorScheme: "light" | "dark") {
  return useQuery({
    queryKey: ["cardForm", colorScheme],
    queryFn: () => api.get("/card-form", { query: { colorScheme, buttonLabel: t("payments.card.charge") } }),
  });
}

export function useCreateCharge({ kind, id }: PaymentTarget) {
  const path = kind === "invoices" ? "/invoices/{id}/charges" : "/estimates/{id}/deposit-charges";
  return useApiWrite((body: ChargeInput, idempotencyKey) => api.post(path, { id, body, idempotencyKey }));
}

/** Polls until the attempt is settled. Idle if `id` is undefined. */
export function usePaymentAttemptQuery(id: string | undefined) {
  return useQuery({
    queryKey: ["paymentAttempts", id],
    queryFn: id ? () => api.get("/payment-attempts/{id}", { id }) : skipToken,
    refetchInterval: ({ state: { data } }) => (!data || data.status === "pending") && PENDING_POLL_INTERVAL_MS,
  });
}

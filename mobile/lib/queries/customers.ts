import { useQuery } from "@tanstack/react-query";

import { api } from "@/lib/api/client";
import type { CustomerInput } from "@/lib/api/schema.generated";
import { useApiWrite } from "@/lib/queries/useApiWrite";
import { usePagedQuery } from "@/lib/queries/usePagedQuery";

const customerKeys = {
  list: (query: string) => ["customers", "list", query],
  detail: ({ id }: { id: string }) => ["customers", "detail", id],
  timeline: (id: string) => ["customers", "timeline", id],
};

export function useCustomersQuery(query: string) {
  return usePagedQuery(customerKeys.list(query), (page) => api.get("/customers", { query: { ...page, query } }), {
    keepsPreviousItems: true,
  });
}

export function useCustomerQuery(id: string) {
  return useQuery({ queryKey: customerKeys.detail({ id }), queryFn: () => api.get("/customers/{id}", { id }) });
}

export function useCustomerTimelineQuery(id: string) {
  return usePagedQuery(customerKeys.timeline(id), (query) => api.get("/customers/{id}/timeline", { id, query }));
}

/** Creates the customer if `id` is undefined. */
export function useSaveCustomer(id?: string) {
  return useApiWrite(
    (body: CustomerInput, idempotencyKey) =>
      id ? api.put("/customers/{id}", { id, body, idempotencyKey }) : api.post("/customers", { body, idempotencyKey }),
    customerKeys.detail,
  );
}

export function useDeleteCustomer() {
  return useApiWrite((id: string, idempotencyKey) => api.delete("/customers/{id}", { id, idempotencyKey }));
}

import { useQuery } from "@tanstack/react-query";

import { api } from "@/lib/api/client";
import type { CustomerDetail, CustomerInput, CustomerSummary } from "@/lib/api/schema.generated";
import { updateCustomerDirectory, useCustomerDirectoryQuery } from "@/lib/queries/customerDirectory";
import { useApiWrite } from "@/lib/queries/useApiWrite";
import { usePagedQuery } from "@/lib/queries/usePagedQuery";

const customerKeys = {
  // Searches have a key of their own, which is not persisted.
  list: (query: string) => (query ? ["search", "customers", query] : ["customers", "list"]),
  detail: ({ id }: { id: string }) => ["customers", "detail", id],
  timeline: (id: string) => ["customers", "timeline", id],
};

export function useCustomersQuery(query: string) {
  return usePagedQuery(customerKeys.list(query), (page) => api.get("/customers", { query: { ...page, query } }), {
    keepsPreviousItems: true,
    tables: ["customers", "addresses", "jobs"],
  });
}

/** Until the server answers, `data` is the directory's summary, which has no balance. */
export function useCustomerQuery(id: string) {
  const directory = useCustomerDirectoryQuery().data;
  const query = useQuery({ queryKey: customerKeys.detail({ id }), queryFn: () => api.get("/customers/{id}", { id }) });
  const data: CustomerDetail | CustomerSummary | undefined =
    query.data ?? directory?.find((customer) => customer.id === id);
  return { ...query, data };
}

export function useCustomerTimelineQuery(id: string) {
  return usePagedQuery(customerKeys.timeline(id), (query) => api.get("/customers/{id}/timeline", { id, query }));
}

/** Creates the customer if `id` is undefined. */
export function useSaveCustomer(id?: string) {
  return useApiWrite(async (body: CustomerInput, idempotencyKey) => {
    const customer = id
      ? await api.put("/customers/{id}", { id, body, idempotencyKey })
      : await api.post("/customers", { body, idempotencyKey });
    const { createdAt, balanceMinor, openInvoiceCount, ...summary } = customer;
    updateCustomerDirectory(customer.id, summary);
    return customer;
  }, customerKeys.detail);
}

export function useDeleteCustomer() {
  return useApiWrite(async (id: string, idempotencyKey) => {
    await api.delete("/customers/{id}", { id, idempotencyKey });
    updateCustomerDirectory(id, null);
  });
}

export function useEraseCustomer() {
  return useApiWrite(async (id: string, idempotencyKey) => {
    await api.post("/customers/{id}/erase", { id, idempotencyKey });
    updateCustomerDirectory(id, null);
  });
}

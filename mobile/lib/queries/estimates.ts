import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { api } from "@/lib/api/client";
import type {
  ApprovalInput,
  EstimateFilter,
  EstimateInput,
  SelectionInput,
  SendInput,
} from "@/lib/api/schema.generated";
import type { DocumentSave } from "@/lib/queries/documents";
import { useApiWrite } from "@/lib/queries/useApiWrite";
import { usePagedQuery } from "@/lib/queries/usePagedQuery";

export const estimateKeys = {
  list: (filter?: EstimateFilter) => ["estimates", "list", filter],
  detail: ({ id }: { id: string }) => ["estimates", "detail", id],
};

export function useEstimatesQuery(filter?: EstimateFilter) {
  return usePagedQuery(estimateKeys.list(filter), (page) => api.get("/estimates", { query: { ...page, filter } }));
}

export function useEstimateQuery(id: string) {
  return useQuery({ queryKey: estimateKeys.detail({ id }), queryFn: () => api.get("/estimates/{id}", { id }) });
}

/** The request is a POST, but it saves nothing. */
export function useEstimateQuoteQuery(id: string, selection: SelectionInput) {
  return useQuery({
    queryKey: ["estimateQuote", id, selection],
    queryFn: () => api.post("/estimates/{id}/quote", { id, body: selection }),
    placeholderData: keepPreviousData,
  });
}

export function useApproveEstimate(id: string) {
  return useApiWrite(
    (body: ApprovalInput, idempotencyKey) => api.post("/estimates/{id}/approve", { id, body, idempotencyKey }),
    estimateKeys.detail,
  );
}

export function useSaveEstimate() {
  return useApiWrite(
    ({ saved, input }: DocumentSave<EstimateInput>, idempotencyKey) =>
      saved
        ? api.put("/estimates/{id}", { id: saved.id, body: { ...input, version: saved.version }, idempotencyKey })
        : api.post("/estimates", { body: input, idempotencyKey }),
    estimateKeys.detail,
  );
}

export function useSendEstimate() {
  return useApiWrite(
    ({ id, ...body }: SendInput & { id: string }, idempotencyKey) =>
      api.post("/estimates/{id}/send", { id, body, idempotencyKey }),
    estimateKeys.detail,
  );
}

export function useDeleteEstimate() {
  return useApiWrite((id: string, idempotencyKey) => api.delete("/estimates/{id}", { id, idempotencyKey }));
}

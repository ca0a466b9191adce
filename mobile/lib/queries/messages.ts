import { api } from "@/lib/api/client";
import { useApiWrite } from "@/lib/queries/useApiWrite";
import { usePagedQuery } from "@/lib/queries/usePagedQuery";

export interface MessageFilter {
  customerId?: string;
  status?: "failed";
}

export function useMessagesQuery(filter: MessageFilter) {
  return usePagedQuery(["messages", filter], (page) => api.get("/messages", { query: { ...page, ...filter } }));
}

export function useResendMessage() {
  return useApiWrite((id: string, idempotencyKey) => api.post("/messages/{id}/resend", { id, idempotencyKey }));
}

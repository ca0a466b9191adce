import { api } from "@/lib/api/client";
import { useApiWrite } from "@/lib/queries/useApiWrite";

export function useEraseCustomer() {
  return useApiWrite((id: string, idempotencyKey) => api.post("/customers/{id}/erase", { id, idempotencyKey }));
}

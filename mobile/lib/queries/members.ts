import { useQuery } from "@tanstack/react-query";

import { api } from "@/lib/api/client";
import { fetchAllPages } from "@/lib/api/pagination";
import type { RoleInput } from "@/lib/api/schema.generated";
import { useHasPermission } from "@/lib/queries/account";
import { useApiWrite } from "@/lib/queries/useApiWrite";

/** The active members. The query stays idle for a technician, who may not list them. */
export function useMembersQuery() {
  return useQuery({
    queryKey: ["members"],
    queryFn: () => fetchAllPages((query) => api.get("/members", { query })),
    enabled: useHasPermission("view_all_work"),
  });
}

export function useChangeMemberRole(id: string) {
  return useApiWrite((body: RoleInput, idempotencyKey) => api.put("/members/{id}/role", { id, body, idempotencyKey }));
}

export function useRemoveMember() {
  return useApiWrite((id: string, idempotencyKey) => api.delete("/members/{id}", { id, idempotencyKey }));
}

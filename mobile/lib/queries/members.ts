import { useQuery } from "@tanstack/react-query";

import { api } from "@/lib/api/client";
import { fetchAllPages } from "@/lib/api/pagination";
import { useHasPermission } from "@/lib/queries/account";

/** The active members. The query stays idle for a technician, who may not list them. */
export function useMembersQuery() {
  return useQuery({
    queryKey: ["members"],
    queryFn: () => fetchAllPages((query) => api.get("/members", { query })),
    enabled: useHasPermission("view_all_work"),
  });
}

import { useQuery } from "@tanstack/react-query";

import { api } from "@/lib/api/client";

export function useAttentionQuery() {
  return useQuery({ queryKey: ["attention"], queryFn: () => api.get("/attention") });
}

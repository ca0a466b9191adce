import { useQuery } from "@tanstack/react-query";

import { api } from "@/lib/api/client";
import { fetchAllPages } from "@/lib/api/pagination";
import type { CatalogItemInput } from "@/lib/api/schema.generated";
import { useApiWrite } from "@/lib/queries/useApiWrite";

export function useCatalogQuery() {
  return useQuery({
    queryKey: ["catalog"],
    queryFn: () => fetchAllPages((query) => api.get("/catalog-items", { query })),
    meta: { tables: ["catalog_items", "businesses"] },
  });
}

/** Creates the item if `id` is undefined. */
export function useSaveCatalogItem(id: string | undefined) {
  return useApiWrite((body: CatalogItemInput, idempotencyKey) =>
    id
      ? api.put("/catalog-items/{id}", { id, body, idempotencyKey })
      : api.post("/catalog-items", { body, idempotencyKey }),
  );
}

export function useDeleteCatalogItem() {
  return useApiWrite((id: string, idempotencyKey) => api.delete("/catalog-items/{id}", { id, idempotencyKey }));
}

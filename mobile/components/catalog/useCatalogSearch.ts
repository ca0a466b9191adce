import type { QueryState } from "@/components/ui/QueryBoundary";
import type { CatalogItemDetail } from "@/lib/api/schema.generated";
import { filterByQuery } from "@/lib/domain/text";
import { useCatalogQuery } from "@/lib/queries/catalog";

export function useCatalogSearch(searchText: string): QueryState<CatalogItemDetail[]> {
  const query = useCatalogQuery();
  return { ...query, data: query.data && filterByQuery(query.data, searchText, (item) => item.name) };
}

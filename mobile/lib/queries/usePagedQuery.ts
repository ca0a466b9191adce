import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import type { Page, PageFetcher } from "@/lib/api/pagination";

type PagedQuery<T> = UseInfiniteQueryResult<T[]>;

interface PagedQueryOptions {
  /** Shows the previous key's items while the new ones load, as a search should. */
  keepsPreviousItems?: boolean;
  /** Limits live updates to changes in these server tables. */
  tables?: string[];
}

function flattenPages<T>(data: InfiniteData<Page<T>>): T[] {
  return data.pages.flatMap((page) => page.items);
}

export function usePagedQuery<T>(
  queryKey: QueryKey,
  fetchPage: PageFetcher<T>,
  { keepsPreviousItems, tables }: PagedQueryOptions = {},
): PagedQuery<T> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam ?? undefined }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<T>,
    placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
    meta: { tables },
    // A refetch requests every loaded page, so a hidden list waits until it is shown again.
    subscribed: useIsFocused(),
  });
}

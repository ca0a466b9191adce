import { useMemo } from "react";

import { useSearchText } from "@/components/search/useSearchText";
import { searchCustomers } from "@/lib/domain/customerSearch";
import { useIsOnline } from "@/lib/hooks/useIsOnline";
import { t } from "@/lib/i18n";
import { useCustomerDirectoryQuery } from "@/lib/queries/customerDirectory";
import { useCustomersQuery } from "@/lib/queries/customers";

/** Searches on the server. Matches from the directory stand in while offline, and until the server answers. */
export function useCustomerSearch() {
  const isOnline = useIsOnline();
  const { searchText, inputProps } = useSearchText(t("customers.searchPlaceholder"));
  const serverQuery = useCustomersQuery(searchText);
  const directory = useCustomerDirectoryQuery().data;

  const hasServerResults = isOnline && serverQuery.data !== undefined && !serverQuery.isPlaceholderData;
  const cachedMatches = useMemo(
    () => (directory && !hasServerResults ? searchCustomers(directory, searchText) : undefined),
    [directory, hasServerResults, searchText],
  );
  // The directory can be out of date, so only the server may say that nothing matches while online.
  const usesCache = cachedMatches && (!isOnline || cachedMatches.length > 0);
  const customersQuery = usesCache
    ? { ...serverQuery, data: cachedMatches, hasNextPage: false, isPlaceholderData: false }
    : serverQuery;

  return { searchText, customersQuery, inputProps };
}

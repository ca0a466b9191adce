import { useState } from "react";
import { useDebounce } from "use-debounce";

import { t } from "@/lib/i18n";
import { useCustomersQuery } from "@/lib/queries/customers";

const SEARCH_DEBOUNCE_MS = 150;

export function useCustomerSearch() {
  const [text, setText] = useState("");
  const [searchText] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  return {
    searchText,
    customersQuery: useCustomersQuery(searchText),
    inputProps: { value: text, onChangeText: setText, placeholder: t("customers.searchPlaceholder") },
  };
}

import { useState } from "react";
import { useDebounce } from "use-debounce";

const SEARCH_DEBOUNCE_MS = 150;

/** The state of a `SearchInput`, and its debounced text. */
export function useSearchText(placeholder: string) {
  const [text, setText] = useState("");
  const [searchText] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  return { searchText, inputProps: { value: text, onChangeText: setText, placeholder } };
}

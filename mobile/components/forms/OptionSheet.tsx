import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { NoResults } from "@/components/ui/EmptyState";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { SearchInput } from "@/components/ui/SearchInput";
import { Sheet } from "@/components/ui/Sheet";
import { filterByQuery } from "@/lib/domain/text";
import { t } from "@/lib/i18n";
import { spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

const MAX_OPTIONS_WITHOUT_SEARCH = 16;

export interface Option<T> {
  value: T;
  label: string;
  description?: string;
}

interface SearchableOptionsProps<T> {
  options: Option<T>[];
  renderOption: (option: Option<T>) => ReactElement;
}

function SearchableOptions<T>({ options, renderOption }: SearchableOptionsProps<T>) {
  const styles = useStyles();
  const [query, setQuery] = useState("");
  return (
    <View style={styles.list}>
      <View style={styles.search}>
        <SearchInput value={query} onChangeText={setQuery} placeholder={t("common.search")} />
      </View>
      <FlashList
        data={filterByQuery(options, query, (option) => `${option.label} ${option.description ?? ""}`)}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<NoResults query={query} />}
      />
    </View>
  );
}

interface OptionSheetProps<T> {
  title: string;
  options: Option<T>[];
  value?: T;
  onSelect: (value: T) => unknown;
  onClose: () => void;
}

export function OptionSheet<T>({ title, options, value, onSelect, onClose }: OptionSheetProps<T>) {
  const hasSearch = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  function renderOption(option: Option<T>) {
    const isSelected = option.value === value;
    return (
      <ListRow
        key={String(option.value)}
        role="radio"
        aria-checked={isSelected}
        title={option.label}
        subtitle={option.description}
        isSelected={isSelected}
        trailing={isSelected && <Icon name="checkmark" color="accent" />}
        onPress={() => {
          onClose();
          return onSelect(option.value);
        }}
      />
    );
  }

  return (
    <Sheet title={title} layout={hasSearch ? "list" : "rows"} onClose={onClose}>
      {hasSearch ? <SearchableOptions options={options} renderOption={renderOption} /> : options.map(renderOption)}
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  list: { flex: 1, backgroundColor: colors.surface },
  search: { padding: spacing.lg, paddingBottom: spacing.sm },
}));

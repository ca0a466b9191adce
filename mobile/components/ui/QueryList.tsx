import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column } from "@/components/ui/Flex";
import { QueryFallback, type QueryState } from "@/components/ui/QueryBoundary";
import { RefreshFailure, useRefreshControl } from "@/components/ui/refresh";
import { Section } from "@/components/ui/Section";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { contentColumn, spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

export interface ListQueryState<T> extends QueryState<T[]> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

interface QueryListProps<T> {
  query: ListQueryState<T>;
  renderRow: (item: T) => ReactNode;
  emptyState: ReactElement;
  /** Scrolls with the rows, and stays through loading and errors. */
  header?: ReactNode;
  /** Consecutive rows with the same title form one section. */
  getSectionTitle?: (item: T) => string;
}

/** A virtualized list with pagination, pull to refresh, and the loading, empty, offline and error states. */
export function QueryList<T extends { id: string }>({
  query,
  renderRow,
  emptyState,
  header,
  getSectionTitle,
}: QueryListProps<T>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl();
  const items = query.data ?? [];

  function renderItem({ item, index }: { item: T; index: number }) {
    const previousItem = items[index - 1];
    const sectionTitle = getSectionTitle?.(item);
    const startsSection = !previousItem || getSectionTitle?.(previousItem) !== sectionTitle;
    return (
      <Column gap="md" style={[styles.column, startsSection && styles.sectionStart]}>
        {startsSection && sectionTitle ? <Section title={sectionTitle} /> : null}
        <View style={[styles.row, startsSection && styles.firstRow]}>{renderRow(item)}</View>
      </Column>
    );
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage?.();
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.id}
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // A new first row must come into view rather than be added above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: spacing.xl + insets.bottom }}
      ListHeaderComponent={
        <Column gap="md" style={[styles.column, header ? styles.header : null]}>
          <RefreshFailure query={query} />
          {header}
        </Column>
      }
      ListEmptyComponent={
        <View style={[styles.column, styles.sectionStart, styles.placeholder]}>
          {query.data ? emptyState : <QueryFallback query={query} skeleton={<RowsSkeleton />} />}
        </View>
      }
      ListFooterComponent={query.isFetchingNextPage ? <ActivityIndicator style={styles.header} /> : null}
    />
  );
}

const useStyles = createStyles((colors) => ({
  column: { ...contentColumn, paddingHorizontal: spacing.lg },
  header: { paddingTop: spacing.lg },
  sectionStart: { paddingTop: spacing.md },
  placeholder: { flexGrow: 1 },
  row: { backgroundColor: colors.surface, borderWidth: 1, borderTopWidth: 0, borderColor: colors.divider },
  firstRow: { borderTopWidth: 1 },
}));

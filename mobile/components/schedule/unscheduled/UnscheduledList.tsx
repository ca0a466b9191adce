import { FlatList, StyleSheet } from "react-native";

import { UnscheduledCard } from "@/components/schedule/unscheduled/UnscheduledCard";
import type { ListQueryState } from "@/components/ui/QueryList";
import type { JobSummary } from "@/lib/api/schema.generated";
import { spacing } from "@/lib/theme/metrics";

export interface UnscheduledProps {
  query: ListQueryState<JobSummary>;
}

/** A FlatList, because FlashList would recycle a card and its gesture in the middle of a drag. */
export function UnscheduledList({ query, horizontal }: UnscheduledProps & { horizontal?: boolean }) {
  return (
    <FlatList
      horizontal={horizontal}
      data={query.data}
      renderItem={({ item }) => <UnscheduledCard job={item} style={horizontal && styles.trayCard} />}
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage?.()}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  trayCard: { flexGrow: 1, width: 232 },
});

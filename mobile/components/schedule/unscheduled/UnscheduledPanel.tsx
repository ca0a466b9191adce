import { View } from "react-native";

import { useDragController } from "@/components/schedule/drag/DragContext";
import { UnscheduledList, type UnscheduledProps } from "@/components/schedule/unscheduled/UnscheduledList";
import { Column } from "@/components/ui/Flex";
import { QueryFallback } from "@/components/ui/QueryBoundary";
import { Section } from "@/components/ui/Section";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import { useHasPermission } from "@/lib/queries/account";
import { spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

export function UnscheduledPanel({ query }: UnscheduledProps) {
  const styles = useStyles();
  const { unscheduledRef } = useDragController();
  const count = query.data?.length ?? 0;
  const countText = query.hasNextPage ? `${count}+` : `${count}`;
  if (!useHasPermission("dispatch_jobs") && count === 0) return null;

  return (
    <View ref={unscheduledRef} testID="unscheduled" style={styles.panel}>
      <Column style={styles.header}>
        <Section title={joinDetails(t("schedule.unscheduled.title"), count > 0 && countText)}>
          {!query.data && <QueryFallback query={query} skeleton={<RowsSkeleton rowCount={3} />} />}
          {query.data?.length === 0 && <Text variant="secondary">{t("schedule.unscheduled.empty")}</Text>}
        </Section>
      </Column>
      <UnscheduledList query={query} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: { width: 256, borderLeftWidth: 1, borderColor: colors.divider },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));

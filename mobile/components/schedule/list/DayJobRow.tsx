import { router } from "expo-router";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Column, Row } from "@/components/ui/Flex";
import { ListRow } from "@/components/ui/ListRow";
import { JobBadge } from "@/components/ui/StatusBadges";
import { Text } from "@/components/ui/Text";
import { getEndMs } from "@/lib/domain/schedule";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { useLayout } from "@/lib/hooks/useLayout";
import { t } from "@/lib/i18n";
import type { ScheduledJob } from "@/lib/queries/schedule";
import { spacing } from "@/lib/theme/metrics";

export interface DayJobRowProps {
  job: ScheduledJob;
  /** The saved start, while `job` shows a different one that is not saved yet. */
  previousStart?: string;
  onLongPress?: () => void;
}

export function DayJobRow({ job, previousStart, onLongPress }: DayJobRowProps) {
  const { formatTime } = useFormatters();
  const { isCompact } = useLayout();
  const times = { start: formatTime(job.start), end: formatTime(getEndMs(job)) };
  const timeColor = previousStart ? "accent" : "text";
  return (
    <ListRow
      title={job.customer.name}
      subtitle={job.title}
      leading={
        !isCompact && (
          <Column style={styles.times}>
            <Text variant="rowAmount" color={timeColor}>
              {times.start}
            </Text>
            <Text variant="secondary">{times.end}</Text>
          </Column>
        )
      }
      onPress={() => router.push(`/jobs/${job.id}`)}
      onLongPress={onLongPress}
    >
      {job.address && <Text variant="secondary">{job.address.line}</Text>}
      <Row gap="sm" wrap style={styles.status}>
        {isCompact && (
          <Text variant="label" color={timeColor}>
            {t("schedule.timeRange", times)}
          </Text>
        )}
        {previousStart ? (
          <Badge label={t("schedule.reorder.previousTime", { time: formatTime(previousStart) })} tone="accent" />
        ) : (
          <JobBadge job={job} />
        )}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  times: { minWidth: 80, alignSelf: "flex-start" },
  status: { paddingTop: spacing.xs },
});

import { router } from "expo-router";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Column, Row } from "@/components/ui/Flex";
import { ListRow } from "@/components/ui/ListRow";
import { JobBadge } from "@/components/ui/StatusBadges";
import { Text } from "@/components/ui/Text";
import { getEndMs } from "@/lib/domain/schedule";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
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
  return (
    <ListRow
      title={job.customer.name}
      subtitle={joinDetails(job.title, job.address?.line)}
      leading={
        <Column style={styles.times}>
          <Text variant="rowAmount" color={previousStart ? "accent" : "text"}>
            {formatTime(job.start)}
          </Text>
          <Text variant="secondary">{formatTime(getEndMs(job))}</Text>
        </Column>
      }
      onPress={() => router.push(`/jobs/${job.id}`)}
      onLongPress={onLongPress}
    >
      <Row style={styles.badge}>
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
  badge: { paddingTop: spacing.xs },
});

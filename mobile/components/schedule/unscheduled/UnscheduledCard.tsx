import { router } from "expo-router";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { DraggableJob } from "@/components/schedule/drag/DraggableJob";
import { Badge } from "@/components/ui/Badge";
import { Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import type { JobSummary } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { formatDuration, type Formatters, joinDetails } from "@/lib/i18n/formatters";
import { useHasPermission } from "@/lib/queries/account";
import { spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

function getBadgeLabel(job: JobSummary, { formatDate, formatDateTime }: Formatters): string | null {
  if (job.start) return formatDateTime(job.start);
  if (job.preferredDate) return t("schedule.unscheduled.prefers", { date: formatDate(job.preferredDate) });
  if (job.bookedOnline) return t("schedule.unscheduled.bookedOnline");
  return job.estimateId ? t("schedule.unscheduled.estimateApproved") : null;
}

export function UnscheduledCard({ job, style }: { job: JobSummary; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const canDispatch = useHasPermission("dispatch_jobs");
  const badgeLabel = getBadgeLabel(job, useFormatters());
  return (
    <View style={[styles.card, style]}>
      <DraggableJob job={job} grabOffsetY={spacing.xl} style={styles.details}>
        <Text variant="rowTitle" numberOfLines={1}>
          {job.customer.name}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          {joinDetails(formatDuration(job.durationMin), job.title)}
        </Text>
        {badgeLabel ? (
          <Row style={styles.badge}>
            <Badge label={badgeLabel} tone="neutral" />
          </Row>
        ) : null}
      </DraggableJob>
      {canDispatch && (
        <IconButton
          icon="calendar-outline"
          label={t("schedule.unscheduled.scheduleJob", { name: job.customer.name })}
          variant="plain"
          onPress={() => router.push(`/jobs/${job.id}/edit`)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: "row",
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderLeftWidth: 4,
    borderColor: colors.divider,
    borderLeftColor: colors.neutral,
  },
  details: { paddingVertical: spacing.md, paddingLeft: spacing.md },
  badge: { paddingTop: 6 },
}));

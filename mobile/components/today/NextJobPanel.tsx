import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { router } from "expo-router";
import { StyleSheet } from "react-native";

import { useJobTimes } from "@/components/jobs/useJobTimes";
import { JobCardActions } from "@/components/today/JobCardActions";
import { Column } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { JobBadge } from "@/components/ui/StatusBadges";
import { SummaryPanel } from "@/components/ui/SummaryPanel";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { JobSummary } from "@/lib/api/schema.generated";
import { useNow } from "@/lib/hooks/useNow";
import { t } from "@/lib/i18n";
import { formatDuration, joinDetails } from "@/lib/i18n/formatters";
import { spacing } from "@/lib/theme/metrics";

function formatCountdown(start: string, now: number): string {
  const minutes = differenceInMinutes(start, now, { roundingMethod: "ceil" });
  if (minutes === 0) return t("today.startsNow");
  return t(minutes > 0 ? "today.startsIn" : "today.late", { duration: formatDuration(Math.abs(minutes)) });
}

export function NextJobPanel({ job }: { job: JobSummary }) {
  const now = useNow();
  const times = useJobTimes(job);
  const label =
    job.status === "in_progress"
      ? t("today.currentJob")
      : joinDetails(t("today.nextJob"), job.start && formatCountdown(job.start, now));

  return (
    <SummaryPanel label={label} badge={<JobBadge job={job} />}>
      <Touchable onPress={() => router.push(`/jobs/${job.id}`)} style={styles.details}>
        <Column fill>
          <Text variant="title" color="onPanel">
            {job.title}
          </Text>
          <Text variant="rowTitle" color="onPanel">
            {job.customer.name}
          </Text>
          <Text color="onPanelSecondary">{times?.timeRange}</Text>
          <Text color="onPanelSecondary">{job.address?.line ?? t("jobs.noAddress")}</Text>
        </Column>
        <Icon name="chevron-forward" color="onPanelSecondary" />
      </Touchable>
      <JobCardActions job={job} isOnPanel />
    </SummaryPanel>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: "row", alignItems: "center", gap: spacing.sm, marginBottom: spacing.md },
});

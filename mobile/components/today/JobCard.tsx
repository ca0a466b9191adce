import { router } from "expo-router";
import { View } from "react-native";

import { PendingLabel } from "@/components/sync/PendingLabel";
import { JobCardActions } from "@/components/today/JobCardActions";
import { Column, Row } from "@/components/ui/Flex";
import { JobBadge, STATUS_TONES } from "@/components/ui/StatusBadges";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { JobSummary } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { spacing } from "@/lib/theme/metrics";
import { createStyles, useColors } from "@/lib/theme/theme";

export function JobCard({ job }: { job: JobSummary }) {
  const styles = useStyles();
  const borderLeftColor = useColors()[STATUS_TONES[job.status]];
  const { formatTime } = useFormatters();
  const [clockTime, dayPeriod] = job.start ? formatTime(job.start).split(" ") : [];

  return (
    <View style={[styles.card, { borderLeftColor }]}>
      <Touchable onPress={() => router.push(`/jobs/${job.id}`)} style={styles.details}>
        <Column style={styles.time}>
          <Text variant="rowAmount">{clockTime}</Text>
          <Text variant="secondary">{dayPeriod}</Text>
        </Column>
        <Column fill>
          <Row justify="space-between" gap="xs" wrap>
            <Text variant="rowTitle">{job.customer.name}</Text>
            <JobBadge job={job} />
          </Row>
          <Text variant="secondary">{job.title}</Text>
          <Text variant="secondary">{job.address?.line ?? t("jobs.noAddress")}</Text>
          <PendingLabel jobId={job.id} />
        </Column>
      </Touchable>
      <View style={styles.actions}>
        <JobCardActions job={job} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderWidth: 1, borderLeftWidth: 4, borderColor: colors.divider },
  details: { flexDirection: "row", gap: spacing.md, padding: spacing.md },
  time: { minWidth: 46 },
  actions: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));

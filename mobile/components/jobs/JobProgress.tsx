import { View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import type { JobSummary } from "@/lib/api/schema.generated";
import { useLayout } from "@/lib/hooks/useLayout";
import { t } from "@/lib/i18n";
import { createStyles } from "@/lib/theme/theme";
import { fonts } from "@/lib/theme/typography";

const STEPS = ["scheduled", "en_route", "in_progress", "completed"] as const;

export function JobProgress({ job: { status, estimateId, recurrence } }: { job: JobSummary }) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  if (status === "cancelled") {
    const message = t(recurrence?.status === "active" ? "jobs.skippedNotice" : "jobs.cancelledNotice");
    return <Banner tone="danger" icon="close-circle-outline" message={message} />;
  }
  if (status === "unscheduled") {
    const message = t(estimateId ? "jobs.approvedNotice" : "jobs.unscheduledNotice");
    return <Banner tone="accent" icon="calendar-outline" message={message} />;
  }
  const statusName = t(`statuses.job.${status}`);
  return (
    <Column accessible role="img" aria-label={t("jobs.progress", { status: statusName })} gap="xs">
      <Row gap="xs" align="flex-start">
        {STEPS.map((step, index) => (
          <Column key={step} fill gap="xs">
            <View style={[styles.bar, index <= STEPS.indexOf(status) && styles.reachedBar]} />
            {!isCompact && (
              <Text
                variant="caption"
                color={step === status ? "text" : "secondaryText"}
                style={step !== status && styles.otherStep}
              >
                {t(`statuses.job.${step}`)}
              </Text>
            )}
          </Column>
        ))}
      </Row>
      {isCompact && <Text variant="label">{statusName}</Text>}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { height: 4, backgroundColor: colors.outline, opacity: 0.35 },
  reachedBar: { backgroundColor: colors.primary, opacity: 1 },
  otherStep: { fontFamily: fonts.regular },
}));

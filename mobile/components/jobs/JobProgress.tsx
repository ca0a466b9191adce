import { View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import type { JobSummary } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { createStyles } from "@/lib/theme/theme";
import { fonts } from "@/lib/theme/typography";

const STEPS = ["scheduled", "en_route", "in_progress", "completed"] as const;

export function JobProgress({ job: { status, estimateId, recurrence } }: { job: JobSummary }) {
  const styles = useStyles();
  if (status === "cancelled") {
    const message = t(recurrence?.status === "active" ? "jobs.skippedNotice" : "jobs.cancelledNotice");
    return <Banner tone="danger" icon="close-circle-outline" message={message} />;
  }
  if (status === "unscheduled") {
    const message = t(estimateId ? "jobs.approvedNotice" : "jobs.unscheduledNotice");
    return <Banner tone="accent" icon="calendar-outline" message={message} />;
  }
  return (
    <Row
      accessible
      role="img"
      aria-label={t("jobs.progress", { status: t(`statuses.job.${status}`) })}
      gap="xs"
      align="flex-start"
    >
      {STEPS.map((step, index) => (
        <Column key={step} fill gap="xs">
          <View style={[styles.bar, index <= STEPS.indexOf(status) && styles.reachedBar]} />
          <Text
            variant="caption"
            color={step === status ? "text" : "secondaryText"}
            maxFontSizeMultiplier={1.2}
            style={step !== status && styles.otherStep}
          >
            {t(`statuses.job.${step}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { height: 4, backgroundColor: colors.outline, opacity: 0.35 },
  reachedBar: { backgroundColor: colors.primary, opacity: 1 },
  otherStep: { fontFamily: fonts.regular },
}));

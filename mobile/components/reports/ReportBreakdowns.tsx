import { router } from "expo-router";
import { StyleSheet } from "react-native";

import { Card, RowGroup } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { Meter } from "@/components/ui/Meter";
import { NotesSection } from "@/components/ui/NotesSection";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { ReportSummary } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import type { ColorName } from "@/lib/theme/colors";
import { spacing } from "@/lib/theme/metrics";

interface LabeledMeterProps {
  label: string;
  detail?: string;
  value: string;
  fraction: number;
  color?: ColorName;
}

function LabeledMeter({ label, detail, value, ...meterProps }: LabeledMeterProps) {
  return (
    <Column gap="xs">
      <Row gap="sm" align="flex-start">
        <Column fill>
          <Text>{label}</Text>
          {detail ? <Text variant="secondary">{detail}</Text> : null}
        </Column>
        <Text variant="rowAmount">{value}</Text>
      </Row>
      <Meter {...meterProps} />
    </Column>
  );
}

export function JobsByTechnician({ report: { jobsByTechnician } }: { report: ReportSummary }) {
  const title = t("reports.jobsCompleted");
  const maxJobCount = Math.max(0, ...jobsByTechnician.map(({ jobCount }) => jobCount));
  if (maxJobCount === 0) return <NotesSection title={title} text={t("reports.noJobs")} />;
  return (
    <Section title={title}>
      <Card>
        {jobsByTechnician.map(({ memberId, name, jobCount }) => (
          <LabeledMeter key={memberId} label={name} value={String(jobCount)} fraction={jobCount / maxJobCount} />
        ))}
      </Card>
    </Section>
  );
}

export function OutstandingByAge({ report }: { report: ReportSummary }) {
  const { formatMoney } = useFormatters();
  const title = t("reports.outstanding.byAge");
  const groups = report.outstandingByAge.filter(({ invoiceCount }) => invoiceCount > 0);
  if (groups.length === 0) return <NotesSection title={title} text={t("reports.outstanding.none")} />;
  return (
    <Section title={title}>
      <RowGroup>
        {groups.map(({ age, balanceMinor, invoiceCount }) => (
          <Touchable key={age} style={styles.ageRow} onPress={() => router.push(`/reports/outstanding?age=${age}`)}>
            <Column fill>
              <LabeledMeter
                label={t(`reports.ages.${age}`)}
                detail={t("reports.invoiceCount", { count: invoiceCount })}
                value={formatMoney(balanceMinor)}
                fraction={balanceMinor / report.outstandingMinor}
                color={age === "not_due" ? "emphasis" : "danger"}
              />
            </Column>
            <Icon name="chevron-forward" size={18} color="secondaryText" />
          </Touchable>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  ageRow: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.lg },
});

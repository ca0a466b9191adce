import { useState } from "react";
import { View } from "react-native";

import { RevenueChart } from "@/components/reports/RevenueChart";
import { useDateRangeFormatter } from "@/components/reports/useDateRangeFormatter";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { ChoiceGroup } from "@/components/ui/ChoiceGroup";
import { Column, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import type { ReportInterval, ReportSummary } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

const MAX_INTERVAL_CHOICE_COUNT = 3;

function ChangeBadge({ changePct }: { changePct: number }) {
  if (changePct > 0) return <Badge label={t("reports.revenue.up", { percent: changePct })} tone="success" />;
  if (changePct < 0) return <Badge label={t("reports.revenue.down", { percent: -changePct })} tone="danger" />;
  return <Badge label={t("reports.revenue.unchanged")} tone="neutral" />;
}

/** The chart, above the figures of its selected bucket. The arrows reach bars that are too narrow to tap. */
function SelectableChart({ report: { revenueBuckets: buckets, interval } }: { report: ReportSummary }) {
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const formatRange = useDateRangeFormatter();
  const lastIndex = buckets.length - 1;
  const lastNonzeroIndex = buckets.map(({ revenueMinor }) => revenueMinor !== 0).lastIndexOf(true);
  const [selectedIndex, setSelectedIndex] = useState(lastNonzeroIndex === -1 ? lastIndex : lastNonzeroIndex);
  const bucket = buckets[selectedIndex];

  return (
    <Column gap="sm">
      <RevenueChart buckets={buckets} interval={interval} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
      {bucket && (
        <Row style={styles.readout}>
          <IconButton
            icon="chevron-back"
            label={t("reports.revenue.earlier")}
            variant="plain"
            onPress={() => setSelectedIndex(Math.max(selectedIndex - 1, 0))}
          />
          <Column fill accessible aria-live="polite">
            <Row justify="space-between" wrap>
              <Text variant="label">{formatRange(bucket)}</Text>
              <Text variant="rowAmount">{formatMoney(bucket.revenueMinor)}</Text>
            </Row>
            <Row justify="space-between" wrap>
              <Text variant="secondary">{t("reports.revenue.previous")}</Text>
              <Text variant="secondary">{formatMoney(bucket.previousRevenueMinor)}</Text>
            </Row>
          </Column>
          <IconButton
            icon="chevron-forward"
            label={t("reports.revenue.later")}
            variant="plain"
            onPress={() => setSelectedIndex(Math.min(selectedIndex + 1, lastIndex))}
          />
        </Row>
      )}
    </Column>
  );
}

interface RevenueCardProps {
  report: ReportSummary;
  onIntervalChange: (interval: ReportInterval) => void;
}

export function RevenueCard({ report, onIntervalChange }: RevenueCardProps) {
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const formatRange = useDateRangeFormatter();
  const hasPayments = report.revenueBuckets.some((bucket) => bucket.revenueMinor || bucket.previousRevenueMinor);
  const intervalChoices = report.availableIntervals
    .slice(0, MAX_INTERVAL_CHOICE_COUNT)
    .map((value) => ({ value, label: t(`reports.intervals.${value}`) }));
  const comparison = t("reports.revenue.comparison", {
    amount: formatMoney(report.previousRevenueMinor),
    range: formatRange({ fromDate: report.previousFromDate, toDate: report.previousToDate }),
  });

  return (
    <Card>
      <Column>
        <Text variant="section" role="heading">
          {t("reports.revenue.title")}
        </Text>
        <Row justify="space-between" wrap>
          <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit style={styles.amount}>
            {formatMoney(report.revenueMinor)}
          </Text>
          {report.revenueChangePct !== null && <ChangeBadge changePct={report.revenueChangePct} />}
        </Row>
        <Row gap="sm">
          {hasPayments && <View style={styles.previousSwatch} />}
          <Column fill>
            <Text variant="secondary">{hasPayments ? comparison : t("reports.revenue.empty")}</Text>
          </Column>
        </Row>
      </Column>
      {hasPayments && (
        <>
          <SelectableChart key={`${report.fromDate}/${report.toDate}/${report.interval}`} report={report} />
          <ChoiceGroup choices={intervalChoices} value={report.interval} onChange={onIntervalChange} />
        </>
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  amount: { flexShrink: 1 },
  previousSwatch: { width: 10, height: 10, backgroundColor: colors.outline },
  readout: { paddingVertical: spacing.xs, backgroundColor: colors.background },
}));

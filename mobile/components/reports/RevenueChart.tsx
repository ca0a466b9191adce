import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useEffect, useRef, useState } from "react";
import { Pressable, ScrollView, View } from "react-native";

import { formatMonthAndDay, useDateRangeFormatter } from "@/components/reports/useDateRangeFormatter";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import type { ReportInterval, RevenueBucket } from "@/lib/api/schema.generated";
import { buildAxis, type ChartAxis, listTickLabels, measureBar } from "@/lib/domain/chartAxis";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { getPhoneLocale } from "@/lib/i18n/locale";
import { useAccount } from "@/lib/queries/account";
import { spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

const PLOT_HEIGHT = 140;
const MIN_COLUMN_WIDTH = 6;
const MIN_LABEL_WIDTH = 42;
const LABEL_GAP = 4;
const MIN_SPANNING_LABEL_WIDTH = 52;
const LABEL_HEIGHT = 16;

function formatBucketLabel({ fromDate }: RevenueBucket, interval: ReportInterval): string {
  if (interval === "day" || interval === "week") return formatMonthAndDay(fromDate);
  return format(parseISO(fromDate), interval === "month" ? "MMM" : "yyyy");
}

interface BucketColumnProps {
  bucket: RevenueBucket;
  axis: ChartAxis;
  width: number;
  isSelected: boolean;
  onPress: () => void;
}

function BucketColumn({ bucket, axis, width, isSelected, onPress }: BucketColumnProps) {
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const formatRange = useDateRangeFormatter();
  const label = t("reports.revenue.bucketLabel", {
    range: formatRange(bucket),
    amount: formatMoney(bucket.revenueMinor),
    previousAmount: formatMoney(bucket.previousRevenueMinor),
  });
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={{ width, height: PLOT_HEIGHT }}
    >
      {isSelected && <View style={styles.highlight} />}
      <View style={[styles.previousBar, measureBar(axis, bucket.previousRevenueMinor, PLOT_HEIGHT)]} />
      <View
        style={[styles.bar, isSelected && styles.selectedBar, measureBar(axis, bucket.revenueMinor, PLOT_HEIGHT)]}
      />
    </Pressable>
  );
}

interface RevenueChartProps {
  buckets: RevenueBucket[];
  interval: ReportInterval;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Paired bars for each bucket and its counterpart in the previous period. It scrolls when they do not fit. */
export function RevenueChart({ buckets, interval, selectedIndex, onSelect }: RevenueChartProps) {
  const styles = useStyles();
  const { business } = useAccount();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);

  const amountsMinor = buckets.flatMap((bucket) => [bucket.revenueMinor, bucket.previousRevenueMinor]);
  const axis = buildAxis(amountsMinor, business.currencyExponent);
  const tickLabels = listTickLabels(axis, getPhoneLocale().languageTag, business);
  const columnWidth = Math.max(viewportWidth / buckets.length, MIN_COLUMN_WIDTH);
  const columnsPerLabel =
    columnWidth >= MIN_LABEL_WIDTH + LABEL_GAP ? 1 : Math.ceil(MIN_SPANNING_LABEL_WIDTH / columnWidth);
  const labeledBuckets = buckets.filter(
    (_, index) => index % columnsPerLabel === 0 && (buckets.length - index) * columnWidth >= MIN_LABEL_WIDTH,
  );

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedIndex * columnWidth - viewportWidth / 2),
      animated: false,
    });
  }, [selectedIndex, columnWidth, viewportWidth]);

  return (
    <Row align="flex-start" gap="sm">
      <Column justify="space-between" align="flex-end" style={styles.ticks} aria-hidden>
        {tickLabels.map((label) => (
          <Text key={label} variant="secondary" allowFontScaling={false} style={styles.label}>
            {label}
          </Text>
        ))}
      </Column>
      <Column fill style={styles.plot} onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}>
        <Column justify="space-between" style={styles.grid}>
          {tickLabels.map((label) => (
            <View key={label} style={styles.gridLine} />
          ))}
        </Column>
        <ScrollView ref={scrollViewRef} horizontal bounces={false}>
          <Column gap="xs" style={{ width: buckets.length * columnWidth }}>
            <Row role="radiogroup">
              {buckets.map((bucket, index) => (
                <BucketColumn
                  key={bucket.fromDate}
                  bucket={bucket}
                  axis={axis}
                  width={columnWidth}
                  isSelected={index === selectedIndex}
                  onPress={() => onSelect(index)}
                />
              ))}
            </Row>
            <Row style={styles.dateLabels} aria-hidden>
              {labeledBuckets.map((bucket) => (
                <Text
                  key={bucket.fromDate}
                  variant="secondary"
                  align={columnsPerLabel === 1 ? "center" : undefined}
                  allowFontScaling={false}
                  numberOfLines={1}
                  style={[styles.label, { width: columnsPerLabel * columnWidth }]}
                >
                  {formatBucketLabel(bucket, interval)}
                </Text>
              ))}
            </Row>
          </Column>
        </ScrollView>
      </Column>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  // Each tick's label is centered on its grid line.
  ticks: { height: PLOT_HEIGHT + LABEL_HEIGHT },
  plot: { marginTop: LABEL_HEIGHT / 2 },
  label: { flexShrink: 0, fontSize: 12, lineHeight: LABEL_HEIGHT },
  dateLabels: { height: LABEL_HEIGHT + spacing.xs, overflow: "hidden" },
  grid: { position: "absolute", left: 0, right: 0, height: PLOT_HEIGHT },
  gridLine: { height: 1, backgroundColor: colors.divider },
  highlight: { flex: 1, backgroundColor: colors.primary, opacity: 0.16 },
  previousBar: { position: "absolute", left: "14%", width: "20%", backgroundColor: colors.outline },
  bar: { position: "absolute", right: "14%", width: "48%", backgroundColor: colors.emphasis },
  selectedBar: { backgroundColor: colors.primary },
}));

import { View } from "react-native";

import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import type { Totals } from "@/lib/domain/totals";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { formatDecimal } from "@/lib/i18n/locale";
import { contentColumn, spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

function AmountLine({ label, amountMinor, isTotal }: { label: string; amountMinor: number; isTotal?: boolean }) {
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  return (
    <Row justify="space-between" gap="sm" wrap>
      <Text variant={isTotal ? "rowTitle" : "body"} color={isTotal ? "text" : "secondaryText"}>
        {label}
      </Text>
      <Text variant={isTotal ? "rowAmount" : "body"} style={styles.figure}>
        {formatMoney(amountMinor)}
      </Text>
    </Row>
  );
}

interface TotalsBreakdownProps {
  totals: Totals & { discountMinor: number; taxRatePct: string };
  hasTotalLine?: boolean;
}

export function TotalsBreakdown({ totals, hasTotalLine }: TotalsBreakdownProps) {
  const { subtotalMinor, discountMinor, taxRatePct, taxMinor, totalMinor } = totals;
  return (
    <Column gap="xs" style={useStyles().breakdown}>
      {(discountMinor > 0 || taxMinor > 0) && (
        <AmountLine label={t("lineItems.items")} amountMinor={subtotalMinor + discountMinor} />
      )}
      {discountMinor > 0 && <AmountLine label={t("lineItems.discount")} amountMinor={-discountMinor} />}
      {taxMinor > 0 && (
        <AmountLine label={t("lineItems.tax", { rate: formatDecimal(taxRatePct) })} amountMinor={taxMinor} />
      )}
      {hasTotalLine && <AmountLine label={t("lineItems.total")} amountMinor={totalMinor} isTotal />}
    </Column>
  );
}

/** An editor's live total, above its action bar. */
export function TotalBar({ totalMinor }: { totalMinor: number }) {
  const styles = useStyles();
  const total = useFormatters().formatMoney(totalMinor);
  return (
    <View accessible aria-label={`${t("lineItems.total")} ${total}`} aria-live="polite" style={styles.bar}>
      <Row justify="space-between" wrap style={styles.barContent}>
        <Text variant="section" color="primary">
          {t("lineItems.total")}
        </Text>
        <Text variant="amount" color="onPanel" style={styles.barAmount}>
          {total}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  breakdown: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  figure: { fontVariant: ["tabular-nums"] },
  bar: { backgroundColor: colors.panel },
  barContent: { ...contentColumn, paddingHorizontal: spacing.lg, paddingVertical: 6 },
  barAmount: { fontSize: 26 },
}));

import { View } from "react-native";

import { InvoiceBadge } from "@/components/ui/StatusBadges";
import { SummaryPanel } from "@/components/ui/SummaryPanel";
import { Text } from "@/components/ui/Text";
import type { InvoiceDetail } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import { spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

export function InvoicePanel({ invoice }: { invoice: InvoiceDetail }) {
  const styles = useStyles();
  const { formatMoney, formatDate } = useFormatters();
  const { balanceMinor, paidMinor, totalMinor } = invoice;
  const hasBalance = balanceMinor > 0;
  return (
    <SummaryPanel
      label={t(hasBalance ? "billing.invoice.balanceDue" : "billing.invoice.total")}
      amount={formatMoney(hasBalance ? balanceMinor : totalMinor)}
      badge={<InvoiceBadge status={invoice.status} overdueDays={invoice.overdueDays} />}
      detail={joinDetails(invoice.customer.name, hasBalance && t("billing.due", { date: formatDate(invoice.dueDate) }))}
    >
      {paidMinor > 0 && (
        <>
          <View style={styles.track}>
            <View style={[styles.progress, { flex: paidMinor }]} />
            <View style={{ flex: balanceMinor }} />
          </View>
          <Text variant="secondary" color="onPanelSecondary">
            {t("billing.invoice.paidOfTotal", { paid: formatMoney(paidMinor), total: formatMoney(totalMinor) })}
          </Text>
        </>
      )}
    </SummaryPanel>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: "row",
    height: 4,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    backgroundColor: colors.panelTrack,
  },
  progress: { backgroundColor: colors.primary },
}));

import { router } from "expo-router";
import { StyleSheet } from "react-native";

import { Column, Row } from "@/components/ui/Flex";
import { StatTile } from "@/components/ui/StatTile";
import type { ReportSummary } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";

export function ReportTiles({ report }: { report: ReportSummary }) {
  const { formatMoney } = useFormatters();
  return (
    <Row gap="sm" align="stretch" wrap>
      <Column gap="sm" style={styles.column}>
        <StatTile
          label={t("reports.outstanding.title")}
          value={formatMoney(report.outstandingMinor)}
          detail={t("reports.outstanding.overdue", { amount: formatMoney(report.overdueMinor) })}
          onPress={() => router.push("/reports/outstanding")}
        />
        <StatTile
          label={t("reports.invoiced")}
          value={formatMoney(report.invoicedMinor)}
          detail={t("reports.invoiceCount", { count: report.issuedInvoiceCount })}
        />
      </Column>
      <Column gap="sm" style={styles.column}>
        <StatTile
          label={t("reports.approval.title")}
          value={report.approvalRatePct === null ? "–" : `${report.approvalRatePct}%`}
          detail={t("reports.approval.detail", {
            count: report.sentEstimateCount,
            approvedCount: report.approvedEstimateCount,
          })}
          accentColor="primary"
        />
        <StatTile
          label={t("reports.taxInvoiced")}
          value={formatMoney(report.taxInvoicedMinor)}
          detail={t("reports.taxDetail")}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1, minWidth: "47%", maxWidth: "100%" } });

import { router } from "expo-router";

import { StatTiles } from "@/components/ui/StatTiles";
import type { ReportSummary } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";

export function ReportTiles({ report }: { report: ReportSummary }) {
  const { formatMoney } = useFormatters();
  return (
    <StatTiles
      stats={[
        {
          label: t("reports.outstanding.title"),
          value: formatMoney(report.outstandingMinor),
          detail: t("reports.outstanding.overdue", { amount: formatMoney(report.overdueMinor) }),
          onPress: () => router.push("/reports/outstanding"),
        },
        {
          label: t("reports.invoiced"),
          value: formatMoney(report.invoicedMinor),
          detail: t("reports.invoiceCount", { count: report.issuedInvoiceCount }),
        },
        {
          label: t("reports.approval.title"),
          value: report.approvalRatePct === null ? "–" : `${report.approvalRatePct}%`,
          detail: t("reports.approval.detail", {
            count: report.sentEstimateCount,
            approvedCount: report.approvedEstimateCount,
          }),
          accentColor: "primary",
        },
        {
          label: t("reports.taxInvoiced"),
          value: formatMoney(report.taxInvoicedMinor),
          detail: t("reports.taxDetail"),
        },
      ]}
    />
  );
}

import { router } from "expo-router";

import { InvoiceRow } from "@/components/billing/BillingRows";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryBoundary } from "@/components/ui/QueryBoundary";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { SummaryPanel } from "@/components/ui/SummaryPanel";
import type { ReportSummary } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { DEFAULT_PERIOD, useOutstandingInvoicesQuery, useReportQuery } from "@/lib/queries/reports";

function OutstandingInvoices({ report, age }: { report: ReportSummary; age?: string }) {
  const { formatMoney } = useFormatters();
  const group = report.outstandingByAge.find((candidate) => candidate.age === age);
  const invoicesQuery = useOutstandingInvoicesQuery(group?.age);
  return (
    <QueryList
      query={invoicesQuery}
      header={
        <SummaryPanel
          label={group ? t(`reports.ages.${group.age}`) : t("reports.outstanding.total")}
          amount={formatMoney(group?.balanceMinor ?? report.outstandingMinor)}
        />
      }
      emptyState={
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          title={t("reports.outstanding.emptyTitle")}
          message={t("reports.outstanding.emptyMessage")}
        />
      }
      renderRow={(invoice) => <InvoiceRow invoice={invoice} onPress={() => router.push(`/invoices/${invoice.id}`)} />}
    />
  );
}

/** The open invoices of one `age` group, or all of them if `age` names none. */
export function OutstandingScreen({ age }: { age?: string }) {
  // Outstanding balances are as of now, so any period's report has them.
  const reportQuery = useReportQuery(DEFAULT_PERIOD);
  return (
    <Screen title={t("reports.outstanding.title")}>
      <QueryBoundary query={reportQuery}>{(report) => <OutstandingInvoices report={report} age={age} />}</QueryBoundary>
    </Screen>
  );
}

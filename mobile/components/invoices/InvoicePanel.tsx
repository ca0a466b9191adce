import { PanelProgress } from "@/components/ui/PanelProgress";
import { InvoiceBadge } from "@/components/ui/StatusBadges";
import { SummaryPanel } from "@/components/ui/SummaryPanel";
import type { InvoiceDetail } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";

export function InvoicePanel({ invoice }: { invoice: InvoiceDetail }) {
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
        <PanelProgress
          value={paidMinor}
          total={totalMinor}
          label={t("billing.invoice.paidOfTotal", { paid: formatMoney(paidMinor), total: formatMoney(totalMinor) })}
        />
      )}
    </SummaryPanel>
  );
}

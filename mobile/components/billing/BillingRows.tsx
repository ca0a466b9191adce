import { ListRow, type ListRowProps } from "@/components/ui/ListRow";
import { EstimateBadge, InvoiceBadge } from "@/components/ui/StatusBadges";
import { Text } from "@/components/ui/Text";
import type { EstimateSummary, InvoiceSummary } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";

type RowProps = Pick<ListRowProps, "onPress" | "isSelected">;

export function InvoiceRow({ invoice, ...rowProps }: RowProps & { invoice: InvoiceSummary }) {
  const { formatMoney, formatDate } = useFormatters();
  const { status, balanceMinor } = invoice;
  const detail =
    status === "draft"
      ? t("billing.notSent")
      : balanceMinor > 0 && t("billing.due", { date: formatDate(invoice.dueDate) });
  return (
    <ListRow
      title={invoice.customerName}
      subtitle={joinDetails(`#${invoice.number}`, detail)}
      trailing={
        <>
          <Text variant="rowAmount">{formatMoney(balanceMinor || invoice.totalMinor)}</Text>
          <InvoiceBadge status={status} overdueDays={invoice.overdueDays} />
        </>
      }
      {...rowProps}
    />
  );
}

export function EstimateRow({ estimate, ...rowProps }: RowProps & { estimate: EstimateSummary }) {
  const { formatMoney } = useFormatters();
  return (
    <ListRow
      title={estimate.customerName}
      subtitle={joinDetails(
        `#${estimate.number}`,
        estimate.revision > 1 && t("billing.estimate.revision", { revision: estimate.revision }),
        estimate.title,
      )}
      trailing={
        <>
          <Text variant="rowAmount">{formatMoney(estimate.totalMinor)}</Text>
          <EstimateBadge status={estimate.status} />
        </>
      }
      {...rowProps}
    />
  );
}

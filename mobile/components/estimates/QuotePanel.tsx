import { SummaryPanel } from "@/components/ui/SummaryPanel";
import type { EstimateQuote } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";

/** The server's figures for what the customer is about to sign. */
export function QuotePanel({ quote }: { quote: EstimateQuote }) {
  const { totalMinor, depositMinor, selectedLineIndexes } = quote;
  const { formatMoney } = useFormatters();
  return (
    <SummaryPanel
      label={t("billing.approval.total")}
      amount={formatMoney(totalMinor)}
      detail={joinDetails(
        selectedLineIndexes.length > 0 && t("billing.approval.optionCount", { count: selectedLineIndexes.length }),
        depositMinor > 0 && t("billing.approval.deposit", { amount: formatMoney(depositMinor) }),
      )}
    />
  );
}

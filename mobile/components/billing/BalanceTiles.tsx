import { StatTiles } from "@/components/ui/StatTiles";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { useOpenBalancesQuery } from "@/lib/queries/invoices";

export function BalanceTiles({ onSelect }: { onSelect: (filter: "open" | "overdue") => void }) {
  const { formatMoney } = useFormatters();
  const { data: balances } = useOpenBalancesQuery();
  return (
    <StatTiles
      stats={[
        {
          label: t("billing.outstanding"),
          value: balances ? formatMoney(balances.outstandingMinor) : "–",
          detail: balances ? t("billing.invoiceCount", { count: balances.outstandingCount }) : " ",
          onPress: () => onSelect("open"),
        },
        {
          label: t("billing.overdue"),
          value: balances ? formatMoney(balances.overdueMinor) : "–",
          detail: balances ? t("billing.invoiceCount", { count: balances.overdueCount }) : " ",
          accentColor: balances?.overdueCount ? "danger" : "emphasis",
          onPress: () => onSelect("overdue"),
        },
      ]}
    />
  );
}

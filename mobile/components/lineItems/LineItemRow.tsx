import type { LineValues } from "@/components/lineItems/pricing";
import { Badge } from "@/components/ui/Badge";
import { ListRow, type ListRowProps } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { calculateLineTotal } from "@/lib/domain/totals";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import { formatDecimal } from "@/lib/i18n/locale";

interface LineItemRowProps extends Pick<ListRowProps, "leading" | "role" | "aria-checked" | "onPress"> {
  line: LineValues & { selected?: boolean };
  /** The customer has signed, so an unselected optional line is no longer on offer. */
  isSelectionFinal?: boolean;
}

export function LineItemRow({ line, isSelectionFinal, ...rowProps }: LineItemRowProps) {
  const { description, qty, unitPriceMinor, taxable, serviceDate, optional, selected } = line;
  const { formatMoney, formatDate } = useFormatters();
  const total = formatMoney(calculateLineTotal(line));
  const isInTotal = !optional || selected;
  const unselectedLabel = t(isSelectionFinal ? "lineItems.notChosen" : "lineItems.optional");
  return (
    <ListRow
      title={description}
      subtitle={joinDetails(
        serviceDate && formatDate(serviceDate),
        `${formatDecimal(qty)} × ${formatMoney(unitPriceMinor)}`,
        !taxable && t("lineItems.noTax"),
      )}
      trailing={
        <>
          <Text variant="rowAmount" color={isInTotal ? "text" : "secondaryText"}>
            {isInTotal ? total : `+${total}`}
          </Text>
          {optional && (
            <Badge label={selected ? t("lineItems.chosen") : unselectedLabel} tone={selected ? "success" : "neutral"} />
          )}
        </>
      }
      {...rowProps}
    />
  );
}

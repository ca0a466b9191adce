import { memo } from "react";

import type { LineValues } from "@/components/lineItems/pricing";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { calculateLineTotal } from "@/lib/domain/totals";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import { formatDecimal } from "@/lib/i18n/locale";

interface LineItemRowProps {
  line: LineValues;
  onPress?: (line: LineValues) => void;
}

export const LineItemRow = memo(function LineItemRow({ line, onPress }: LineItemRowProps) {
  const { formatMoney } = useFormatters();
  return (
    <ListRow
      title={line.description}
      subtitle={joinDetails(
        `${formatDecimal(line.qty)} × ${formatMoney(line.unitPriceMinor)}`,
        !line.taxable && t("lineItems.noTax"),
      )}
      trailing={<Text variant="rowAmount">{formatMoney(calculateLineTotal(line))}</Text>}
      onPress={onPress && (() => onPress(line))}
    />
  );
});

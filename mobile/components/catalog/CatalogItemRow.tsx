import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import type { CatalogItemInput } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";

export function CatalogItemRow({ item, onPress }: { item: CatalogItemInput; onPress?: () => void }) {
  const { formatMoney } = useFormatters();
  return (
    <ListRow
      title={item.name}
      subtitle={item.taxable ? null : t("lineItems.noTax")}
      trailing={<Text variant="rowAmount">{formatMoney(item.unitPriceMinor)}</Text>}
      onPress={onPress}
    />
  );
}

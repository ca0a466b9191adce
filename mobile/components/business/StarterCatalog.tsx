import { useState } from "react";

import { CatalogItemSheet } from "@/components/catalog/CatalogItemSheet";
import { RowGroup } from "@/components/ui/Card";
import { ChoiceGroup } from "@/components/ui/ChoiceGroup";
import { AddRow, ValueRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { CatalogItemInput, CurrencyOption, Trade, TradeOption } from "@/lib/api/schema.generated";
import { createMoneyFormatter, rescaleAmount } from "@/lib/domain/money";
import { t } from "@/lib/i18n";
import { getPhoneLocale } from "@/lib/i18n/locale";

export interface StarterSelection {
  trade: Trade;
  /** Null until the user edits the trade's items. `exponent` is that of the currency they were priced in. */
  edits: { items: CatalogItemInput[]; exponent: number } | null;
}

/** The selection's items, priced in `currency`. */
export function listStarterItems(
  selection: StarterSelection | null,
  trades: TradeOption[],
  currency: CurrencyOption,
): CatalogItemInput[] {
  if (selection?.edits) {
    const { items, exponent } = selection.edits;
    return items.map((item) => ({
      ...item,
      unitPriceMinor: rescaleAmount(item.unitPriceMinor, exponent, currency.exponent),
    }));
  }
  const defaultItems = trades.find(({ trade }) => trade === selection?.trade)?.items ?? [];
  return defaultItems.map(({ name, unitPriceMajor }) => ({
    name,
    unitPriceMinor: currency.hasStarterPrices ? rescaleAmount(unitPriceMajor, 0, currency.exponent) : 0,
    taxable: true,
  }));
}

interface StarterCatalogProps {
  trades: TradeOption[];
  currency: CurrencyOption;
  selection: StarterSelection | null;
  onChange: (selection: StarterSelection) => void;
}

export function StarterCatalog({ trades, currency, selection, onChange }: StarterCatalogProps) {
  // An index equal to the item count adds an item.
  const [editedIndex, setEditedIndex] = useState<number>();
  const items = listStarterItems(selection, trades, currency);
  const formatMoney = createMoneyFormatter(getPhoneLocale().languageTag, {
    currency: currency.code,
    currencyExponent: currency.exponent,
  });

  function replaceItem(trade: Trade, index: number, replacement: CatalogItemInput[]) {
    const editedItems = [...items.slice(0, index), ...replacement, ...items.slice(index + 1)];
    onChange({ trade, edits: { items: editedItems, exponent: currency.exponent } });
    setEditedIndex(undefined);
  }

  return (
    <Section title={t("business.fields.trade")}>
      <Text variant="secondary">{t("business.fields.tradeHint")}</Text>
      <ChoiceGroup
        layout="wrap"
        choices={trades.map(({ trade }) => ({ value: trade, label: t(`business.trades.${trade}`) }))}
        value={selection?.trade ?? null}
        onChange={(trade) => trade !== selection?.trade && onChange({ trade, edits: null })}
      />
      {selection && (
        <RowGroup>
          {items.map((item, index) => (
            <ValueRow
              key={index}
              title={item.name}
              value={formatMoney(item.unitPriceMinor)}
              onPress={() => setEditedIndex(index)}
            />
          ))}
          <AddRow title={t("catalog.add")} onPress={() => setEditedIndex(items.length)} />
        </RowGroup>
      )}
      {selection && editedIndex !== undefined && (
        <CatalogItemSheet
          item={items[editedIndex]}
          currencyExponent={currency.exponent}
          onSubmit={(item) => replaceItem(selection.trade, editedIndex, [item])}
          onDelete={() => replaceItem(selection.trade, editedIndex, [])}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </Section>
  );
}

import { useState } from "react";

import { CatalogItemRow } from "@/components/catalog/CatalogItemRow";
import { useCatalogSearch } from "@/components/catalog/useCatalogSearch";
import { LineItemSheet } from "@/components/lineItems/LineItemSheet";
import type { LineValues } from "@/components/lineItems/pricing";
import { RowGroup } from "@/components/ui/Card";
import { Chip, ChipScroller } from "@/components/ui/Chip";
import { ListRow } from "@/components/ui/ListRow";
import { QueryList } from "@/components/ui/QueryList";
import { SearchInput } from "@/components/ui/SearchInput";
import { Sheet } from "@/components/ui/Sheet";
import { IconTile } from "@/components/ui/Tile";
import type { CatalogItemDetail } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { useCatalogQuery } from "@/lib/queries/catalog";

const SUGGESTION_COUNT = 8;

function toLineValues({ name, unitPriceMinor, taxable }: CatalogItemDetail): LineValues {
  return { description: name, qty: "1", unitPriceMinor, taxable };
}

/** The most used catalog items that are not among `lines` yet, each one tap away. */
export function CatalogSuggestions({ lines, onAdd }: { lines: LineValues[]; onAdd: (line: LineValues) => void }) {
  const { data: items = [] } = useCatalogQuery();
  const descriptions = new Set(lines.map((line) => line.description));
  const suggestions = items
    .filter((item) => !descriptions.has(item.name))
    .sort((first, second) => second.useCount - first.useCount)
    .slice(0, SUGGESTION_COUNT);

  if (suggestions.length === 0) return null;
  return (
    <ChipScroller>
      {suggestions.map((item) => (
        <Chip
          key={item.id}
          icon="add"
          label={item.name}
          aria-label={t("lineItems.addNamed", { name: item.name })}
          onPress={() => onAdd(toLineValues(item))}
        />
      ))}
    </ChipScroller>
  );
}

interface CatalogSearchListProps {
  onPick: (item: CatalogItemDetail) => void;
  onPickCustom: (description: string) => void;
}

function CatalogSearchList({ onPick, onPickCustom }: CatalogSearchListProps) {
  const [searchText, setSearchText] = useState("");
  const matchesQuery = useCatalogSearch(searchText);
  const name = searchText.trim();
  return (
    <QueryList
      query={matchesQuery}
      header={
        <>
          <SearchInput value={searchText} onChangeText={setSearchText} placeholder={t("lineItems.searchPlaceholder")} />
          <RowGroup>
            <ListRow
              title={name ? t("lineItems.customNamed", { name }) : t("lineItems.custom")}
              subtitle={t("lineItems.customHint")}
              leading={<IconTile icon="create-outline" />}
              hasChevron
              onPress={() => onPickCustom(name)}
            />
          </RowGroup>
        </>
      }
      emptyState={<></>}
      renderRow={(item) => <CatalogItemRow item={item} onPress={() => onPick(item)} />}
    />
  );
}

interface CatalogPickerProps {
  canBeOptional?: boolean;
  onAdd: (line: LineValues) => void;
  onClose: () => void;
}

/** Adds a line from the catalog, or from free text. */
export function CatalogPicker({ canBeOptional, onAdd, onClose }: CatalogPickerProps) {
  const [description, setDescription] = useState<string>();

  function addItem(item: CatalogItemDetail) {
    onAdd(toLineValues(item));
    onClose();
  }

  if (description !== undefined) {
    return <LineItemSheet line={{ description }} canBeOptional={canBeOptional} onSubmit={onAdd} onClose={onClose} />;
  }
  return (
    <Sheet title={t("lineItems.add")} layout="list" onClose={onClose}>
      <CatalogSearchList onPick={addItem} onPickCustom={setDescription} />
    </Sheet>
  );
}

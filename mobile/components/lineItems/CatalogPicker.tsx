import { useState } from "react";

import { CatalogItemRow } from "@/components/catalog/CatalogItemRow";
import { useCatalogSearch } from "@/components/catalog/useCatalogSearch";
import { LineItemSheet } from "@/components/lineItems/LineItemSheet";
import { type LineValues, toLineValues } from "@/components/lineItems/pricing";
import { RowGroup } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { QueryList } from "@/components/ui/QueryList";
import { SearchInput } from "@/components/ui/SearchInput";
import { Sheet } from "@/components/ui/Sheet";
import { IconTile } from "@/components/ui/Tile";
import type { CatalogItemDetail } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";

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

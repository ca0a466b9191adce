import { router } from "expo-router";
import { useState } from "react";

import { CatalogItemRow } from "@/components/catalog/CatalogItemRow";
import { CatalogItemSheet } from "@/components/catalog/CatalogItemSheet";
import { useCatalogSearch } from "@/components/catalog/useCatalogSearch";
import { Button } from "@/components/ui/Button";
import { EmptyState, NoResults } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { QueryList } from "@/components/ui/QueryList";
import { ActionBar, Screen } from "@/components/ui/Screen";
import { SearchInput } from "@/components/ui/SearchInput";
import type { CatalogItemDetail } from "@/lib/api/schema.generated";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/queries/account";
import { useDeleteCatalogItem, useSaveCatalogItem } from "@/lib/queries/catalog";
import { requestConfirmation } from "@/lib/store/confirmation";

function CatalogItemEditor({ item, onClose }: { item?: CatalogItemDetail; onClose: () => void }) {
  const { currencyExponent } = useAccount().business;
  const saveItem = useSaveCatalogItem(item?.id);
  const deleteItem = useDeleteCatalogItem();

  async function confirmDeletion({ id, name }: CatalogItemDetail) {
    const isConfirmed = await requestConfirmation({
      title: t("catalog.deleteTitle", { name }),
      message: t("catalog.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteItem(id);
    onClose();
  }

  return (
    <CatalogItemSheet
      item={item}
      currencyExponent={currencyExponent}
      onSubmit={saveItem}
      onDelete={() => item && confirmDeletion(item)}
      onClose={onClose}
    />
  );
}

export function CatalogScreen() {
  const [searchText, setSearchText] = useState("");
  const [editedItem, setEditedItem] = useState<CatalogItemDetail>();
  const newItem = useDisclosure();
  const matchesQuery = useCatalogSearch(searchText);

  const footer = (
    <ActionBar>
      <Button fill label={t("catalog.add")} icon="add" variant="primary" onPress={newItem.open} />
    </ActionBar>
  );
  return (
    <Screen
      title={t("catalog.title")}
      actions={
        <IconButton
          icon="push-outline"
          label={t("customers.import")}
          onPress={() => router.push("/settings/import?kind=catalog")}
        />
      }
      footer={footer}
    >
      <QueryList
        query={matchesQuery}
        header={
          <SearchInput value={searchText} onChangeText={setSearchText} placeholder={t("catalog.searchPlaceholder")} />
        }
        emptyState={
          searchText ? (
            <NoResults query={searchText} />
          ) : (
            <EmptyState icon="pricetags-outline" title={t("catalog.emptyTitle")} message={t("catalog.emptyMessage")} />
          )
        }
        renderRow={(item) => <CatalogItemRow item={item} onPress={() => setEditedItem(item)} />}
      />
      {newItem.isOpen && <CatalogItemEditor onClose={newItem.close} />}
      {editedItem && <CatalogItemEditor item={editedItem} onClose={() => setEditedItem(undefined)} />}
    </Screen>
  );
}

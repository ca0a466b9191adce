import { router, useLocalSearchParams } from "expo-router";

import { EstimateList } from "@/components/billing/EstimateList";
import { InvoiceList } from "@/components/billing/InvoiceList";
import type { DocumentKind } from "@/components/documents/documentForm";
import type { ListSelection } from "@/components/navigation/SplitView";
import { SearchButton } from "@/components/search/SearchButton";
import { ChoiceGroup } from "@/components/ui/ChoiceGroup";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { t } from "@/lib/i18n";
import { useHasPermission } from "@/lib/queries/account";

const KINDS: DocumentKind[] = ["invoices", "estimates"];

export interface DocumentSelection {
  kind: DocumentKind;
  id: string;
}

export function BillingScreen({ selected, select }: ListSelection<DocumentSelection>) {
  const kind = useLocalSearchParams().kind === "estimates" ? "estimates" : "invoices";
  const canCreate = useHasPermission("manage_billing") || kind === "estimates";
  const DocumentList = kind === "invoices" ? InvoiceList : EstimateList;
  const choices = KINDS.map((value) => ({ value, label: t(`billing.${value}`) }));

  return (
    <Screen
      isRoot
      title={t("navigation.billing")}
      actions={
        <>
          <SearchButton />
          {canCreate && (
            <IconButton icon="add" label={t(`documents.${kind}.new`)} onPress={() => router.push(`/${kind}/new`)} />
          )}
        </>
      }
    >
      <DocumentList
        header={
          <ChoiceGroup
            choices={choices}
            value={kind}
            onChange={(value) => router.setParams({ kind: value, filter: undefined })}
          />
        }
        selectedId={selected?.id}
        onSelect={(id) => select({ kind, id })}
      />
    </Screen>
  );
}

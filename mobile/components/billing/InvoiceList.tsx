import { router } from "expo-router";

import { BalanceTiles } from "@/components/billing/BalanceTiles";
import {
  BillingFilter,
  type BillingListProps,
  NoFilterMatches,
  setRouteFilter,
  useRouteFilter,
} from "@/components/billing/BillingFilter";
import { InvoiceRow } from "@/components/billing/BillingRows";
import { useCreationSection } from "@/components/billing/useCreationSection";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryList } from "@/components/ui/QueryList";
import { UnbilledRow } from "@/components/unbilled/UnbilledRow";
import { t } from "@/lib/i18n";
import { useHasPermission } from "@/lib/queries/account";
import { useInvoicesQuery } from "@/lib/queries/invoices";

const FILTERS = ["open", "overdue", "draft", "paid"] as const;
const MAX_PINNED_COUNT = 5;

function NoInvoices() {
  const canCreate = useHasPermission("manage_billing");
  return (
    <EmptyState
      icon="receipt-outline"
      title={t("billing.noInvoicesTitle")}
      message={t(canCreate ? "billing.noInvoicesMessage" : "billing.technicianNoInvoicesMessage")}
    >
      {canCreate && (
        <Button
          label={t("documents.invoices.new")}
          icon="add"
          variant="primary"
          onPress={() => router.push("/invoices/new")}
        />
      )}
    </EmptyState>
  );
}

export function InvoiceList({ header, selectedId, onSelect }: BillingListProps) {
  const filter = useRouteFilter(FILTERS);
  const invoicesQuery = useInvoicesQuery(filter);
  const { data: overdueInvoices = [] } = useInvoicesQuery("overdue");
  const getCreationSection = useCreationSection();

  // The unfiltered list starts with the latest overdue invoices.
  const pinnedInvoices = filter ? [] : overdueInvoices.slice(0, MAX_PINNED_COUNT);
  const isPinned = ({ id }: { id: string }) => pinnedInvoices.some((invoice) => invoice.id === id);
  const invoices = invoicesQuery.data && [
    ...pinnedInvoices,
    ...invoicesQuery.data.filter((invoice) => !isPinned(invoice)),
  ];
  const hasNoInvoices = !filter && invoices?.length === 0;

  return (
    <QueryList
      query={{ ...invoicesQuery, data: invoices }}
      header={
        <>
          {header}
          <BalanceTiles onSelect={setRouteFilter} />
          <UnbilledRow />
          {!hasNoInvoices && <BillingFilter filters={FILTERS} value={filter} />}
        </>
      }
      emptyState={filter ? <NoFilterMatches /> : <NoInvoices />}
      getSectionTitle={(invoice) => (isPinned(invoice) ? t("billing.overdue") : getCreationSection(invoice))}
      renderRow={(invoice) => (
        <InvoiceRow invoice={invoice} isSelected={invoice.id === selectedId} onPress={() => onSelect(invoice.id)} />
      )}
    />
  );
}

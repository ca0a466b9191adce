import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryList } from "@/components/ui/QueryList";
import { ActionBar, Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { SummaryPanel } from "@/components/ui/SummaryPanel";
import { BatchScreen } from "@/components/unbilled/BatchScreen";
import { CustomerJobsSheet } from "@/components/unbilled/CustomerJobsSheet";
import { PlannedInvoiceRow } from "@/components/unbilled/PlannedInvoiceRow";
import { addListKey, isBillable, listJobIds, sumBalances } from "@/components/unbilled/plannedInvoices";
import { useInvoiceBatch } from "@/components/unbilled/useInvoiceBatch";
import type { PlannedInvoice } from "@/lib/api/schema.generated";
import { toggleItem } from "@/lib/domain/lists";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import { usePlannedInvoicesQuery } from "@/lib/queries/unbilledWork";
import { requestConfirmation } from "@/lib/store/confirmation";

function ReviewScreen({ onSend }: { onSend: (plans: PlannedInvoice[]) => Promise<void> }) {
  const { formatMoney } = useFormatters();
  const plansQuery = usePlannedInvoicesQuery();
  const [excludedCustomerIds, setExcludedCustomerIds] = useState<string[]>([]);
  const [openCustomerId, setOpenCustomerId] = useState<string>();

  const plans = plansQuery.data ?? [];
  const includedPlans = plans.filter(({ customer }) => !excludedCustomerIds.includes(customer.id));
  const billablePlans = includedPlans.filter(isBillable);
  const count = billablePlans.length;
  const amount = formatMoney(sumBalances(billablePlans));

  async function confirmSending() {
    const isConfirmed = await requestConfirmation({
      title: t("billing.unbilled.confirmTitle", { count }),
      message: t("billing.unbilled.confirmMessage", { amount }),
      confirmLabel: t("documents.send"),
    });
    if (isConfirmed) await onSend(includedPlans);
  }

  const selectionAction =
    includedPlans.length < plans.length
      ? { label: t("billing.unbilled.selectAll"), onPress: () => setExcludedCustomerIds([]) }
      : {
          label: t("billing.unbilled.selectNone"),
          onPress: () => setExcludedCustomerIds(plans.map(({ customer }) => customer.id)),
        };
  const header = (
    <>
      <SummaryPanel
        label={t("billing.unbilled.ready")}
        amount={amount}
        detail={joinDetails(
          t("billing.invoiceCount", { count }),
          t("billing.unbilled.jobCount", { count: listJobIds(billablePlans).length }),
        )}
      />
      <Section title={t("billing.invoices")} action={selectionAction} />
    </>
  );
  const footer = (
    <ActionBar>
      <Button
        fill
        label={t("billing.unbilled.send", { count })}
        icon="paper-plane-outline"
        variant="primary"
        disabled={count === 0}
        needsConnection
        onPress={confirmSending}
      />
    </ActionBar>
  );

  return (
    <Screen title={t("billing.unbilled.title")} footer={plans.length > 0 && footer}>
      <QueryList
        query={{ ...plansQuery, data: plansQuery.data?.map(addListKey) }}
        header={plans.length > 0 && header}
        renderRow={(plan) => (
          <PlannedInvoiceRow
            plan={plan}
            isIncluded={!excludedCustomerIds.includes(plan.customer.id)}
            onToggle={() => setExcludedCustomerIds((ids) => toggleItem(ids, plan.customer.id))}
            onOpen={() => setOpenCustomerId(plan.customer.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title={t("billing.unbilled.emptyTitle")}
            message={t("billing.unbilled.emptyMessage")}
          />
        }
      />
      <CustomerJobsSheet
        plans={plans.filter(({ customer }) => customer.id === openCustomerId)}
        onClose={() => setOpenCustomerId(undefined)}
      />
    </Screen>
  );
}

export function UnbilledScreen() {
  const { batch, startBatch, resumeBatch } = useInvoiceBatch();
  return batch ? (
    <BatchScreen batch={batch} onResume={() => resumeBatch(batch)} />
  ) : (
    <ReviewScreen onSend={startBatch} />
  );
}

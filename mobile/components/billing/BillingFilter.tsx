import type { ReactNode } from "react";

import { ChoiceGroup } from "@/components/ui/Chip";
import { EmptyState } from "@/components/ui/EmptyState";
import { t } from "@/lib/i18n";
import type billingTexts from "@/lib/i18n/en/billing.json";

export interface BillingListProps {
  /** The switch between invoices and estimates. */
  header: ReactNode;
  selectedId: string | undefined;
  onSelect: (id: string) => void;
}

interface BillingFilterProps<Filter> {
  filters: readonly Filter[];
  value: Filter | undefined;
  onChange: (filter: Filter | undefined) => void;
}

export function BillingFilter<Filter extends keyof typeof billingTexts.filters>({
  filters,
  ...props
}: BillingFilterProps<Filter>) {
  const choices = filters.map((value) => ({
    value,
    label: t(`billing.filters.${value as keyof typeof billingTexts.filters}`),
  }));
  return (
    <ChoiceGroup<Filter | undefined>
      layout="scroll"
      choices={[{ value: undefined, label: t("common.all") }, ...choices]}
      {...props}
    />
  );
}

export function NoFilterMatches() {
  return (
    <EmptyState
      icon="checkmark-done-outline"
      tone="neutral"
      title={t("billing.noMatchesTitle")}
      message={t("billing.noMatchesMessage")}
    />
  );
}

import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ChoiceGroup } from "@/components/ui/ChoiceGroup";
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
}

/** The filter lives in the route, so that other screens can link to a filtered list. */
export function useRouteFilter<Filter>(filters: readonly Filter[]): Filter | undefined {
  const { filter } = useLocalSearchParams();
  return filters.find((knownFilter) => knownFilter === filter);
}

export function setRouteFilter(filter: string | undefined): void {
  router.setParams({ filter });
}

export function BillingFilter<Filter extends keyof typeof billingTexts.filters>({
  filters,
  value: selectedFilter,
}: BillingFilterProps<Filter>) {
  const choices = filters.map((value) => ({
    value,
    label: t(`billing.filters.${value as keyof typeof billingTexts.filters}`),
  }));
  return (
    <ChoiceGroup<Filter | undefined>
      layout="scroll"
      choices={[{ value: undefined, label: t("common.all") }, ...choices]}
      value={selectedFilter}
      onChange={setRouteFilter}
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

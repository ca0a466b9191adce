import { router } from "expo-router";

import {
  BillingFilter,
  type BillingListProps,
  NoFilterMatches,
  useRouteFilter,
} from "@/components/billing/BillingFilter";
import { EstimateRow } from "@/components/billing/BillingRows";
import { useCreationSection } from "@/components/billing/useCreationSection";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryList } from "@/components/ui/QueryList";
import type { EstimateFilter } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { useEstimatesQuery } from "@/lib/queries/estimates";

const FILTERS: EstimateFilter[] = ["waiting", "approved", "draft", "declined", "expired"];

function NoEstimates() {
  return (
    <EmptyState
      icon="document-text-outline"
      title={t("billing.noEstimatesTitle")}
      message={t("billing.noEstimatesMessage")}
    >
      <Button
        label={t("documents.estimates.new")}
        icon="add"
        variant="primary"
        onPress={() => router.push("/estimates/new")}
      />
    </EmptyState>
  );
}

export function EstimateList({ header, selectedId, onSelect }: BillingListProps) {
  const filter = useRouteFilter(FILTERS);
  const estimatesQuery = useEstimatesQuery(filter);
  const getCreationSection = useCreationSection();
  const hasNoEstimates = !filter && estimatesQuery.data?.length === 0;
  return (
    <QueryList
      query={estimatesQuery}
      header={
        <>
          {header}
          {!hasNoEstimates && <BillingFilter filters={FILTERS} value={filter} />}
        </>
      }
      emptyState={filter ? <NoFilterMatches /> : <NoEstimates />}
      getSectionTitle={getCreationSection}
      renderRow={(estimate) => (
        <EstimateRow
          estimate={estimate}
          isSelected={estimate.id === selectedId}
          onPress={() => onSelect(estimate.id)}
        />
      )}
    />
  );
}

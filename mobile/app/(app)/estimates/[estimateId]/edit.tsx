import { useLocalSearchParams } from "expo-router";

import { EstimateEditor } from "@/components/estimates/EstimateEditor";
import { QueryScreen } from "@/components/ui/QueryBoundary";
import { t } from "@/lib/i18n";
import { useEstimateQuery } from "@/lib/queries/estimates";

export default function EditEstimateRoute() {
  const { estimateId } = useLocalSearchParams<{ estimateId: string }>();
  return (
    <QueryScreen title={t("documents.estimates.name")} query={useEstimateQuery(estimateId)}>
      {(estimate) => (
        <EstimateEditor estimate={estimate} selection={{ customer: estimate.customer, address: estimate.address }} />
      )}
    </QueryScreen>
  );
}

import { router } from "expo-router";

import { QuotePanel } from "@/components/estimates/QuotePanel";
import { type Signature, SignatureScreen } from "@/components/signatures/SignatureScreen";
import { QueryScreen } from "@/components/ui/QueryBoundary";
import type { EstimateDetail, SelectionInput } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { useApproveEstimate, useEstimateQuery, useEstimateQuoteQuery } from "@/lib/queries/estimates";
import { showToast } from "@/lib/store/toast";

/** The route carries `version`, so that the signature covers what the customer has just seen. */
export function openApproval({ id, version }: EstimateDetail, selectedLineIndexes: number[] = []): void {
  router.push(`/estimates/${id}/approve?version=${version}&lines=${selectedLineIndexes.join()}`);
}

export function ApprovalScreen({ estimateId, selection }: { estimateId: string; selection: SelectionInput }) {
  const estimateQuery = useEstimateQuery(estimateId);
  const quoteQuery = useEstimateQuoteQuery(estimateId, selection);
  const approveEstimate = useApproveEstimate(estimateId);
  const title = t("billing.approval.title");

  async function saveApproval(signature: Signature) {
    await approveEstimate({ ...selection, ...signature });
    showToast(t("billing.approval.done"));
  }

  return (
    <QueryScreen title={title} query={estimateQuery}>
      {({ customer }) => (
        <QueryScreen title={title} query={quoteQuery}>
          {(quote) => (
            <SignatureScreen
              title={title}
              initialSignerName={customer.name}
              summary={<QuotePanel quote={quote} />}
              needsConnection
              onSave={saveApproval}
            />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

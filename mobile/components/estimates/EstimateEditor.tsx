import type { CustomerSelection } from "@/components/customers/CustomerPicker";
import { DocumentEditor } from "@/components/documents/DocumentEditor";
import { NO_DEPOSIT, toDocumentInput, type ValidDocumentValues } from "@/components/documents/documentForm";
import { getDefaultValidUntil } from "@/components/estimates/estimateInput";
import { toPricing } from "@/components/lineItems/pricing";
import type { EstimateDetail, EstimateInput } from "@/lib/api/schema.generated";
import { useAccount } from "@/lib/queries/account";
import { useSaveEstimate, useSendEstimate } from "@/lib/queries/estimates";

function toEstimateInput(values: ValidDocumentValues): EstimateInput {
  return { ...toDocumentInput(values), ...values.deposit, title: values.title, validUntil: values.date };
}

/** Edits `estimate`, or starts a new one for `selection`. */
export function EstimateEditor({
  estimate,
  selection,
}: {
  estimate?: EstimateDetail;
  selection: CustomerSelection | null;
}) {
  const { business } = useAccount();
  const saveEstimate = useSaveEstimate();
  const sendEstimate = useSendEstimate();
  const { depositMinor, depositPct } = estimate ?? NO_DEPOSIT;
  return (
    <DocumentEditor
      kind="estimates"
      document={estimate}
      initialValues={{
        selection,
        title: estimate?.title ?? "",
        pricing: toPricing(estimate ?? business),
        deposit: { depositMinor, depositPct },
        // A revision is a new offer, so it does not inherit the signed estimate's date.
        date: estimate && estimate.status !== "approved" ? estimate.validUntil : getDefaultValidUntil(business),
        notes: estimate?.notes ?? "",
      }}
      onSave={({ saved, input }) => saveEstimate({ saved, input: toEstimateInput(input) })}
      onSend={sendEstimate}
    />
  );
}

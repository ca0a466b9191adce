import type { CustomerSelection } from "@/components/customers/CustomerPicker";
import { DocumentEditor } from "@/components/documents/DocumentEditor";
import { NO_DEPOSIT, toDocumentInput, type ValidDocumentValues } from "@/components/documents/documentForm";
import { getDefaultValidUntil } from "@/components/estimates/estimateInput";
import { toPricing } from "@/components/lineItems/pricing";
import type { BusinessDetail, EstimateDetail, EstimateInput } from "@/lib/api/schema.generated";
import { type CalendarDate, getToday } from "@/lib/domain/dates";
import { useAccount } from "@/lib/queries/account";
import { useSaveEstimate, useSendEstimate } from "@/lib/queries/estimates";

function toEstimateInput(values: ValidDocumentValues): EstimateInput {
  return { ...toDocumentInput(values), ...values.deposit, title: values.title, validUntil: values.date };
}

/** A revision is a new offer, and an estimate whose date has passed cannot be sent, so both get a new date. */
function getInitialValidUntil(estimate: EstimateDetail | undefined, business: BusinessDetail): CalendarDate {
  const keepsDate = estimate && estimate.status !== "approved" && estimate.validUntil >= getToday(business.timeZone);
  return keepsDate ? estimate.validUntil : getDefaultValidUntil(business);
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
        date: getInitialValidUntil(estimate, business),
        notes: estimate?.notes ?? "",
      }}
      onSave={({ saved, input }) => saveEstimate({ saved, input: toEstimateInput(input) })}
      onSend={sendEstimate}
    />
  );
}

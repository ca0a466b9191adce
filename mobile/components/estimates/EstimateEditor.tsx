import type { CustomerSelection } from "@/components/customers/CustomerPicker";
import { DocumentEditor } from "@/components/documents/DocumentEditor";
import { toDocumentInput } from "@/components/documents/documentForm";
import { toPricing } from "@/components/lineItems/pricing";
import type { EstimateDetail } from "@/lib/api/schema.generated";
import { addCalendarDays, getToday } from "@/lib/domain/dates";
import { useAccount } from "@/lib/queries/account";
import { useSaveEstimate, useSendEstimate } from "@/lib/queries/estimates";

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
  return (
    <DocumentEditor
      kind="estimates"
      document={estimate}
      initialValues={{
        selection,
        title: estimate?.title ?? "",
        pricing: toPricing(estimate ?? business),
        date: estimate?.validUntil ?? addCalendarDays(getToday(business.timeZone), business.estimateValidDays),
        notes: estimate?.notes ?? "",
      }}
      onSave={({ saved, input }) =>
        saveEstimate({ saved, input: { ...toDocumentInput(input), title: input.title, validUntil: input.date } })
      }
      onSend={sendEstimate}
    />
  );
}

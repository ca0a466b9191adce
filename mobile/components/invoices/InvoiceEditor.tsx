import type { CustomerSelection } from "@/components/customers/CustomerPicker";
import { DocumentEditor } from "@/components/documents/DocumentEditor";
import { NO_DEPOSIT, toDocumentInput } from "@/components/documents/documentForm";
import { toPricing } from "@/components/lineItems/pricing";
import type { InvoiceDetail } from "@/lib/api/schema.generated";
import { addCalendarDays, getToday } from "@/lib/domain/dates";
import { useAccount } from "@/lib/queries/account";
import { useSaveInvoice, useSendInvoice } from "@/lib/queries/invoices";

/** Edits `invoice`, or starts a new one for `selection`. */
export function InvoiceEditor({
  invoice,
  selection,
}: {
  invoice?: InvoiceDetail;
  selection: CustomerSelection | null;
}) {
  const { business } = useAccount();
  const saveInvoice = useSaveInvoice();
  const sendInvoice = useSendInvoice();
  return (
    <DocumentEditor
      kind="invoices"
      document={invoice}
      initialValues={{
        selection,
        title: "",
        pricing: toPricing(invoice ?? business),
        deposit: NO_DEPOSIT,
        date: invoice?.dueDate ?? addCalendarDays(getToday(business.timeZone), business.invoiceDueDays),
        notes: invoice?.notes ?? "",
      }}
      onSave={({ saved, input }) => saveInvoice({ saved, input: { ...toDocumentInput(input), dueDate: input.date } })}
      onSend={sendInvoice}
    />
  );
}

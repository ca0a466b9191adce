import { SendSheet } from "@/components/documents/SendSheet";
import { CardPaymentSheet } from "@/components/payments/CardPaymentSheet";
import { QrCodeSheet } from "@/components/payments/QrCodeSheet";
import { findSentReceipt } from "@/components/payments/receipts";
import { RecordPaymentSheet } from "@/components/payments/RecordPaymentSheet";
import { submitPayment } from "@/components/payments/submitPayment";
import type { InvoiceDetail, PaymentInput } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { useSendInvoice } from "@/lib/queries/invoices";
import { useRecordPayment } from "@/lib/queries/payments";
import { showToast } from "@/lib/store/toast";

export type InvoiceSheetName = "send" | "record" | "card" | "qrCode";

export interface InvoiceControlsProps {
  invoice: InvoiceDetail;
  onOpenSheet: (name: InvoiceSheetName) => void;
}

interface InvoiceSheetProps {
  name: InvoiceSheetName;
  invoice: InvoiceDetail;
  onClose: () => void;
}

export function InvoiceSheet({ name, invoice, onClose }: InvoiceSheetProps) {
  const { id, customer, balanceMinor } = invoice;
  const sendInvoice = useSendInvoice();
  const recordPayment = useRecordPayment(id);

  async function recordAndReport(payment: PaymentInput) {
    const updatedInvoice = await submitPayment(payment, recordPayment);
    if (!updatedInvoice) return;
    const receipt = findSentReceipt(updatedInvoice, updatedInvoice.payments.at(-1)?.id);
    showToast(t(receipt ? "payments.recordedWithReceipt" : "payments.recorded"));
  }

  switch (name) {
    case "send":
      return (
        <SendSheet
          kind="invoices"
          customer={customer}
          onSend={(send) => sendInvoice({ id, ...send })}
          onClose={onClose}
        />
      );
    case "record":
      return <RecordPaymentSheet dueMinor={balanceMinor} onSubmit={recordAndReport} onClose={onClose} />;
    case "card":
      return <CardPaymentSheet kind="invoices" id={id} onClose={onClose} />;
    case "qrCode":
      return <QrCodeSheet invoice={invoice} onClose={onClose} />;
  }
}

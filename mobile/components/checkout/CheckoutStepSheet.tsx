import type { Checkout } from "@/components/checkout/useCheckout";
import { CardPaymentSheet } from "@/components/payments/CardPaymentSheet";
import { PaidSheet } from "@/components/payments/PaidSheet";
import { QrCodeSheet } from "@/components/payments/QrCodeSheet";
import { RecordPaymentSheet } from "@/components/payments/RecordPaymentSheet";

export function CheckoutStepSheet({ checkout, dueMinor }: { checkout: Checkout; dueMinor: number }) {
  const { step, recordPayment, closePaymentForm, finishCheckout } = checkout;
  if (!step) return null;
  if (step.name === "other") {
    return (
      <RecordPaymentSheet
        dueMinor={dueMinor}
        initialMethod="cheque"
        onSubmit={recordPayment}
        onClose={closePaymentForm}
      />
    );
  }

  const { name, invoice } = step;
  const closeSheet = () => finishCheckout(invoice);
  if (name === "card") return <CardPaymentSheet kind="invoices" id={invoice.id} onClose={closeSheet} />;
  if (name === "qrCode") return <QrCodeSheet invoice={invoice} onClose={closeSheet} />;
  const payment = invoice.payments.at(-1);
  return payment && <PaidSheet invoiceId={invoice.id} payment={payment} onClose={closeSheet} />;
}

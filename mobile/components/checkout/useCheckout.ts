import { useState } from "react";

import type { CheckoutMethod } from "@/components/checkout/methods";
import { openComposerIfNeeded } from "@/components/messages/composer";
import { submitPayment } from "@/components/payments/submitPayment";
import type { CheckoutInput, InvoiceDetail, PaymentInput } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { sharePdf } from "@/lib/queries/documents";
import { showToast } from "@/lib/store/toast";

/** The sheet that follows the choice of a method. */
type CheckoutStep = { name: "other" } | { name: "card" | "qrCode" | "paid"; invoice: InvoiceDetail };

export type Checkout = ReturnType<typeof useCheckout>;

interface CheckoutOptions {
  onCheckOut: (input: CheckoutInput) => Promise<InvoiceDetail>;
  onFinish: (invoice: InvoiceDetail) => void;
}

/** Takes finished work to an issued invoice that is paid or delivered. `CheckoutStepSheet` renders its `step`. */
export function useCheckout({ onCheckOut, onFinish }: CheckoutOptions) {
  const [step, setStep] = useState<CheckoutStep>();

  function finishCheckout(invoice: InvoiceDetail) {
    setStep(undefined);
    onFinish(invoice);
  }

  async function recordPayment(input: PaymentInput) {
    const invoice = await submitPayment(input, (payment) => onCheckOut({ payment }));
    if (invoice) setStep({ name: "paid", invoice });
  }

  async function sendInvoice(channel: "sms" | "email") {
    const invoice = await onCheckOut({ channel });
    finishCheckout(invoice);
    if (!(await openComposerIfNeeded(invoice))) showToast(t("documents.invoices.sent"));
  }

  async function shareInvoice() {
    const invoice = await onCheckOut({});
    finishCheckout(invoice);
    await sharePdf("invoices", invoice.id);
  }

  async function startCheckout(method: CheckoutMethod, dueMinor: number): Promise<void> {
    switch (method) {
      case "cash":
        return recordPayment({ method, amountMinor: dueMinor });
      case "other":
        return setStep({ name: method });
      case "card":
      case "qrCode":
        return setStep({ name: method, invoice: await onCheckOut({}) });
      case "sms":
      case "email":
        return sendInvoice(method);
      case "pdf":
        return shareInvoice();
    }
  }

  /** The form also closes after a success, by which time the step is `paid`. */
  function closePaymentForm() {
    setStep((current) => (current?.name === "other" ? undefined : current));
  }

  return { step, startCheckout, recordPayment, closePaymentForm, finishCheckout };
}

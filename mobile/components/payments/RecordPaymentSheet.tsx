import { zodResolver } from "@hookform/resolvers/zod";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useForm, useWatch } from "react-hook-form";
import * as z from "zod/mini";

import { ChoiceField } from "@/components/forms/ChoiceField";
import { FormSheet } from "@/components/forms/FormSheet";
import { createAmountSchema, toAmountText } from "@/components/forms/schemas";
import { TextField } from "@/components/forms/TextField";
import type { InvoiceDetail, PaymentInput } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { useRecordPayment } from "@/lib/queries/payments";
import { showToast } from "@/lib/store/toast";

const RECORDED_METHODS = ["cash", "cheque", "bank_transfer", "card_external"] as const;

export function RecordPaymentSheet({ invoice, onClose }: { invoice: InvoiceDetail; onClose: () => void }) {
  const { formatMoney } = useFormatters();
  const recordPayment = useRecordPayment(invoice.id);
  const amountSchema = createAmountSchema(invoice.currencyExponent).check(
    z.positive(t("common.validation.positiveAmount")),
  );
  const form = useForm({
    resolver: zodResolver(
      z.object({ method: z.enum(RECORDED_METHODS), amountMinor: amountSchema, reference: z.string() }),
    ),
    defaultValues: {
      method: "cash" as const,
      amountMinor: toAmountText(invoice.balanceMinor, invoice.currencyExponent),
      reference: "",
    },
  });
  const [method, amountText] = useWatch({ control: form.control, name: ["method", "amountMinor"] });
  const amountMinor = amountSchema.safeParse(amountText).data;

  async function submitPayment(payment: PaymentInput) {
    const { payments, messages } = await recordPayment(payment);
    const hasReceipt = messages[0]?.paymentId === payments.at(-1)?.id;
    void notificationAsync(NotificationFeedbackType.Success);
    showToast(t(hasReceipt ? "payments.recordedWithReceipt" : "payments.recorded"));
  }

  return (
    <FormSheet
      title={t("payments.record")}
      form={form}
      submitLabel={
        amountMinor ? t("payments.recordAmount", { amount: formatMoney(amountMinor) }) : t("payments.record")
      }
      needsConnection
      onSubmit={submitPayment}
      onClose={onClose}
    >
      <ChoiceField
        control={form.control}
        name="method"
        label={t("payments.method")}
        choices={RECORDED_METHODS.map((value) => ({ value, label: t(`statuses.paymentMethod.${value}`) }))}
      />
      <TextField
        control={form.control}
        name="amountMinor"
        kind="decimal"
        label={t("payments.amount")}
        hint={t("payments.balanceHint", { balance: formatMoney(invoice.balanceMinor) })}
      />
      {method !== "cash" && (
        <TextField
          control={form.control}
          name="reference"
          label={t("payments.reference")}
          hint={t("payments.referenceHint")}
          isOptional
        />
      )}
    </FormSheet>
  );
}

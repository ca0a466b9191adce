import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import * as z from "zod/mini";

import { ChoiceField } from "@/components/forms/ChoiceField";
import { FormSheet } from "@/components/forms/FormSheet";
import { toAmountText } from "@/components/forms/schemas";
import { TextField } from "@/components/forms/TextField";
import { AmountField, createPaymentAmountSchema } from "@/components/payments/AmountField";
import type { PaymentInput } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/queries/account";

const RECORDED_METHODS = ["cash", "cheque", "bank_transfer", "card_external"] as const;

interface RecordPaymentSheetProps {
  title?: string;
  dueMinor: number;
  initialMethod?: PaymentInput["method"];
  onSubmit: (payment: PaymentInput) => Promise<unknown>;
  onClose: () => void;
}

/** For money that changed hands outside the app. */
export function RecordPaymentSheet({
  title = t("payments.record"),
  dueMinor,
  initialMethod = "cash",
  ...sheetProps
}: RecordPaymentSheetProps) {
  const { currencyExponent } = useAccount().business;
  const { formatMoney } = useFormatters();
  // Only the server checks the balance: after a lost response, `dueMinor` already excludes the payment being retried.
  const amountSchema = createPaymentAmountSchema(currencyExponent);
  const form = useForm({
    resolver: zodResolver(
      z.object({ method: z.enum(RECORDED_METHODS), amountMinor: amountSchema, reference: z.string() }),
    ),
    defaultValues: { method: initialMethod, amountMinor: toAmountText(dueMinor, currencyExponent), reference: "" },
  });
  const [method, amountText] = useWatch({ control: form.control, name: ["method", "amountMinor"] });
  const amountMinor = amountSchema.safeParse(amountText).data;

  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel={amountMinor ? t("payments.recordAmount", { amount: formatMoney(amountMinor) }) : title}
      needsConnection
      {...sheetProps}
    >
      <ChoiceField
        control={form.control}
        name="method"
        label={t("payments.method")}
        layout="grid"
        choices={RECORDED_METHODS.map((value) => ({ value, label: t(`statuses.paymentMethod.${value}`) }))}
      />
      <AmountField control={form.control} name="amountMinor" dueMinor={dueMinor} />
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

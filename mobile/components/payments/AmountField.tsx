import type { FieldValues } from "react-hook-form";
import * as z from "zod/mini";

import type { FieldProps } from "@/components/forms/FieldFrame";
import { createAmountSchema } from "@/components/forms/schemas";
import { TextField } from "@/components/forms/TextField";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";

export function createPaymentAmountSchema(currencyExponent: number) {
  return createAmountSchema(currencyExponent).check(z.positive(t("common.validation.positiveAmount")));
}

export function AmountField<Values extends FieldValues, Output>({
  dueMinor,
  ...fieldProps
}: Pick<FieldProps<Values, Output>, "control" | "name"> & { dueMinor: number }) {
  const hint = t("payments.balanceHint", { balance: useFormatters().formatMoney(dueMinor) });
  return <TextField kind="decimal" label={t("payments.amount")} hint={hint} {...fieldProps} />;
}

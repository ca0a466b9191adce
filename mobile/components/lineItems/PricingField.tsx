import type { ReactNode } from "react";
import { type FieldValues, useController, useWatch } from "react-hook-form";
import * as z from "zod/mini";

import { EditableValueRow } from "@/components/forms/EditableValueRow";
import type { FieldProps } from "@/components/forms/FieldFrame";
import { createAmountSchema, percentage, toAmountText } from "@/components/forms/schemas";
import { LineListEditor } from "@/components/lineItems/LineListEditor";
import {
  calculateLiveTotals,
  hasExcessDiscount,
  listRequiredLines,
  type Pricing,
} from "@/components/lineItems/pricing";
import { TotalBar, TotalsBreakdown } from "@/components/lineItems/Totals";
import { RowGroup } from "@/components/ui/Card";
import { sumLineTotals } from "@/lib/domain/totals";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { formatDecimal } from "@/lib/i18n/locale";
import { useAccount } from "@/lib/queries/account";

type PricingFieldProps<Values extends FieldValues, Output> = Pick<FieldProps<Values, Output>, "control" | "name">;

/** The one line-item editor, for estimates, jobs and invoices. The field's value is a `Pricing`. */
export function PricingField<Values extends FieldValues, Output>({
  control,
  name,
  allowsOptionalLines,
  children,
}: PricingFieldProps<Values, Output> & { allowsOptionalLines?: boolean; children?: ReactNode }) {
  const { currencyExponent } = useAccount().business;
  const { formatMoney } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const pricing: Pricing = field.value;
  const { lineItems, discountMinor, taxRatePct } = pricing;
  const totals = calculateLiveTotals(pricing);
  const hasBreakdown = (discountMinor > 0 || totals.taxMinor > 0) && !hasExcessDiscount(pricing);
  const updatePricing = (change: Partial<Pricing>) => void field.onChange({ ...pricing, ...change });
  const discountSchema = createAmountSchema(currencyExponent, "0").check(
    z.refine(
      (amountMinor) => amountMinor <= sumLineTotals(listRequiredLines(lineItems)),
      t("errors.discount_too_large"),
    ),
  );

  return (
    <>
      <LineListEditor
        lines={lineItems}
        allowsOptionalLines={allowsOptionalLines}
        error={hasExcessDiscount(pricing) ? t("errors.discount_too_large") : fieldState.error?.message}
        onChange={(lines) => updatePricing({ lineItems: lines })}
      />
      <RowGroup>
        <EditableValueRow
          title={t("lineItems.discount")}
          label={t("payments.amount")}
          kind="decimal"
          valueText={discountMinor > 0 ? formatMoney(discountMinor) : ""}
          initialText={discountMinor > 0 ? toAmountText(discountMinor, currencyExponent) : ""}
          schema={discountSchema}
          onSubmit={(amountMinor) => updatePricing({ discountMinor: amountMinor })}
        />
        <EditableValueRow
          title={t("lineItems.taxRate")}
          label={t("lineItems.taxRateField")}
          kind="decimal"
          valueText={`${formatDecimal(taxRatePct)}%`}
          initialText={formatDecimal(taxRatePct)}
          schema={percentage}
          onSubmit={(rate) => updatePricing({ taxRatePct: rate })}
        />
        {children}
      </RowGroup>
      {hasBreakdown && <TotalsBreakdown totals={{ ...pricing, ...totals }} />}
    </>
  );
}

export function LiveTotalBar<Values extends FieldValues, Output>({ control, name }: PricingFieldProps<Values, Output>) {
  return <TotalBar totalMinor={calculateLiveTotals(useWatch({ control, name })).totalMinor} />;
}

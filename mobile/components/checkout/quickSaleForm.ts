import type { Control } from "react-hook-form";
import * as z from "zod/mini";

import { optionalEmail, requiredText } from "@/components/forms/schemas";
import { calculateLiveTotals, pricingSchema, toPricingInput } from "@/components/lineItems/pricing";
import type { QuickSaleInput } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";

/** The contact fields describe the chosen customer, or a new one if `customerId` is null. */
export const quickSaleSchema = z.object({
  customerId: z.nullable(z.string()),
  name: requiredText,
  phone: z.string().check(z.trim()),
  email: optionalEmail,
  pricing: pricingSchema.check(
    z.refine((pricing) => calculateLiveTotals(pricing).totalMinor > 0, t("payments.quickSale.itemsRequired")),
  ),
});

export type QuickSaleValues = z.infer<typeof quickSaleSchema>;
export type QuickSaleControl = Control<QuickSaleValues>;

export function toQuickSaleInput({ customerId, pricing, ...newCustomer }: QuickSaleValues): QuickSaleInput {
  return { ...(customerId ? { customerId } : { newCustomer }), ...toPricingInput(pricing) };
}

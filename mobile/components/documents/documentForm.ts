import type { Control } from "react-hook-form";
import * as z from "zod/mini";

import type { CustomerSelection } from "@/components/customers/CustomerPicker";
import { pricingSchema, toPricingInput } from "@/components/lineItems/pricing";
import type { EstimateDetail, InvoiceDetail } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";

export type DocumentKind = "estimates" | "invoices";
export type SavedDocument = EstimateDetail | InvoiceDetail;
export type Deposit = Pick<EstimateDetail, "depositMinor" | "depositPct">;

export const NO_DEPOSIT: Deposit = { depositMinor: null, depositPct: null };

export const customerSelectionSchema = z.pipe(
  z.custom<CustomerSelection | null>(),
  z.custom<CustomerSelection>((selection) => selection !== null, t("customers.choose")),
);

export const documentSchema = z.object({
  selection: customerSelectionSchema,
  title: z.string(),
  pricing: pricingSchema,
  deposit: z.custom<Deposit>(),
  /** `validUntil` on an estimate, and `dueDate` on an invoice. */
  date: z.string(),
  notes: z.string(),
});

export type DocumentValues = z.input<typeof documentSchema>;
export type ValidDocumentValues = z.output<typeof documentSchema>;
export type DocumentControl = Control<DocumentValues, unknown, ValidDocumentValues>;

/** The request fields that estimates and invoices share. */
export function toDocumentInput({ selection, pricing, notes }: ValidDocumentValues) {
  return { customerId: selection.customer.id, addressId: selection.address?.id, notes, ...toPricingInput(pricing) };
}

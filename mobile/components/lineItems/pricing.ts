import { randomUUID } from "expo-crypto";
import * as z from "zod/mini";

import type { CatalogItemDetail, LineItemDetail, PricingInput } from "@/lib/api/schema.generated";
import { MAX_AMOUNT_MINOR } from "@/lib/domain/money";
import { calculateTotals, type PricedLine, sumLineTotals, type Totals } from "@/lib/domain/totals";
import { t } from "@/lib/i18n";

export interface LineValues extends PricedLine {
  description: string;
  /** Estimates only. The line is outside the total until the customer chooses it. */
  optional?: boolean;
  /** Invoices only. */
  serviceDate?: string | null;
}

export interface EditableLine extends LineValues {
  /** Identifies the row while it is edited. The server never sees it. */
  key: string;
}

export interface Pricing {
  lineItems: EditableLine[];
  discountMinor: number;
  taxRatePct: string;
}

export const pricingSchema = z.custom<Pricing>().check(
  z.refine((pricing) => !hasExcessDiscount(pricing), t("errors.discount_too_large")),
  z.refine(({ lineItems }) => sumLineTotals(lineItems) <= MAX_AMOUNT_MINOR, t("errors.total_too_large")),
);

export function toLineValues({ name, unitPriceMinor, taxable }: CatalogItemDetail): LineValues {
  return { description: name, qty: "1", unitPriceMinor, taxable };
}

export function createLine(values: LineValues): EditableLine {
  return { ...values, key: randomUUID() };
}

/** An optional line that the customer chose is agreed work, so a revision treats it as required. */
function toEditableLine({ id, totalMinor, optional, selected, ...values }: LineItemDetail): EditableLine {
  return { ...values, optional: optional && !selected, key: id };
}

/** Omits unset fields, because each kind of record refuses the fields of the others. */
function toLineInput({ key, optional, serviceDate, ...line }: EditableLine) {
  return { ...line, ...(optional && { optional }), ...(serviceDate && { serviceDate }) };
}

/** Starts from a saved record, or from the business for a new one. */
export function toPricing(source: {
  taxRatePct: string;
  lineItems?: LineItemDetail[];
  discountMinor?: number;
}): Pricing {
  const { taxRatePct, lineItems = [], discountMinor = 0 } = source;
  return { lineItems: lineItems.map(toEditableLine), discountMinor, taxRatePct };
}

export function toPricingInput({ lineItems, ...pricing }: Pricing): PricingInput {
  return { ...pricing, lineItems: lineItems.map(toLineInput) };
}

export function listRequiredLines(lines: LineValues[]): LineValues[] {
  return lines.filter((line) => !line.optional);
}

export function hasExcessDiscount({ lineItems, discountMinor }: Pricing): boolean {
  return discountMinor > sumLineTotals(listRequiredLines(lineItems));
}

/** Removing an item can leave too large a discount. The editor flags it, and shows a total of zero meanwhile. */
export function calculateLiveTotals({ lineItems, discountMinor, taxRatePct }: Pricing): Totals {
  const lines = listRequiredLines(lineItems);
  return calculateTotals(lines, Math.min(discountMinor, sumLineTotals(lines)), taxRatePct);
}

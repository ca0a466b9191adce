import { toPricing, toPricingInput } from "@/components/lineItems/pricing";
import type { BusinessDetail, EstimateDetail, EstimateInput } from "@/lib/api/schema.generated";
import { addCalendarDays, type CalendarDate, getToday } from "@/lib/domain/dates";

export function getDefaultValidUntil({ timeZone, estimateValidDays }: BusinessDetail): CalendarDate {
  return addCalendarDays(getToday(timeZone), estimateValidDays);
}

/** The request that offers the same work again, valid for the business's usual period from today. */
export function toRenewalInput(estimate: EstimateDetail, business: BusinessDetail): EstimateInput {
  const { customerId, addressId, title, notes, depositMinor, depositPct } = estimate;
  return {
    ...toPricingInput(toPricing(estimate)),
    customerId,
    addressId,
    title,
    notes,
    depositMinor,
    depositPct,
    validUntil: getDefaultValidUntil(business),
  };
}

import { useFormatters } from "@/lib/hooks/useFormatters";
import type { DateRange } from "@/lib/queries/reports";

/** Returns a function that gives "Dec 14 – Jan 17", or one date for a single day. */
export function useDateRangeFormatter(): (range: DateRange) => string {
  const { formatDate } = useFormatters();
  return ({ fromDate, toDate }) =>
    fromDate === toDate ? formatDate(fromDate) : `${formatDate(fromDate)} – ${formatDate(toDate)}`;
}

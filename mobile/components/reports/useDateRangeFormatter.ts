import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";

import type { CalendarDate, DateRange } from "@/lib/domain/dates";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { getPhoneLocale } from "@/lib/i18n/locale";

export function formatMonthAndDay(date: CalendarDate): string {
  return format(parseISO(date), getPhoneLocale().country === "US" ? "MMM d" : "d MMM");
}

function formatDateWithYear(date: CalendarDate): string {
  return format(parseISO(date), getPhoneLocale().country === "US" ? "MMM d, yyyy" : "d MMM yyyy");
}

/** Returns a function that gives "Nov 3 – Dec 6, 2026", "Dec 7, 2026 – Jan 9, 2027", or one date for a single day. */
export function useDateRangeFormatter(): (range: DateRange) => string {
  const { formatDate } = useFormatters();
  return ({ fromDate, toDate }) => {
    if (fromDate === toDate) return formatDate(fromDate);
    return isSameYear(parseISO(fromDate), parseISO(toDate))
      ? `${formatMonthAndDay(fromDate)} – ${formatDate(toDate)}`
      : `${formatDateWithYear(fromDate)} – ${formatDateWithYear(toDate)}`;
  };
}

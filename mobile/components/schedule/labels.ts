import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import type { Workday } from "@/components/schedule/useScheduleQuery";
import { type CalendarDate, getClockTimeAt } from "@/lib/domain/dates";
import { getEndMs, type Segment, sumElapsedMinutes } from "@/lib/domain/schedule";
import { t } from "@/lib/i18n";
import type { Formatters } from "@/lib/i18n/formatters";
import { formatDecimal } from "@/lib/i18n/locale";
import type { ScheduledJob } from "@/lib/queries/schedule";

/** "4.5 h". */
export function formatBookedHours(workdays: Workday[]): string {
  const minutes = sumElapsedMinutes(workdays.flatMap(({ segments }) => segments));
  return t("common.hours", { hours: formatDecimal(String(Math.round(minutes / 6) / 10)) });
}

/** "Tue" and "12". */
export function formatDateParts(date: CalendarDate): { weekday: string; dayOfMonth: string } {
  return { weekday: format(parseISO(date), "EEE"), dayOfMonth: format(parseISO(date), "d") };
}

/** The start and end of the segment's whole job. Only a job that crosses midnight needs a time zone lookup. */
export function formatJobTimes(segment: Segment<ScheduledJob>, { formatTime, formatClockTime }: Formatters) {
  const { job, elapsedMinutes, startMinute, endMinute } = segment;
  if (elapsedMinutes < job.durationMin) return { start: formatTime(job.start), end: formatTime(getEndMs(job)) };
  return { start: formatClockTime(getClockTimeAt(startMinute)), end: formatClockTime(getClockTimeAt(endMinute)) };
}

/** The first word of `name`, unless another of `allNames` starts with it too. */
export function shortenName(name: string, allNames: string[]): string {
  const getFirstName = (fullName: string) => fullName.split(" ")[0] ?? fullName;
  const matchCount = allNames.filter((otherName) => getFirstName(otherName) === getFirstName(name)).length;
  return matchCount > 1 ? name : getFirstName(name);
}

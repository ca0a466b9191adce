import type { JobDetail, JobSummary } from "@/lib/api/schema.generated";
import { addCalendarDays, type DateRange, getToday, toTimestamp } from "@/lib/domain/dates";
import { getEndMs } from "@/lib/domain/schedule";

const PAST_DAY_COUNT = 1;
export const FUTURE_DAY_COUNT = 7;

/** The member's own jobs around the day of the last sync, with their details. */
export interface JobWindow extends DateRange {
  jobs: JobDetail[];
}

export function getJobWindowRange(timeZone: string): DateRange {
  const today = getToday(timeZone);
  return { fromDate: addCalendarDays(today, -PAST_DAY_COUNT), toDate: addCalendarDays(today, FUTURE_DAY_COUNT) };
}

export function containsRange(outer: DateRange, inner: DateRange): boolean {
  return outer.fromDate <= inner.fromDate && inner.toDate <= outer.toDate;
}

/** Keeps the jobs that touch the range's days, as the API does with `includeOvernight`. */
export function filterJobsByRange(jobs: JobSummary[], { fromDate, toDate }: DateRange, timeZone: string): JobSummary[] {
  const rangeStart = Date.parse(toTimestamp(fromDate, "00:00", timeZone));
  const rangeEnd = Date.parse(toTimestamp(addCalendarDays(toDate, 1), "00:00", timeZone));
  return jobs.filter(
    ({ start, durationMin }) =>
      start !== null && Date.parse(start) < rangeEnd && getEndMs({ start, durationMin }) > rangeStart,
  );
}

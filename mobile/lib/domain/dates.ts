import { TZDate } from "@date-fns/tz";
import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/** A day with no time zone, as `YYYY-MM-DD`. */
export type CalendarDate = string;
/** A wall-clock time, as `HH:mm`. */
export type ClockTime = string;
/** An ISO 8601 timestamp, milliseconds since the epoch, or a Date. */
export type Instant = string | number | Date;

/** Returns a Date whose fields read as the wall clock of `timeZone`, whatever the phone's zone is. */
export function toZonedDate(instant: Instant, timeZone: string): Date {
  return new TZDate(new Date(instant).getTime(), timeZone);
}

export function toCalendarDate(date: Date): CalendarDate {
  return format(date, "yyyy-MM-dd");
}

export function toClockTime(date: Date): ClockTime {
  return format(date, "HH:mm");
}

export function getToday(timeZone: string): CalendarDate {
  return toCalendarDate(toZonedDate(Date.now(), timeZone));
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

export function countDaysBetween(fromDate: CalendarDate, toDate: CalendarDate): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}

/** Returns the UTC timestamp at which the clocks of `timeZone` show `date` and `time`. */
export function toTimestamp(date: CalendarDate, time: ClockTime, timeZone: string): string {
  const fields = new Date(`${date}T${time}Z`);
  const zonedDate = new TZDate(
    fields.getUTCFullYear(),
    fields.getUTCMonth(),
    fields.getUTCDate(),
    fields.getUTCHours(),
    fields.getUTCMinutes(),
    timeZone,
  );
  return new Date(zonedDate.getTime()).toISOString();
}

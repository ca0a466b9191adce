import { TZDate, tzOffset } from "@date-fns/tz";
import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

export const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_DAY = 24 * 60;

/** A day with no time zone, as `YYYY-MM-DD`. */
export type CalendarDate = string;
/** A wall-clock time, as `HH:mm`. */
export type ClockTime = string;
/** An ISO 8601 timestamp, milliseconds since the epoch, or a Date. */
export type Instant = string | number | Date;

/** Both dates are inclusive. */
export interface DateRange {
  fromDate: CalendarDate;
  toDate: CalendarDate;
}

/** What the clocks of `timeZone` show at `instant`, whatever the phone's zone is. */
export function toWallClock(instant: Instant, timeZone: string): { date: CalendarDate; time: ClockTime } {
  // Offset lookups are slow in the Intl polyfill. This takes one, where formatting a TZDate takes several.
  const utcDate = new Date(instant);
  const isoText = new Date(utcDate.getTime() + tzOffset(timeZone, utcDate) * MS_PER_MINUTE).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

export function toMinuteOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function toCalendarDate(date: Date): CalendarDate {
  return format(date, "yyyy-MM-dd");
}

export function isCalendarDate(text: string | undefined): text is CalendarDate {
  return text !== undefined && /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

export function toClockTime(date: Date): ClockTime {
  return format(date, "HH:mm");
}

export function getToday(timeZone: string): CalendarDate {
  return toWallClock(Date.now(), timeZone).date;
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

/** The seven dates of the week that holds `date`, from Monday. */
export function listWeekDates(date: CalendarDate): CalendarDate[] {
  const { fromDate } = getWeekRange(date);
  return Array.from({ length: 7 }, (_, index) => addCalendarDays(fromDate, index));
}

export function getWeekRange(date: CalendarDate): DateRange {
  const fromDate = toCalendarDate(startOfISOWeek(parseISO(date)));
  return { fromDate, toDate: addCalendarDays(fromDate, 6) };
}

/** One day in one time zone. A clock change makes it 23 or 25 hours long. */
export interface ZonedDay {
  date: CalendarDate;
  timeZone: string;
  startMs: number;
  endMs: number;
}

export function toZonedDay(date: CalendarDate, timeZone: string): ZonedDay {
  const getMidnightMs = (day: CalendarDate) => Date.parse(toTimestamp(day, "00:00", timeZone));
  return { date, timeZone, startMs: getMidnightMs(date), endMs: getMidnightMs(addCalendarDays(date, 1)) };
}

/** The wall-clock time of `instantMs` in minutes from 00:00, clamped to `day`. */
export function getMinuteOfDay(instantMs: number, day: ZonedDay): number {
  if (instantMs < day.startMs) return 0;
  if (instantMs >= day.endMs) return MINUTES_PER_DAY;
  // Time zone lookups are slow in the Intl polyfill, and only a day with a clock change needs one.
  if (day.endMs - day.startMs === MINUTES_PER_DAY * MS_PER_MINUTE) {
    return Math.floor((instantMs - day.startMs) / MS_PER_MINUTE);
  }
  return toMinuteOfDay(toWallClock(instantMs, day.timeZone).time);
}

export function getClockTimeAt(minuteOfDay: number): ClockTime {
  return toClockTime(new Date(2000, 0, 1, 0, minuteOfDay));
}

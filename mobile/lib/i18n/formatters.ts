import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { parsePhoneNumberFromString } from "libphonenumber-js/min";

import {
  type CalendarDate,
  type ClockTime,
  countDaysBetween,
  getToday,
  type Instant,
  toWallClock,
} from "@/lib/domain/dates";
import type { JobStatus } from "@/lib/domain/jobStatus";
import { createMoneyFormatter, type Currency } from "@/lib/domain/money";
import { t } from "@/lib/i18n";
import { getPhoneLocale } from "@/lib/i18n/locale";

interface Region extends Currency {
  country: string;
  timeZone: string;
}

export interface JobStatusFields {
  status: JobStatus;
  start?: string | null;
  completedAt?: string | null;
}

export type Formatters = ReturnType<typeof createFormatters>;

export function createFormatters(region: Region) {
  const { timeZone } = region;
  const locale = getPhoneLocale();
  const isMonthFirst = locale.country === "US";
  const timePattern = locale.uses24HourClock ? "HH:mm" : "h:mm a";

  /** "Jan 26", with the year unless it is the current one. */
  function formatDate(date: CalendarDate): string {
    const isCurrentYear = date.slice(0, 4) === getToday(timeZone).slice(0, 4);
    if (isMonthFirst) return format(parseISO(date), isCurrentYear ? "MMM d" : "MMM d, yyyy");
    return format(parseISO(date), isCurrentYear ? "d MMM" : "d MMM yyyy");
  }

  /** "Today", "Tomorrow", "Yesterday" or "Tue, Jan 26". */
  function formatDay(date: CalendarDate): string {
    const dayOffset = countDaysBetween(getToday(timeZone), date);
    if (dayOffset === 0) return t("common.today");
    if (dayOffset === 1) return t("common.tomorrow");
    if (dayOffset === -1) return t("common.yesterday");
    return `${format(parseISO(date), "EEE")}, ${formatDate(date)}`;
  }

  /** The day on which `instant` falls for the business. */
  function toBusinessDate(instant: Instant): CalendarDate {
    return toWallClock(instant, timeZone).date;
  }

  function formatClockTime(time: ClockTime): string {
    return format(parseISO(`2000-01-01T${time}`), timePattern);
  }

  function formatTime(instant: Instant): string {
    return formatClockTime(toWallClock(instant, timeZone).time);
  }

  /** The name of `status`, or "Done Jan 26" for a job that was completed on another day than that of its `start`. */
  function formatJobStatus({ status, start, completedAt }: JobStatusFields): string {
    return start && completedAt && toBusinessDate(start) !== toBusinessDate(completedAt)
      ? t("statuses.completedOn", { date: formatDate(toBusinessDate(completedAt)) })
      : t(`statuses.job.${status}`);
  }

  return {
    toBusinessDate,
    formatDate,
    formatDay,
    formatClockTime,
    formatTime,
    formatJobStatus,
    formatMoney: createMoneyFormatter(locale.languageTag, region),
    formatLongDate: (date: CalendarDate) => format(parseISO(date), isMonthFirst ? "EEEE, MMMM d" : "EEEE d MMMM"),
    formatDateTime: (instant: Instant) => `${formatDay(toBusinessDate(instant))}, ${formatTime(instant)}`,
    formatPhone(e164Number: string): string {
      const number = parsePhoneNumberFromString(e164Number);
      return number?.format(number.country === region.country ? "NATIONAL" : "INTERNATIONAL") ?? e164Number;
    },
  };
}

/** "45 min", "2 h" or "1 h 30 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t("common.minutes", { minutes });
  return minutes === 0 ? t("common.hours", { hours }) : t("common.hoursAndMinutes", { hours, minutes });
}

/** Joins the parts that are present into one line of secondary text. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

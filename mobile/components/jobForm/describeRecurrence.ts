import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { setISODay } from "date-fns/setISODay";

import type { RecurrenceStatus } from "@/lib/api/schema.generated";
import type { RecurrenceRule } from "@/lib/domain/recurrence";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";

const WEEKDAY_PATTERNS = { narrow: "EEEEEE", short: "EEE", long: "EEEE" };

export function formatWeekday(isoWeekday: number, width: keyof typeof WEEKDAY_PATTERNS): string {
  return format(setISODay(new Date(2000, 0, 1), isoWeekday), WEEKDAY_PATTERNS[width]);
}

/** "12th" or "second Tuesday". */
export function describeMonthDay({ frequency, dayOfMonth, weekOfMonth, weekdays }: RecurrenceRule): string {
  if (frequency !== "monthly_by_weekday") return format(new Date(2000, 0, dayOfMonth), "do");
  const weekday = weekdays.map((isoWeekday) => formatWeekday(isoWeekday, "long")).join(", ");
  return t(`jobForm.rule.weekOfMonth.${weekOfMonth}`, { weekday });
}

function describePattern(rule: RecurrenceRule): string {
  const count = rule.interval;
  if (rule.frequency !== "weekly") return t("jobForm.rule.monthly", { count, day: describeMonthDay(rule) });
  if (count === 1 && rule.weekdays.length === 7) return t("jobForm.rule.daily");
  const days = rule.weekdays.map((isoWeekday) => formatWeekday(isoWeekday, "short")).join(", ");
  return t("jobForm.rule.weekly", { count, days });
}

/** "Every 2 weeks on Mon, Thu · 10 visits · paused". */
export function describeRecurrence(recurrence: RecurrenceRule & { status?: RecurrenceStatus }): string {
  const { untilDate, occurrenceCount, status = "active" } = recurrence;
  return joinDetails(
    describePattern(recurrence),
    untilDate && t("jobForm.rule.until", { date: format(parseISO(untilDate), "PP") }),
    occurrenceCount !== null && t("jobForm.rule.visits", { count: occurrenceCount }),
    status !== "active" && t(`jobForm.rule.${status}`),
  );
}

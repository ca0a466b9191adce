import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { getISODay } from "date-fns/getISODay";
import { parseISO } from "date-fns/parseISO";

import type { CalendarDate } from "@/lib/domain/dates";

const LAST_WEEK = -1;
const NUMBERED_WEEKS = [1, 2, 3, 4] as const;

export interface RecurrenceRule {
  frequency: "weekly" | "monthly_by_date" | "monthly_by_weekday";
  interval: number;
  /** ISO numbers: Monday is 1. */
  weekdays: number[];
  dayOfMonth: number;
  weekOfMonth: (typeof NUMBERED_WEEKS)[number] | typeof LAST_WEEK;
  untilDate: CalendarDate | null;
  occurrenceCount: number | null;
}

function getDayFields(date: CalendarDate): Pick<RecurrenceRule, "weekdays" | "dayOfMonth" | "weekOfMonth"> {
  const day = parseISO(date);
  return {
    weekdays: [getISODay(day)],
    dayOfMonth: day.getDate(),
    weekOfMonth: NUMBERED_WEEKS[Math.floor((day.getDate() - 1) / 7)] ?? LAST_WEEK,
  };
}

/** A rule that includes `date` and never ends. */
export function createRule(date: CalendarDate, frequency: RecurrenceRule["frequency"], interval = 1): RecurrenceRule {
  return { frequency, interval, ...getDayFields(date), untilDate: null, occurrenceCount: null };
}

/** Each monthly rule that includes `date`. A month's fourth Tuesday can also be its last. */
export function listMonthlyRules(date: CalendarDate): RecurrenceRule[] {
  const weekdayRule = createRule(date, "monthly_by_weekday");
  const rules = [createRule(date, "monthly_by_date"), weekdayRule];
  const isInLastWeek = weekdayRule.dayOfMonth + 7 > getDaysInMonth(parseISO(date));
  if (isInLastWeek && weekdayRule.weekOfMonth !== LAST_WEEK) rules.push({ ...weekdayRule, weekOfMonth: LAST_WEEK });
  return rules;
}

export function listPresetRules(date: CalendarDate): RecurrenceRule[] {
  return [...[1, 2, 4].map((interval) => createRule(date, "weekly", interval)), ...listMonthlyRules(date)];
}

/** Makes `rule` follow a job that moved to `date`. A rule with several weekdays keeps them. */
export function moveRule(rule: RecurrenceRule, date: CalendarDate): RecurrenceRule {
  return rule.weekdays.length > 1 ? rule : { ...rule, ...getDayFields(date) };
}

import * as z from "zod/mini";

import { describeMonthDay } from "@/components/jobForm/describeRecurrence";
import { addCalendarDays, type CalendarDate } from "@/lib/domain/dates";
import { createRule, listMonthlyRules, type RecurrenceRule } from "@/lib/domain/recurrence";
import { t } from "@/lib/i18n";

const MAX_INTERVAL = 52;
const MAX_OCCURRENCE_COUNT = 1000;
const DEFAULT_OCCURRENCE_COUNT = 10;
const DEFAULT_LENGTH_DAYS = 91;

export const ENDINGS = ["never", "date", "count"] as const;

const fieldsSchema = z.object({
  isWeekly: z.boolean(),
  interval: z.string(),
  weekdays: z.array(z.number()),
  /** A key of `getMonthlyRulesByDay`. */
  monthDay: z.string(),
  ending: z.enum(ENDINGS),
  untilDate: z.string(),
  occurrenceCount: z.string(),
});

export type CustomRepeatValues = z.infer<typeof fieldsSchema>;

function isIntegerUpTo(text: string, max: number): boolean {
  return /^\d+$/.test(text.trim()) && Number(text) >= 1 && Number(text) <= max;
}

function checkField(name: keyof CustomRepeatValues, message: string, isValid: (values: CustomRepeatValues) => boolean) {
  return z.refine<CustomRepeatValues>(isValid, { path: [name], message });
}

/** Checks only the fields that are on screen. */
export function createCustomRepeatSchema(jobDate: CalendarDate) {
  return fieldsSchema.check(
    checkField("interval", t("jobForm.repeat.range", { max: MAX_INTERVAL }), ({ interval }) =>
      isIntegerUpTo(interval, MAX_INTERVAL),
    ),
    checkField(
      "weekdays",
      t("jobForm.repeat.weekdayRequired"),
      ({ isWeekly, weekdays }) => !isWeekly || weekdays.length > 0,
    ),
    checkField(
      "untilDate",
      t("errors.recurrence_ends_before_start"),
      ({ ending, untilDate }) => ending !== "date" || untilDate >= jobDate,
    ),
    checkField(
      "occurrenceCount",
      t("jobForm.repeat.range", { max: MAX_OCCURRENCE_COUNT }),
      ({ ending, occurrenceCount }) => ending !== "count" || isIntegerUpTo(occurrenceCount, MAX_OCCURRENCE_COUNT),
    ),
  );
}

/** The monthly rules on offer. They include `rule` itself, because a moved occurrence is no longer on its day. */
export function getMonthlyRulesByDay(rule: RecurrenceRule, jobDate: CalendarDate): Map<string, RecurrenceRule> {
  const currentRule: RecurrenceRule = rule.frequency === "weekly" ? createRule(jobDate, "monthly_by_date") : rule;
  return new Map([currentRule, ...listMonthlyRules(jobDate)].map((option) => [describeMonthDay(option), option]));
}

export function toCustomRepeatValues(rule: RecurrenceRule, jobDate: CalendarDate): CustomRepeatValues {
  const [monthDay = ""] = getMonthlyRulesByDay(rule, jobDate).keys();
  const countEnding = rule.occurrenceCount ? "count" : "never";
  return {
    isWeekly: rule.frequency === "weekly",
    interval: String(rule.interval),
    weekdays: rule.weekdays,
    monthDay,
    ending: rule.untilDate ? "date" : countEnding,
    untilDate: rule.untilDate ?? addCalendarDays(jobDate, DEFAULT_LENGTH_DAYS),
    occurrenceCount: String(rule.occurrenceCount ?? DEFAULT_OCCURRENCE_COUNT),
  };
}

export function toCustomRule(values: CustomRepeatValues, rule: RecurrenceRule, jobDate: CalendarDate): RecurrenceRule {
  const monthlyRule = values.isWeekly ? undefined : getMonthlyRulesByDay(rule, jobDate).get(values.monthDay);
  return {
    ...(monthlyRule ?? { ...rule, frequency: "weekly", weekdays: values.weekdays }),
    interval: Number(values.interval),
    untilDate: values.ending === "date" ? values.untilDate : null,
    occurrenceCount: values.ending === "count" ? Number(values.occurrenceCount) : null,
  };
}

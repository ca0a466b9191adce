import type { Control } from "react-hook-form";
import * as z from "zod/mini";

import { customerSelectionSchema } from "@/components/documents/documentForm";
import { pricingSchema } from "@/components/lineItems/pricing";
import type { JobSlot, JobSummary, MemberSummary } from "@/lib/api/schema.generated";
import {
  addCalendarDays,
  type CalendarDate,
  getClockTimeAt,
  toMinuteOfDay,
  toTimestamp,
  toWallClock,
} from "@/lib/domain/dates";
import { moveRule, type RecurrenceRule } from "@/lib/domain/recurrence";
import { WORKDAY_START_MINUTE } from "@/lib/domain/schedule";
import { t } from "@/lib/i18n";

const LATEST_SUGGESTED_MINUTE = 18 * 60;

/** A rule, and the job's date at the time that it was chosen. */
interface Repeat {
  rule: RecurrenceRule;
  anchorDate: CalendarDate;
}

export const jobSchema = z
  .object({
    selection: customerSelectionSchema,
    title: z.string().check(z.trim()),
    isScheduled: z.boolean(),
    date: z.string(),
    time: z.string(),
    durationMin: z.number(),
    assigneeId: z.string(),
    repeat: z.custom<Repeat | null>(),
    /** False while a single occurrence of a recurring job is edited. */
    appliesToSeries: z.boolean(),
    pricing: pricingSchema,
    notes: z.string(),
  })
  .check(
    z.refine(({ isScheduled, assigneeId }) => !isScheduled || assigneeId !== "", {
      path: ["assigneeId"],
      error: t("jobForm.assigneeRequired"),
    }),
  );

export type JobValues = z.input<typeof jobSchema>;
export type ValidJobValues = z.output<typeof jobSchema>;
export type JobControl = Control<JobValues, unknown, ValidJobValues>;
type StartValues = Pick<JobValues, "date" | "time">;

/** The morning of a future `preferredDate`, or else the next full hour of a working day. */
export function suggestStart(timeZone: string, preferredDate?: CalendarDate | null): StartValues {
  const { date: today, time } = toWallClock(Date.now(), timeZone);
  const morning = getClockTimeAt(WORKDAY_START_MINUTE);
  const nextHourMinute = (Math.floor(toMinuteOfDay(time) / 60) + 1) * 60;
  if (preferredDate && preferredDate > today) return { date: preferredDate, time: morning };
  if (nextHourMinute > LATEST_SUGGESTED_MINUTE) return { date: addCalendarDays(today, 1), time: morning };
  return { date: today, time: getClockTimeAt(Math.max(nextHourMinute, WORKDAY_START_MINUTE)) };
}

/** Office staff rarely do a job themselves, so they must choose. */
export function getDefaultAssigneeId({ id, role }: MemberSummary): string {
  return role === "dispatcher" ? "" : id;
}

export function toSlot({ isScheduled, date, time, assigneeId, durationMin }: JobValues, timeZone: string): JobSlot {
  if (!isScheduled) return { assigneeId: null, start: null, durationMin };
  return { assigneeId, start: toTimestamp(date, time, timeZone), durationMin };
}

export function resolveRule(repeat: Repeat | null, date: CalendarDate): RecurrenceRule | null {
  if (!repeat) return null;
  return repeat.anchorDate === date ? repeat.rule : moveRule(repeat.rule, date);
}

export function toRecurrenceInput({ isScheduled, appliesToSeries, repeat, date }: JobValues): RecurrenceRule | null {
  return isScheduled && appliesToSeries ? resolveRule(repeat, date) : null;
}

/** The rule of an active or paused recurrence, without the fields that the server refuses as input. */
export function getCurrentRule({ recurrence }: JobSummary): RecurrenceRule | null {
  if (!recurrence) return null;
  const { id, status, ...rule } = recurrence;
  return status === "ended" ? null : rule;
}

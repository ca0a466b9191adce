import type { JobSummary } from "@/lib/api/schema.generated";
import { addCalendarDays, type CalendarDate } from "@/lib/domain/dates";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { FUTURE_DAY_COUNT } from "@/lib/offline/jobWindow";
import { useJobWindowRangeQuery } from "@/lib/queries/jobs";

/** The member's jobs that are booked after `today`, but are in progress or were completed on it. */
export function useEarlyJobs(today: CalendarDate): JobSummary[] {
  const { toBusinessDate } = useFormatters();
  const { data: jobs = [] } = useJobWindowRangeQuery({
    fromDate: today,
    toDate: addCalendarDays(today, FUTURE_DAY_COUNT),
  });
  return jobs
    .filter(({ start }) => start && toBusinessDate(start) > today)
    .filter(({ status, completedAt }) =>
      completedAt ? toBusinessDate(completedAt) === today : status === "in_progress",
    );
}

import type { CalendarDate } from "@/lib/domain/dates";
import { useAccount } from "@/lib/queries/account";
import { useJobRangeQuery } from "@/lib/queries/jobs";

/** The signed-in member's jobs on `date`. */
export function useDayJobsQuery(date: CalendarDate) {
  return useJobRangeQuery({ fromDate: date, toDate: date, assigneeId: useAccount().member.id });
}

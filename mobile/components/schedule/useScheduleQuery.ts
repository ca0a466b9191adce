import { useMemo } from "react";

import type { QueryState } from "@/components/ui/QueryBoundary";
import type { ListQueryState } from "@/components/ui/QueryList";
import { invalidateAllQueries } from "@/lib/api/queryClient";
import type { JobSummary, MemberSummary } from "@/lib/api/schema.generated";
import { type CalendarDate, getWeekRange, listWeekDates, toZonedDay, type ZonedDay } from "@/lib/domain/dates";
import { listSegments, type Segment } from "@/lib/domain/schedule";
import { t } from "@/lib/i18n";
import { useAccount, useHasPermission } from "@/lib/queries/account";
import { useJobListQuery, useJobRangeQuery } from "@/lib/queries/jobs";
import { useMembersQuery } from "@/lib/queries/members";
import { type ScheduledJob, useOptimisticJobs } from "@/lib/queries/schedule";

interface Assignee {
  id: string;
  name: string;
  /** False for a removed member, whose past jobs stay on the schedule. */
  isActive: boolean;
}

/** One assignee's jobs on one day. */
export interface Workday {
  assignee: Assignee;
  day: ZonedDay;
  segments: Segment<ScheduledJob>[];
}

export interface Workweek {
  assignee: Assignee;
  workdays: Workday[];
}

function isOnSchedule(job: JobSummary): job is ScheduledJob {
  return job.status !== "cancelled" && job.start !== null && job.assigneeId !== null;
}

/** Office staff are listed only if they have a job. */
function listAssignees(members: MemberSummary[], jobs: ScheduledJob[]): Assignee[] {
  const bookedIds = new Set(jobs.map((job) => job.assigneeId));
  const activeAssignees = members
    .filter(({ id, role }) => role !== "dispatcher" || bookedIds.has(id))
    .map(({ id, name }) => ({ id, name, isActive: true }));
  const removedAssignees = [...bookedIds]
    .filter((id) => !members.some((member) => member.id === id))
    .map((id) => ({ id, name: t("schedule.formerMember"), isActive: false }));
  return [...activeAssignees, ...removedAssignees];
}

function buildWorkweeks(members: MemberSummary[], jobs: ScheduledJob[], days: ZonedDay[]): Workweek[] {
  return listAssignees(members, jobs).map((assignee) => {
    const assignedJobs = jobs.filter((job) => job.assigneeId === assignee.id);
    return { assignee, workdays: days.map((day) => ({ assignee, day, segments: listSegments(assignedJobs, day) })) };
  });
}

/** The week that holds `date`, and the unscheduled jobs. Both include the moves that are still being saved. */
export function useScheduleQuery(date: CalendarDate): {
  weekQuery: QueryState<Workweek[]>;
  unscheduledQuery: ListQueryState<JobSummary>;
} {
  const { member, business } = useAccount();
  const canViewAll = useHasPermission("view_all_work");
  const { fromDate, toDate } = getWeekRange(date);
  const rangeQuery = useJobRangeQuery({ fromDate, toDate });
  const listQuery = useJobListQuery({ status: ["unscheduled"] });
  const membersQuery = useMembersQuery();
  const optimisticJobs = useOptimisticJobs((state) => state.jobs);

  const jobs = useMemo(() => {
    const versions = [...(listQuery.data ?? []), ...(rangeQuery.data ?? []), ...optimisticJobs];
    return [...new Map(versions.map((job) => [job.id, job])).values()];
  }, [listQuery.data, rangeQuery.data, optimisticJobs]);

  const workweeks = useMemo(() => {
    const members = canViewAll ? membersQuery.data : [member];
    const days = listWeekDates(fromDate).map((weekDate) => toZonedDay(weekDate, business.timeZone));
    return members && buildWorkweeks(members, jobs.filter(isOnSchedule), days);
  }, [canViewAll, membersQuery.data, member, fromDate, business.timeZone, jobs]);

  return {
    weekQuery: {
      data: rangeQuery.data && workweeks,
      // After a demotion, `membersQuery` keeps the refusal of its last request.
      error: rangeQuery.error ?? (canViewAll ? membersQuery.error : null),
      isPaused: rangeQuery.isPaused || membersQuery.isPaused,
      refetch: invalidateAllQueries,
    },
    unscheduledQuery: {
      data: listQuery.data && jobs.filter((job) => job.status === "unscheduled"),
      error: listQuery.error,
      isPaused: listQuery.isPaused,
      refetch: listQuery.refetch,
      hasNextPage: listQuery.hasNextPage,
      isFetchingNextPage: listQuery.isFetchingNextPage,
      fetchNextPage: listQuery.fetchNextPage,
    },
  };
}

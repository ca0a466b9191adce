import { router } from "expo-router";

import type { ScheduleSelection } from "@/components/schedule/selection";
import type { Workday } from "@/components/schedule/useScheduleQuery";
import { getClockTimeAt, getToday, toTimestamp } from "@/lib/domain/dates";
import { WORKDAY_START_MINUTE } from "@/lib/domain/schedule";

export function openNewJobAt({ assignee, day }: Workday, minuteOfDay: number): void {
  const start = toTimestamp(day.date, getClockTimeAt(minuteOfDay), day.timeZone);
  router.push({ pathname: "/jobs/new", params: { start, assigneeId: assignee.isActive ? assignee.id : undefined } });
}

/** For today, the form suggests the next full hour. */
export function openNewJobOn({ view, date, assigneeId }: ScheduleSelection, timeZone: string): void {
  const morning = toTimestamp(date, getClockTimeAt(WORKDAY_START_MINUTE), timeZone);
  router.push({
    pathname: "/jobs/new",
    params: { start: date === getToday(timeZone) ? null : morning, assigneeId: view === "day" ? null : assigneeId },
  });
}

import type { Workday, Workweek } from "@/components/schedule/useScheduleQuery";
import type { CalendarDate } from "@/lib/domain/dates";

export interface ScheduleSelection {
  view: "day" | "week" | "list" | "map";
  date: CalendarDate;
  /** Null selects everyone. The day view always shows everyone. */
  assigneeId: string | null;
}

export interface SelectionProps {
  selection: ScheduleSelection;
  onSelect: (change: Partial<ScheduleSelection>) => void;
}

/** Falls back to everyone if the selected assignee is not on this week's schedule. */
export function selectWorkweeks(workweeks: Workweek[], { view, assigneeId }: ScheduleSelection): Workweek[] {
  const selectedWorkweek = workweeks.find(({ assignee }) => assignee.id === assigneeId);
  return selectedWorkweek && view !== "day" ? [selectedWorkweek] : workweeks;
}

export function selectWorkdays(workweeks: Workweek[], selection: ScheduleSelection): Workday[] {
  return selectWorkweeks(workweeks, selection)
    .flatMap(({ workdays }) => workdays)
    .filter(({ day }) => day.date === selection.date);
}

export function listJobs(workdays: Workday[]) {
  return workdays.flatMap(({ segments }) => segments.map(({ job }) => job));
}

import { type ScheduleSelection, selectWorkdays, selectWorkweeks } from "@/components/schedule/selection";
import type { Workday, Workweek } from "@/components/schedule/useScheduleQuery";
import type { JobSummary } from "@/lib/api/schema.generated";
import { MINUTES_PER_DAY } from "@/lib/domain/dates";
import type { BoardLayout } from "@/lib/domain/dragGeometry";
import { SNAP_MINUTES } from "@/lib/domain/schedule";
import { MIN_TOUCH_SIZE } from "@/lib/theme/metrics";

const HOUR_HEIGHT = 64;
/** Makes a half-hour block a full touch target. */
const ZOOMED_HOUR_HEIGHT = 92;
const MIN_ASSIGNEE_COLUMN_WIDTH = 104;
export const TEAM_JOB_HEIGHT = MIN_TOUCH_SIZE + 2;
export const TEAM_CELL_PADDING = 6;

/** Hours down the side. The columns are the assignees of one day, or the days of one assignee. */
export interface TimelineBoard {
  kind: "day" | "assigneeWeek";
  workdays: Workday[];
  layout: BoardLayout & { hourHeight: number };
}

/** Days down the side, and a column for each assignee. */
export interface TeamBoard {
  kind: "teamWeek";
  workweeks: Workweek[];
  layout: BoardLayout;
}

export type Board = TimelineBoard | TeamBoard;

export function getHourHeight(jobs: JobSummary[]): number {
  const hasShortJob = jobs.some(({ durationMin }) => (durationMin / 60) * HOUR_HEIGHT < MIN_TOUCH_SIZE);
  return hasShortJob ? ZOOMED_HOUR_HEIGHT : HOUR_HEIGHT;
}

function buildTimelineBoard(kind: TimelineBoard["kind"], workdays: Workday[], hourHeight: number): TimelineBoard {
  const rowHeight = (SNAP_MINUTES / 60) * hourHeight;
  const rowOffsets = Array.from({ length: MINUTES_PER_DAY / SNAP_MINUTES + 1 }, (_, index) => index * rowHeight);
  const minColumnWidth = kind === "day" ? MIN_ASSIGNEE_COLUMN_WIDTH : MIN_TOUCH_SIZE + 4;
  return { kind, workdays, layout: { columnCount: workdays.length, minColumnWidth, rowOffsets, hourHeight } };
}

function buildTeamBoard(workweeks: Workweek[]): TeamBoard {
  const rowOffsets = [0];
  for (let dayIndex = 0; dayIndex < 7; dayIndex += 1) {
    const jobCounts = workweeks.map(({ workdays }) => workdays[dayIndex]?.segments.length ?? 0);
    const rowHeight = Math.max(1, ...jobCounts) * TEAM_JOB_HEIGHT + 2 * TEAM_CELL_PADDING;
    rowOffsets.push((rowOffsets[dayIndex] ?? 0) + rowHeight);
  }
  const layout = { columnCount: workweeks.length, minColumnWidth: MIN_ASSIGNEE_COLUMN_WIDTH, rowOffsets };
  return { kind: "teamWeek", workweeks, layout: { ...layout, hourHeight: null } };
}

/** Null for the list and the map. */
export function buildBoard(workweeks: Workweek[], selection: ScheduleSelection, hourHeight: number): Board | null {
  if (selection.view === "day") return buildTimelineBoard("day", selectWorkdays(workweeks, selection), hourHeight);
  if (selection.view !== "week") return null;
  const [firstWorkweek, secondWorkweek] = selectWorkweeks(workweeks, selection);
  if (firstWorkweek && !secondWorkweek) return buildTimelineBoard("assigneeWeek", firstWorkweek.workdays, hourHeight);
  return buildTeamBoard(workweeks);
}

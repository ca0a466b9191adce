import type { Board } from "@/components/schedule/board/board";
import { type Slot, UNSCHEDULED_SLOT } from "@/components/schedule/useMoveJob";
import type { Workday, Workweek } from "@/components/schedule/useScheduleQuery";
import type { JobSummary } from "@/lib/api/schema.generated";
import { type ClockTime, getClockTimeAt, toTimestamp, toWallClock } from "@/lib/domain/dates";
import type { DropTarget } from "@/lib/domain/dragGeometry";
import { findFreeMinute, SNAP_MINUTES, WORKDAY_START_MINUTE } from "@/lib/domain/schedule";

/** The job's own wall-clock time or, if it has none, the first free time of `workday`. */
function getDefaultTime(job: JobSummary, { day, segments }: Workday): ClockTime {
  if (job.start) return toWallClock(job.start, day.timeZone).time;
  return getClockTimeAt(findFreeMinute(segments, WORKDAY_START_MINUTE, job.durationMin));
}

function createSlot(job: JobSummary, workday: Workday | undefined, time?: ClockTime): Slot | null {
  if (!workday?.assignee.isActive) return null;
  const { assignee, day } = workday;
  return { assigneeId: assignee.id, start: toTimestamp(day.date, time ?? getDefaultTime(job, workday), day.timeZone) };
}

function findSlot(job: JobSummary, target: DropTarget, board: Board, workweeks: Workweek[]): Slot | null {
  if (target.kind === "unscheduled") return job.status === "unscheduled" ? null : UNSCHEDULED_SLOT;
  if (target.kind === "day") {
    const workweek = workweeks.find(({ assignee }) => assignee.id === job.assigneeId);
    return createSlot(job, workweek?.workdays[target.dayIndex]);
  }
  const { columnIndex, rowIndex } = target;
  if (board.kind === "teamWeek") return createSlot(job, board.workweeks[columnIndex]?.workdays[rowIndex]);
  return createSlot(job, board.workdays[columnIndex], getClockTimeAt(rowIndex * SNAP_MINUTES));
}

/** The slot that `job` takes when dropped on `target`, or null if the drop changes nothing. */
export function resolveDropSlot(job: JobSummary, target: DropTarget, board: Board, workweeks: Workweek[]): Slot | null {
  const slot = findSlot(job, target, board, workweeks);
  const hasSameStart = slot?.start && job.start && Date.parse(slot.start) === Date.parse(job.start);
  return hasSameStart && slot.assigneeId === job.assigneeId ? null : slot;
}

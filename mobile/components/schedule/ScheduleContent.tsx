import { compareAsc } from "date-fns/compareAsc";

import { JobMap } from "@/components/map/JobMap";
import { buildBoard, getHourHeight } from "@/components/schedule/board/board";
import { BoardSkeleton } from "@/components/schedule/board/BoardSkeleton";
import { TeamWeekView } from "@/components/schedule/board/TeamWeekView";
import { TimelineView } from "@/components/schedule/board/TimelineView";
import { DragProvider } from "@/components/schedule/drag/DragProvider";
import { resolveDropSlot } from "@/components/schedule/drag/resolveDropSlot";
import { DayList } from "@/components/schedule/list/DayList";
import { ScheduleToolbar } from "@/components/schedule/ScheduleToolbar";
import { listJobs, type SelectionProps, selectWorkdays } from "@/components/schedule/selection";
import { UnscheduledPanel } from "@/components/schedule/unscheduled/UnscheduledPanel";
import { UnscheduledTray } from "@/components/schedule/unscheduled/UnscheduledTray";
import { useMoveJob } from "@/components/schedule/useMoveJob";
import { useScheduleQuery } from "@/components/schedule/useScheduleQuery";
import { Column } from "@/components/ui/Flex";
import { QueryBoundary } from "@/components/ui/QueryBoundary";
import { RefreshFailure } from "@/components/ui/refresh";
import { PageSkeleton } from "@/components/ui/Skeleton";
import type { JobSummary } from "@/lib/api/schema.generated";
import type { DropTarget } from "@/lib/domain/dragGeometry";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { useIsOnline } from "@/lib/hooks/useIsOnline";
import { useLayout } from "@/lib/hooks/useLayout";
import { useHasPermission } from "@/lib/queries/account";

export function ScheduleContent(props: SelectionProps) {
  const { selection } = props;
  const { weekQuery, unscheduledQuery } = useScheduleQuery(selection.date);
  const { hasDetailPane } = useLayout();
  const isOnline = useIsOnline();
  const canDrag = useHasPermission("dispatch_jobs") && isOnline;
  const tray = useDisclosure();
  const moveJob = useMoveJob();

  const workweeks = weekQuery.data ?? [];
  const weekJobs = listJobs(workweeks.flatMap(({ workdays }) => workdays));
  // The unscheduled jobs count too, so that dropping one never changes the scale.
  const board = buildBoard(workweeks, selection, getHourHeight([...weekJobs, ...(unscheduledQuery.data ?? [])]));
  const dragLayout = canDrag && weekQuery.data && board ? board.layout : null;

  async function dropJob(job: JobSummary, target: DropTarget) {
    const slot = board && resolveDropSlot(job, target, board, workweeks);
    if (slot) await moveJob(job, slot);
  }

  function renderView() {
    if (board?.kind === "teamWeek") return <TeamWeekView board={board} {...props} />;
    if (board) return <TimelineView key={board.kind} board={board} {...props} />;
    const workdays = selectWorkdays(workweeks, selection);
    if (selection.view === "list") return <DayList workdays={workdays} selection={selection} />;
    return <JobMap jobs={listJobs(workdays).sort((first, second) => compareAsc(first.start, second.start))} />;
  }

  return (
    <DragProvider layout={dragLayout} date={selection.date} onDrop={dropJob}>
      <Column fill>
        <ScheduleToolbar workweeks={workweeks} {...props} />
        <RefreshFailure query={weekQuery} />
        <Column fill>
          <QueryBoundary query={weekQuery} skeleton={board ? <BoardSkeleton /> : <PageSkeleton hasPanel={false} />}>
            {renderView}
          </QueryBoundary>
        </Column>
        {board && !hasDetailPane && <UnscheduledTray query={unscheduledQuery} disclosure={tray} />}
      </Column>
      {hasDetailPane && <UnscheduledPanel query={unscheduledQuery} />}
    </DragProvider>
  );
}

import { useMemo } from "react";
import { StyleSheet } from "react-native";

import type { TimelineBoard } from "@/components/schedule/board/board";
import { BoardFrame } from "@/components/schedule/board/BoardFrame";
import { ColumnHeader } from "@/components/schedule/board/ColumnHeader";
import { NowLine } from "@/components/schedule/board/NowLine";
import { TimelineColumn } from "@/components/schedule/board/TimelineColumn";
import { formatDateParts } from "@/components/schedule/labels";
import type { SelectionProps } from "@/components/schedule/selection";
import type { Workday } from "@/components/schedule/useScheduleQuery";
import { Text } from "@/components/ui/Text";
import { getClockTimeAt, getMinuteOfDay, getToday } from "@/lib/domain/dates";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { useLayout } from "@/lib/hooks/useLayout";
import { useAccount } from "@/lib/queries/account";
import { spacing } from "@/lib/theme/metrics";

const DEFAULT_FIRST_MINUTE = 8 * 60;
const MAX_MINUTES_BEFORE_NOW = 4 * 60;

/** The board opens at its earliest job. While today has work left, it skips ahead to keep the now line in view. */
function getFirstVisibleMinute({ kind, workdays }: TimelineBoard): number {
  const segments = workdays.flatMap((workday) => workday.segments).filter((segment) => !segment.isContinuation);
  const day = workdays[0]?.day;
  if (!day || segments.length === 0) return DEFAULT_FIRST_MINUTE;

  const firstMinute = Math.min(...segments.map(({ startMinute }) => startMinute));
  const nowMinute = getMinuteOfDay(Date.now(), day);
  const hasWorkLeft = kind === "day" && segments.some(({ endMinute }) => endMinute > nowMinute);
  return hasWorkLeft ? Math.max(firstMinute, nowMinute - MAX_MINUTES_BEFORE_NOW) : firstMinute;
}

export function TimelineView({ board, selection, onSelect }: SelectionProps & { board: TimelineBoard }) {
  const { formatClockTime } = useFormatters();
  const { hasSidebar } = useLayout();
  const today = getToday(useAccount().business.timeZone);
  const { hourHeight } = board.layout;
  const currentDay = board.workdays.find(({ day }) => day.date === today)?.day;
  const isWeek = board.kind === "assigneeWeek";
  const weekDetail = hasSidebar ? "time" : "none";
  const dayDetail = board.workdays.length === 1 ? "all" : "title";
  const hourLabels = useMemo(
    () => Array.from({ length: 24 }, (_, hour) => formatClockTime(getClockTimeAt(hour * 60)).replace(":00 ", " ")),
    [formatClockTime],
  );

  function getTitle({ assignee, day }: Workday): string {
    const { weekday, dayOfMonth } = formatDateParts(day.date);
    return isWeek ? `${weekday} ${dayOfMonth}` : assignee.name;
  }

  function openColumn({ assignee, day }: Workday) {
    onSelect(isWeek ? { view: "day", date: day.date } : { view: "week", assigneeId: assignee.id });
  }

  return (
    <BoardFrame
      layout={board.layout}
      initialOffsetY={Math.max(0, (getFirstVisibleMinute(board) / 60) * hourHeight - spacing.lg)}
      scrollKey={selection.date}
      headers={board.workdays.map((workday, index) => (
        <ColumnHeader
          key={index}
          title={getTitle(workday)}
          workdays={[workday]}
          isToday={isWeek && workday.day.date === today}
          onPress={() => openColumn(workday)}
        />
      ))}
      gutter={
        <>
          {hourLabels.map((label, hour) => (
            <Text
              key={hour}
              variant="secondary"
              allowFontScaling={false}
              aria-hidden
              style={[styles.hour, { top: Math.max(0, hour * hourHeight - 9) }]}
            >
              {label}
            </Text>
          ))}
          {currentDay && <NowLine day={currentDay} hourHeight={hourHeight} shape="marker" />}
        </>
      }
    >
      {board.workdays.map((workday, index) => (
        <TimelineColumn
          key={index}
          title={getTitle(workday)}
          workday={workday}
          hourLabels={hourLabels}
          hourHeight={hourHeight}
          detail={isWeek ? weekDetail : dayDetail}
        />
      ))}
    </BoardFrame>
  );
}

const styles = StyleSheet.create({ hour: { position: "absolute", right: 7, fontSize: 12 } });

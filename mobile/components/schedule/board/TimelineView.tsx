import { useMemo } from "react";
import { StyleSheet } from "react-native";

import type { TimelineBoard } from "@/components/schedule/board/board";
import { BoardFrame } from "@/components/schedule/board/BoardFrame";
import { ColumnHeader } from "@/components/schedule/board/ColumnHeader";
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

const DEFAULT_FIRST_HOUR = 8;
const HOURS_SHOWN_BEFORE_NOW = 2;

/** Today opens shortly before the current time, and anything else at its earliest job. */
function getFirstVisibleHour({ kind, workdays }: TimelineBoard, today: string): number {
  const day = workdays[0]?.day;
  if (kind === "day" && day?.date === today) {
    return Math.floor(getMinuteOfDay(Date.now(), day) / 60) - HOURS_SHOWN_BEFORE_NOW;
  }
  const startHours = workdays
    .flatMap(({ segments }) => segments)
    .filter(({ isContinuation }) => !isContinuation)
    .map(({ startMinute }) => Math.floor(startMinute / 60));
  return startHours.length > 0 ? Math.min(...startHours) : DEFAULT_FIRST_HOUR;
}

export function TimelineView({ board, selection, onSelect }: SelectionProps & { board: TimelineBoard }) {
  const { formatClockTime } = useFormatters();
  const { hasSidebar } = useLayout();
  const today = getToday(useAccount().business.timeZone);
  const { hourHeight } = board.layout;
  const isWeek = board.kind === "assigneeWeek";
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
      initialOffsetY={Math.max(0, getFirstVisibleHour(board, today) * hourHeight - spacing.lg)}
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
      gutter={hourLabels.map((label, hour) => (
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
    >
      {board.workdays.map((workday, index) => (
        <TimelineColumn
          key={index}
          title={getTitle(workday)}
          workday={workday}
          hourLabels={hourLabels}
          hourHeight={hourHeight}
          isNarrow={isWeek && !hasSidebar}
        />
      ))}
    </BoardFrame>
  );
}

const styles = StyleSheet.create({ hour: { position: "absolute", right: 6, fontSize: 12 } });

import { StyleSheet, View } from "react-native";

import { TEAM_CELL_PADDING, TEAM_JOB_HEIGHT, type TeamBoard } from "@/components/schedule/board/board";
import { BoardFrame } from "@/components/schedule/board/BoardFrame";
import { ColumnHeader } from "@/components/schedule/board/ColumnHeader";
import { EmptySlot } from "@/components/schedule/board/EmptySlot";
import { JobBlock } from "@/components/schedule/board/JobBlock";
import { DayButton } from "@/components/schedule/DayButton";
import { formatDateParts } from "@/components/schedule/labels";
import type { SelectionProps } from "@/components/schedule/selection";
import type { Workday } from "@/components/schedule/useScheduleQuery";
import { Column } from "@/components/ui/Flex";
import { getToday, listWeekDates } from "@/lib/domain/dates";
import { WORKDAY_START_MINUTE } from "@/lib/domain/schedule";
import { joinDetails } from "@/lib/i18n/formatters";
import { useAccount } from "@/lib/queries/account";
import { createStyles } from "@/lib/theme/theme";

function WorkdayCell({ workday, height }: { workday: Workday; height: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, { height }]}>
      <EmptySlot
        workday={workday}
        minuteOfDay={WORKDAY_START_MINUTE}
        description={joinDetails(workday.assignee.name, formatDateParts(workday.day.date).weekday)}
        style={StyleSheet.absoluteFill}
      />
      {workday.segments.map((segment) => (
        <View key={segment.job.id} style={styles.job}>
          <JobBlock segment={segment} height={TEAM_JOB_HEIGHT} detail="time" />
        </View>
      ))}
    </View>
  );
}

export function TeamWeekView({ board, selection, onSelect }: SelectionProps & { board: TeamBoard }) {
  const styles = useStyles();
  const today = getToday(useAccount().business.timeZone);
  const dates = listWeekDates(selection.date);
  const { rowOffsets } = board.layout;
  const getRowHeight = (dayIndex: number) => (rowOffsets[dayIndex + 1] ?? 0) - (rowOffsets[dayIndex] ?? 0);

  return (
    <BoardFrame
      layout={board.layout}
      initialOffsetY={rowOffsets[dates.indexOf(today)] ?? 0}
      scrollKey={selection.date}
      headers={board.workweeks.map(({ assignee, workdays }) => (
        <ColumnHeader
          key={assignee.id}
          title={assignee.name}
          workdays={workdays}
          onPress={() => onSelect({ assigneeId: assignee.id })}
        />
      ))}
      gutter={dates.map((date, dayIndex) => (
        <View key={date} style={[styles.date, { height: getRowHeight(dayIndex) }]}>
          <DayButton date={date} isToday={date === today} onPress={() => onSelect({ view: "day", date })} />
        </View>
      ))}
    >
      {board.workweeks.map(({ assignee, workdays }) => (
        <Column key={assignee.id} fill>
          {workdays.map((workday, dayIndex) => (
            <WorkdayCell key={dayIndex} workday={workday} height={getRowHeight(dayIndex)} />
          ))}
        </Column>
      ))}
    </BoardFrame>
  );
}

const useStyles = createStyles((colors) => ({
  date: { borderBottomWidth: 1, borderColor: colors.divider },
  cell: { paddingTop: TEAM_CELL_PADDING },
  job: { height: TEAM_JOB_HEIGHT, paddingLeft: 4, paddingRight: 3 },
}));

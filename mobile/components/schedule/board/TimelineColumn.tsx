import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { EmptySlot } from "@/components/schedule/board/EmptySlot";
import { type BlockDetail, JobBlock } from "@/components/schedule/board/JobBlock";
import { NowLine } from "@/components/schedule/board/NowLine";
import type { Workday } from "@/components/schedule/useScheduleQuery";
import { Column } from "@/components/ui/Flex";
import { assignLanes } from "@/lib/domain/schedule";
import { joinDetails } from "@/lib/i18n/formatters";
import { spacing } from "@/lib/theme/metrics";

interface TimelineColumnProps {
  title: string;
  workday: Workday;
  hourLabels: string[];
  hourHeight: number;
  detail: BlockDetail;
}

export const TimelineColumn = memo(function TimelineColumn(props: TimelineColumnProps) {
  const { title, workday, hourLabels, hourHeight, detail } = props;
  return (
    <Column fill style={styles.column}>
      {hourLabels.map((hourLabel, hour) => (
        <EmptySlot
          key={hour}
          workday={workday}
          minuteOfDay={hour * 60}
          description={joinDetails(title, hourLabel)}
          style={{ height: hourHeight }}
        />
      ))}
      {assignLanes(workday.segments).map((block) => {
        const top = (block.startMinute / 60) * hourHeight;
        const height = (block.bottomMinute / 60) * hourHeight - top;
        const widthPct = 100 / block.laneCount;
        const isNarrow = block.laneCount > (detail === "all" ? 3 : 1);
        return (
          <View
            key={block.job.id}
            style={[styles.block, { top, height, left: `${block.laneIndex * widthPct}%`, width: `${widthPct}%` }]}
          >
            <JobBlock segment={block} height={height} detail={isNarrow ? "none" : detail} />
          </View>
        );
      })}
      <NowLine day={workday.day} hourHeight={hourHeight} />
    </Column>
  );
});

const styles = StyleSheet.create({
  // Leaves room for a block that starts just before midnight.
  column: { paddingBottom: spacing.xl },
  block: { position: "absolute", paddingLeft: 2, paddingRight: 2 },
});

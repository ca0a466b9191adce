import { TextInput } from "react-native";
import Animated, { type DerivedValue, useAnimatedProps } from "react-native-reanimated";

import type { DragSession } from "@/components/schedule/drag/DragContext";
import { type CalendarDate, getClockTimeAt, listWeekDates } from "@/lib/domain/dates";
import type { DropTarget } from "@/lib/domain/dragGeometry";
import { SNAP_MINUTES } from "@/lib/domain/schedule";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { createStyles } from "@/lib/theme/theme";
import { fonts } from "@/lib/theme/typography";

export const DROP_LABEL_HEIGHT = 28;

// A TextInput's native `text` prop can change on the UI thread. A Text's children cannot.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface DropLabelProps {
  session: DragSession;
  date: CalendarDate;
  target: DerivedValue<DropTarget | null>;
}

/** Names the time or day that the dragged job would get. It sits above the card, clear of the finger. */
export function DropLabel({ session: { job, geometry }, date, target }: DropLabelProps) {
  const { formatDay, formatClockTime } = useFormatters();
  const { hourHeight, rowOffsets } = geometry.layout;

  function formatRowTimes(rowIndex: number): string {
    const start = formatClockTime(getClockTimeAt(rowIndex * SNAP_MINUTES));
    const end = formatClockTime(getClockTimeAt(rowIndex * SNAP_MINUTES + job.durationMin));
    return t("schedule.timeRange", { start, end });
  }

  const dayLabels = listWeekDates(date).map(formatDay);
  const rowLabels = hourHeight === null ? dayLabels : rowOffsets.map((_, rowIndex) => formatRowTimes(rowIndex));
  const unscheduledLabel = t("schedule.unscheduled.title");
  const cancelLabel = t("schedule.releaseToCancel");

  const animatedProps = useAnimatedProps(() => {
    const currentTarget = target.get();
    let text: string | undefined = cancelLabel;
    if (currentTarget?.kind === "cell") text = rowLabels[currentTarget.rowIndex];
    if (currentTarget?.kind === "day") text = dayLabels[currentTarget.dayIndex];
    if (currentTarget?.kind === "unscheduled") text = unscheduledLabel;
    return { text, defaultValue: text };
  });

  return (
    <AnimatedTextInput
      editable={false}
      allowFontScaling={false}
      animatedProps={animatedProps}
      style={useStyles().label}
    />
  );
}

const useStyles = createStyles((colors) => ({
  label: {
    height: DROP_LABEL_HEIGHT,
    padding: 0,
    fontFamily: fonts.bold,
    fontSize: 13,
    textAlign: "center",
    color: colors.onPrimary,
    backgroundColor: colors.primary,
  },
}));

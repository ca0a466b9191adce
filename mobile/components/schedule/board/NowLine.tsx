import { View } from "react-native";

import { getMinuteOfDay, type ZonedDay } from "@/lib/domain/dates";
import { useNow } from "@/lib/hooks/useNow";
import { createStyles } from "@/lib/theme/theme";

interface NowLineProps {
  day: ZonedDay;
  hourHeight: number;
  /** The `line` is translucent, so that the text it crosses stays readable. The `marker` is for the gutter. */
  shape?: "line" | "marker";
}

/** Renders nothing unless `day` is today. */
export function NowLine({ day, hourHeight, shape = "line" }: NowLineProps) {
  const styles = useStyles();
  const now = useNow();
  if (now < day.startMs || now >= day.endMs) return null;
  return <View style={[styles.base, styles[shape], { top: (getMinuteOfDay(now, day) / 60) * hourHeight }]} />;
}

const useStyles = createStyles((colors) => ({
  base: { position: "absolute", right: 0, backgroundColor: colors.danger, pointerEvents: "none" },
  line: { left: 0, height: 2, marginTop: -1, opacity: 0.35 },
  marker: { width: 5, height: 12, marginTop: -6 },
}));

import { View } from "react-native";

import { getMinuteOfDay, type ZonedDay } from "@/lib/domain/dates";
import { useNow } from "@/lib/hooks/useNow";
import { createStyles } from "@/lib/theme/theme";

/** Renders nothing unless `day` is today. */
export function NowLine({ day, hourHeight }: { day: ZonedDay; hourHeight: number }) {
  const styles = useStyles();
  const now = useNow();
  if (now < day.startMs || now >= day.endMs) return null;
  return <View style={[styles.line, { top: (getMinuteOfDay(now, day) / 60) * hourHeight - 1 }]} />;
}

const useStyles = createStyles((colors) => ({
  line: { position: "absolute", left: 0, right: 0, height: 2, backgroundColor: colors.danger, pointerEvents: "none" },
}));

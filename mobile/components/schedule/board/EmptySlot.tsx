import { type StyleProp, View, type ViewStyle } from "react-native";

import { openNewJobAt } from "@/components/schedule/openNewJob";
import type { Workday } from "@/components/schedule/useScheduleQuery";
import { Touchable } from "@/components/ui/Touchable";
import { findFreeMinute, SNAP_MINUTES } from "@/lib/domain/schedule";
import { t } from "@/lib/i18n";
import { useHasPermission } from "@/lib/queries/account";
import { createStyles } from "@/lib/theme/theme";

interface EmptySlotProps {
  workday: Workday;
  minuteOfDay: number;
  /** Names the slot for a screen reader. */
  description: string;
  style: StyleProp<ViewStyle>;
}

/** A grid cell behind the jobs. A dispatcher's tap starts a job at the first free time from `minuteOfDay`. */
export function EmptySlot({ workday, minuteOfDay, description, style }: EmptySlotProps) {
  const slotStyle = [useStyles().slot, style];
  if (!useHasPermission("dispatch_jobs")) return <View style={slotStyle} />;
  return (
    <Touchable
      aria-label={t("schedule.addJobAt", { slot: description })}
      onPress={() => openNewJobAt(workday, findFreeMinute(workday.segments, minuteOfDay, SNAP_MINUTES))}
      style={slotStyle}
    >
      {null}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  slot: { borderLeftWidth: 1, borderBottomWidth: 1, borderColor: colors.divider },
}));

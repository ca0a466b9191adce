import { View, type ViewStyle } from "react-native";

import type { ColorName } from "@/lib/theme/colors";
import { createStyles, useColors } from "@/lib/theme/theme";

interface MeterProps {
  fraction: number;
  color?: ColorName;
  style?: ViewStyle;
}

/** A horizontal bar filled to `fraction`, from 0 to 1. It is decorative: show the value as text beside it. */
export function Meter({ fraction, color = "emphasis", style }: MeterProps) {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  return (
    <View style={[styles.track, style]} aria-hidden>
      <View style={{ width: `${fraction * 100}%`, backgroundColor }} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { flexDirection: "row", height: 8, backgroundColor: colors.neutralTint },
}));

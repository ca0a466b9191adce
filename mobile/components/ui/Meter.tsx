import { View } from "react-native";

import type { ColorName } from "@/lib/theme/colors";
import { createStyles, useColors } from "@/lib/theme/theme";

/** A horizontal bar filled to `fraction`, from 0 to 1. It is decorative: show the value as text beside it. */
export function Meter({ fraction, color = "emphasis" }: { fraction: number; color?: ColorName }) {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  return (
    <View style={styles.track} aria-hidden>
      <View style={{ width: `${fraction * 100}%`, backgroundColor }} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { flexDirection: "row", height: 8, backgroundColor: colors.neutralTint },
}));

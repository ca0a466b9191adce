import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

/** A bar and its caption, inside a `SummaryPanel`. */
export function PanelProgress({ value, total, label }: { value: number; total: number; label: string }) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.track}>
        <View style={[styles.bar, { flex: value }]} />
        <View style={{ flex: Math.max(total - value, 0) }} />
      </View>
      <Text variant="secondary" color="onPanelSecondary" aria-live="polite">
        {label}
      </Text>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: "row",
    height: 4,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    backgroundColor: colors.panelTrack,
  },
  bar: { backgroundColor: colors.primary },
}));

import { Meter } from "@/components/ui/Meter";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

/** A bar and its caption, inside a `SummaryPanel`. */
export function PanelProgress({ value, total, label }: { value: number; total: number; label: string }) {
  const styles = useStyles();
  return (
    <>
      <Meter fraction={Math.min(value / total, 1)} color="primary" style={styles.track} />
      <Text variant="secondary" color="onPanelSecondary" aria-live="polite">
        {label}
      </Text>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 4, marginTop: spacing.md, marginBottom: spacing.xs, backgroundColor: colors.panelTrack },
}));

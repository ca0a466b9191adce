import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { STATUS_TONES } from "@/components/ui/StatusBadges";
import { Text } from "@/components/ui/Text";
import type { JobStatus } from "@/lib/api/schema.generated";
import { MIN_TOUCH_SIZE, spacing } from "@/lib/theme/metrics";
import { createStyles, useColors } from "@/lib/theme/theme";

const STOP_SIZE = 32;
const ADDRESS_PIN_SIZE = 40;

export function StopMarker({ text, status, isSelected }: { text: string; status: JobStatus; isSelected?: boolean }) {
  const styles = useStyles();
  const backgroundColor = useColors()[STATUS_TONES[status]];
  return (
    <View collapsable={false} style={[styles.touchTarget, isSelected && styles.selected]}>
      <View style={[styles.stop, { backgroundColor }]}>
        <Text variant="rowAmount" color="surface" allowFontScaling={false} numberOfLines={1}>
          {text}
        </Text>
      </View>
    </View>
  );
}

export function PositionMarker() {
  const styles = useStyles();
  return (
    <View style={[styles.stop, styles.position]}>
      <Icon name="navigate" size={16} color="primary" />
    </View>
  );
}

export function AddressMarker() {
  return (
    <View collapsable={false} style={useStyles().addressPin}>
      <Icon name="location-sharp" size={ADDRESS_PIN_SIZE} color="danger" />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  touchTarget: { padding: (MIN_TOUCH_SIZE - STOP_SIZE) / 2 },
  selected: { backgroundColor: colors.primary },
  stop: {
    minWidth: STOP_SIZE,
    height: STOP_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  position: { backgroundColor: colors.panel, borderColor: colors.primary },
  // Markers are centered on their coordinates, so the padding puts the pin's tip there.
  addressPin: { paddingBottom: ADDRESS_PIN_SIZE },
}));

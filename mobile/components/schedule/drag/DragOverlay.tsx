import { selectionAsync } from "expo-haptics";
import { View } from "react-native";
import Animated, { useAnimatedReaction, useAnimatedStyle, useDerivedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { type DragSession, useDragController } from "@/components/schedule/drag/DragContext";
import { DROP_LABEL_HEIGHT, DropLabel } from "@/components/schedule/drag/DropLabel";
import { useEdgeScroll } from "@/components/schedule/drag/useEdgeScroll";
import { Text } from "@/components/ui/Text";
import type { CalendarDate } from "@/lib/domain/dates";
import { clamp, findDropTarget, getColumnWidth } from "@/lib/domain/dragGeometry";
import { CONTROL_HEIGHT, FLOATING_SHADOW, spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

const MIN_LABEL_WIDTH = 156;
const MIN_CARD_WIDTH = 96;
const MAX_CARD_WIDTH = 240;

/** The card under the finger, and the outline of where it would land. Mounted only during a drag. */
export function DragOverlay({ session, date }: { session: DragSession; date: CalendarDate }) {
  const styles = useStyles();
  const { pointer, scrollX, scrollY } = useDragController();
  const { job, geometry, rootFrame } = session;
  const cardWidth = clamp(getColumnWidth(geometry), MIN_CARD_WIDTH, MAX_CARD_WIDTH);
  const labelWidth = Math.max(cardWidth, MIN_LABEL_WIDTH);
  const cardHeight = Math.max(CONTROL_HEIGHT, (job.durationMin / 60) * (geometry.layout.hourHeight ?? 0));
  const target = useDerivedValue(() => findDropTarget(geometry, pointer.get(), { x: scrollX.get(), y: scrollY.get() }));
  useEdgeScroll(geometry);

  useAnimatedReaction(
    () => JSON.stringify(target.get(), ["kind", "columnIndex", "rowIndex", "dayIndex"]),
    (targetKey, previousKey) => {
      if (previousKey !== null && targetKey !== previousKey) scheduleOnRN(selectionAsync);
    },
  );

  const outlineStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = target.get()?.frame ?? { x: 0, y: 0, width: 0, height: 0 };
    const transform = [{ translateX: x - rootFrame.x }, { translateY: y - rootFrame.y }];
    return { opacity: width > 0 ? 1 : 0, width, height, transform };
  });

  const cardStyle = useAnimatedStyle(() => {
    const { x, y, grabOffsetY } = pointer.get();
    const translateX = clamp(x - rootFrame.x - labelWidth / 2, 0, rootFrame.width - labelWidth);
    const translateY = Math.max(0, y - rootFrame.y - grabOffsetY - DROP_LABEL_HEIGHT);
    return { transform: [{ translateX }, { translateY }] };
  });

  return (
    <View style={styles.overlay} testID="drag-overlay" aria-hidden>
      <Animated.View style={[styles.outline, outlineStyle]} />
      <Animated.View style={[styles.card, { width: labelWidth }, cardStyle]}>
        <DropLabel session={session} date={date} target={target} />
        <View style={[styles.details, { width: cardWidth, height: cardHeight }]}>
          <Text variant="caption" numberOfLines={1}>
            {job.customer.name}
          </Text>
          <Text variant="secondary" color="info" numberOfLines={1}>
            {job.title}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  outline: {
    position: "absolute",
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: colors.accent,
    backgroundColor: colors.pressed,
  },
  card: { position: "absolute" },
  details: {
    alignSelf: "center",
    boxShadow: FLOATING_SHADOW,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.infoTint,
    borderWidth: 2,
    borderTopWidth: 0,
    borderColor: colors.primary,
  },
}));

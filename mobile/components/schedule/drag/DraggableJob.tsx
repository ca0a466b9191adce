import { router } from "expo-router";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";

import { useDragController } from "@/components/schedule/drag/DragContext";
import { Touchable } from "@/components/ui/Touchable";
import type { JobSummary } from "@/lib/api/schema.generated";
import type { DragPointer } from "@/lib/domain/dragGeometry";
import { isMovable } from "@/lib/domain/schedule";

const LONG_PRESS_MS = 300;
const MIN_DRAG_DISTANCE = 8;

interface DraggableJobProps {
  job: JobSummary;
  /** What a screen reader announces. */
  label?: string;
  /** Where the finger holds the dragged card. Defaults to where it touched this view. */
  grabOffsetY?: number;
  isLocked?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens `job` on a tap, and drags it after a long press. The gesture's callbacks run on the UI thread. */
export function DraggableJob({ job, label, grabOffsetY, isLocked, style, children }: DraggableJobProps) {
  const { isEnabled, pointer, startDrag, finishDrag, cancelDrag } = useDragController();
  const [isDragging, setIsDragging] = useState(false);

  // A live update can unmount the job mid-drag, and its gesture then never ends.
  const endSession = useEffectEvent(cancelDrag);
  useEffect(() => (isDragging ? () => endSession() : undefined), [isDragging]);

  function handleStart() {
    setIsDragging(true);
    void startDrag(job);
  }

  function handleEnd(finalPointer: DragPointer, isReleased: boolean) {
    if (isReleased) void finishDrag(job, finalPointer).finally(() => setIsDragging(false));
    else setIsDragging(false);
  }

  function openJob() {
    if (!isDragging) router.push(`/jobs/${job.id}`);
  }

  const gesture = Gesture.Pan()
    .withTestId(`drag-${job.id}`)
    .enabled(isEnabled && isMovable(job) && !isLocked)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart((event) => {
      pointer.set({ x: event.absoluteX, y: event.absoluteY, grabOffsetY: grabOffsetY ?? event.y, hasMoved: false });
      scheduleOnRN(handleStart);
    })
    .onUpdate((event) => {
      const previous = pointer.get();
      const hasMoved = previous.hasMoved || Math.hypot(event.translationX, event.translationY) >= MIN_DRAG_DISTANCE;
      pointer.set({ x: event.absoluteX, y: event.absoluteY, grabOffsetY: previous.grabOffsetY, hasMoved });
    })
    .onEnd((_event, isReleased) => {
      const finalPointer = pointer.get();
      // Clearing hasMoved stops edge scrolling before the JS thread reads the scroll offsets.
      pointer.set({ ...finalPointer, hasMoved: false });
      scheduleOnRN(handleEnd, finalPointer, isReleased);
    });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.fill, isDragging && styles.dragging]}>
        <Touchable aria-label={label} onPress={openJob} style={[styles.fill, style]}>
          {children}
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1, flexShrink: 1 }, dragging: { opacity: 0.35 } });

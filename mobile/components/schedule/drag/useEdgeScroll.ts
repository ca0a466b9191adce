import { scrollTo, useFrameCallback } from "react-native-reanimated";

import { useDragController } from "@/components/schedule/drag/DragContext";
import { calculateEdgeScroll, type DragGeometry } from "@/lib/domain/dragGeometry";

/** Scrolls the board on the UI thread while the pointer is near one of its edges. */
export function useEdgeScroll(geometry: DragGeometry): void {
  const { pointer, scrollX, scrollY, horizontalScrollRef, verticalScrollRef } = useDragController();

  useFrameCallback(({ timeSincePreviousFrame }) => {
    const scroll = { x: scrollX.get(), y: scrollY.get() };
    const { x, y } = calculateEdgeScroll(geometry, pointer.get(), scroll, timeSincePreviousFrame ?? 0);
    if (x !== scroll.x) {
      scrollX.set(x);
      scrollTo(horizontalScrollRef, x, 0, false);
    }
    if (y !== scroll.y) {
      scrollY.set(y);
      scrollTo(verticalScrollRef, 0, y, false);
    }
  });
}

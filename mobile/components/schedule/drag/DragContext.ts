import { createContext, type RefObject, use } from "react";
import type { View } from "react-native";
import type Animated from "react-native-reanimated";
import type { AnimatedRef, SharedValue } from "react-native-reanimated";

import type { JobSummary } from "@/lib/api/schema.generated";
import type { DragGeometry, DragPointer, Frame } from "@/lib/domain/dragGeometry";

/** What stays constant from pick-up to drop. */
export interface DragSession {
  job: JobSummary;
  geometry: DragGeometry;
  rootFrame: Frame;
}

/** Everything that changes during a drag is a shared value, so a drag renders nothing between pick-up and drop. */
export interface DragController {
  isEnabled: boolean;
  pointer: SharedValue<DragPointer>;
  scrollX: SharedValue<number>;
  scrollY: SharedValue<number>;
  horizontalScrollRef: AnimatedRef<Animated.ScrollView>;
  verticalScrollRef: AnimatedRef<Animated.ScrollView>;
  boardRef: RefObject<View | null>;
  weekStripRef: RefObject<View | null>;
  unscheduledRef: RefObject<View | null>;
  startDrag: (job: JobSummary) => Promise<void>;
  finishDrag: (job: JobSummary, pointer: DragPointer) => Promise<void>;
  cancelDrag: () => void;
}

export const DragContext = createContext<DragController | null>(null);

export function useDragController(): DragController {
  const controller = use(DragContext);
  if (!controller) throw new Error("useDragController was called outside DragProvider.");
  return controller;
}

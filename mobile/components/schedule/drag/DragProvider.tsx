import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { type ReactNode, type RefObject, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedRef, useSharedValue } from "react-native-reanimated";

import { DragContext, type DragController, type DragSession } from "@/components/schedule/drag/DragContext";
import { DragOverlay } from "@/components/schedule/drag/DragOverlay";
import { JobMenuSheet } from "@/components/schedule/JobMenuSheet";
import type { JobSummary } from "@/lib/api/schema.generated";
import type { CalendarDate } from "@/lib/domain/dates";
import {
  type BoardLayout,
  type DragPointer,
  type DropTarget,
  findDropTarget,
  type Frame,
} from "@/lib/domain/dragGeometry";
import { showError } from "@/lib/hooks/useAction";

interface DragProviderProps {
  /** Null disables dragging. */
  layout: BoardLayout | null;
  /** Any date of the week on screen. */
  date: CalendarDate;
  onDrop: (job: JobSummary, target: DropTarget) => Promise<void>;
  children: ReactNode;
}

function measureFrame({ current: view }: RefObject<View | null>): Promise<Frame | null> {
  if (!view) return Promise.resolve(null);
  return new Promise((resolve) => view.measure((_x, _y, width, height, x, y) => resolve({ x, y, width, height })));
}

/** Runs the drags of the `DraggableJob`s inside it. A long press that ends without moving opens the job's menu. */
export function DragProvider({ layout, date, onDrop, children }: DragProviderProps) {
  const [session, setSession] = useState<DragSession | null>(null);
  const [menuJob, setMenuJob] = useState<JobSummary | null>(null);
  const pointer = useSharedValue({ x: 0, y: 0, grabOffsetY: 0, hasMoved: false });
  const scrollX = useSharedValue(0);
  const scrollY = useSharedValue(0);
  const horizontalScrollRef = useAnimatedRef<Animated.ScrollView>();
  const verticalScrollRef = useAnimatedRef<Animated.ScrollView>();
  const rootRef = useRef<View>(null);
  const boardRef = useRef<View>(null);
  const weekStripRef = useRef<View>(null);
  const unscheduledRef = useRef<View>(null);

  const controller = useMemo((): DragController => {
    async function measureSession(job: JobSummary): Promise<DragSession | null> {
      const refs = [rootRef, boardRef, weekStripRef, unscheduledRef];
      const [rootFrame, board, stripFrame = null, unscheduled = null] = await Promise.all(refs.map(measureFrame));
      if (!layout || !rootFrame || !board) return null;
      // A drop on the week strip keeps the assignee, so it needs a job that has one.
      const weekStrip = job.assigneeId ? stripFrame : null;
      return { job, rootFrame, geometry: { layout, durationMin: job.durationMin, board, weekStrip, unscheduled } };
    }

    async function startDrag(job: JobSummary) {
      void impactAsync(ImpactFeedbackStyle.Medium);
      setSession(await measureSession(job));
    }

    async function finishDrag(job: JobSummary, finalPointer: DragPointer) {
      const scroll = { x: scrollX.get(), y: scrollY.get() };
      const finalSession = await measureSession(job);
      setSession(null);
      if (!finalPointer.hasMoved) return setMenuJob(job);
      const target = finalSession && findDropTarget(finalSession.geometry, finalPointer, scroll);
      if (!target) return;
      void impactAsync(ImpactFeedbackStyle.Light);
      onDrop(job, target).catch(showError);
    }

    return {
      isEnabled: layout !== null,
      pointer,
      scrollX,
      scrollY,
      horizontalScrollRef,
      verticalScrollRef,
      boardRef,
      weekStripRef,
      unscheduledRef,
      startDrag,
      finishDrag,
      cancelDrag: () => setSession(null),
    };
  }, [layout, onDrop, pointer, scrollX, scrollY, horizontalScrollRef, verticalScrollRef]);

  return (
    <DragContext value={controller}>
      <View ref={rootRef} collapsable={false} style={styles.root}>
        {children}
        {session && layout && <DragOverlay session={session} date={date} />}
      </View>
      {menuJob && <JobMenuSheet job={menuJob} onClose={() => setMenuJob(null)} />}
    </DragContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, flexDirection: "row" } });

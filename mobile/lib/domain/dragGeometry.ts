// These functions run on the UI thread. A worklet captures what it calls, so callees are defined first.

export const GUTTER_WIDTH = 52;
const EDGE_SIZE = 48;
const MAX_SCROLL_POINTS_PER_MS = 0.6;

/** A rectangle in page coordinates. */
export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface DragPointer extends Point {
  /** The distance from the dragged card's top edge to the pointer. */
  grabOffsetY: number;
  hasMoved: boolean;
}

/** The columns share the width right of the gutter, and scroll if that is under `minColumnWidth` each. */
export interface BoardLayout {
  columnCount: number;
  minColumnWidth: number;
  /** The top of each row, then the bottom of the last. */
  rowOffsets: number[];
  /** Null if the rows are days rather than times. */
  hourHeight: number | null;
}

export interface DragGeometry {
  layout: BoardLayout;
  durationMin: number;
  board: Frame;
  weekStrip: Frame | null;
  unscheduled: Frame | null;
}

export type DropTarget = { frame: Frame } & (
  { kind: "cell"; columnIndex: number; rowIndex: number } | { kind: "day"; dayIndex: number } | { kind: "unscheduled" }
);

export function clamp(value: number, min: number, max: number): number {
  "worklet";
  return Math.max(min, Math.min(value, max));
}

function containsPoint(frame: Frame, { x, y }: Point): boolean {
  "worklet";
  return x >= frame.x && x < frame.x + frame.width && y >= frame.y && y < frame.y + frame.height;
}

function intersectFrames(first: Frame, second: Frame): Frame {
  "worklet";
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const right = Math.min(first.x + first.width, second.x + second.width);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  return { x, y, width: Math.max(0, right - x), height: Math.max(0, bottom - y) };
}

function getViewport({ board }: DragGeometry): Frame {
  "worklet";
  return { x: board.x + GUTTER_WIDTH, y: board.y, width: board.width - GUTTER_WIDTH, height: board.height };
}

export function getColumnWidth(geometry: DragGeometry): number {
  "worklet";
  return Math.max(geometry.layout.minColumnWidth, getViewport(geometry).width / geometry.layout.columnCount);
}

function findCellTarget(geometry: DragGeometry, pointer: DragPointer, scroll: Point): DropTarget {
  "worklet";
  const { columnCount, rowOffsets, hourHeight } = geometry.layout;
  const viewport = getViewport(geometry);
  const origin = { x: viewport.x - scroll.x, y: viewport.y - scroll.y };
  const width = getColumnWidth(geometry);
  const columnIndex = clamp(Math.floor((Math.max(pointer.x, viewport.x) - origin.x) / width), 0, columnCount - 1);

  // On a timeline the card's top edge snaps to the nearest row. Otherwise the row under the pointer counts.
  const halfRowHeight = (rowOffsets[1] ?? 0) / 2;
  const offsetY = pointer.y - origin.y + (hourHeight === null ? 0 : halfRowHeight - pointer.grabOffsetY);
  const rowIndex = clamp(rowOffsets.filter((offset) => offset <= offsetY).length - 1, 0, rowOffsets.length - 2);

  const rowTop = rowOffsets[rowIndex] ?? 0;
  const rowHeight = (rowOffsets[rowIndex + 1] ?? 0) - rowTop;
  const height = hourHeight === null ? rowHeight : (geometry.durationMin / 60) * hourHeight;
  const frame = { x: origin.x + columnIndex * width, y: origin.y + rowTop, width, height };
  return { kind: "cell", columnIndex, rowIndex, frame: intersectFrames(frame, viewport) };
}

export function findDropTarget(geometry: DragGeometry, pointer: DragPointer, scroll: Point): DropTarget | null {
  "worklet";
  const { board, weekStrip, unscheduled } = geometry;
  if (unscheduled && containsPoint(unscheduled, pointer)) return { kind: "unscheduled", frame: unscheduled };
  if (weekStrip && containsPoint(weekStrip, pointer)) {
    const width = weekStrip.width / 7;
    const dayIndex = Math.floor((pointer.x - weekStrip.x) / width);
    const frame = { x: weekStrip.x + dayIndex * width, y: weekStrip.y, width, height: weekStrip.height };
    return { kind: "day", dayIndex, frame };
  }
  return containsPoint(board, pointer) ? findCellTarget(geometry, pointer, scroll) : null;
}

/** In points per millisecond: negative near the start of `length`, positive near its end, and otherwise 0. */
function getEdgeVelocity(position: number, length: number): number {
  "worklet";
  const startDepth = clamp(1 - position / EDGE_SIZE, 0, 1);
  const endDepth = clamp(1 - (length - position) / EDGE_SIZE, 0, 1);
  return (endDepth * endDepth - startDepth * startDepth) * MAX_SCROLL_POINTS_PER_MS;
}

/** The board's scroll offset after `pointer` has been held for `elapsedMs`. */
export function calculateEdgeScroll(geometry: DragGeometry, pointer: DragPointer, scroll: Point, elapsedMs: number) {
  "worklet";
  if (!pointer.hasMoved || !containsPoint(geometry.board, pointer)) return scroll;
  const { columnCount, rowOffsets } = geometry.layout;
  const viewport = getViewport(geometry);
  const maxX = columnCount * getColumnWidth(geometry) - viewport.width;
  const maxY = (rowOffsets[rowOffsets.length - 1] ?? 0) - viewport.height;
  return {
    x: clamp(scroll.x + getEdgeVelocity(pointer.x - viewport.x, viewport.width) * elapsedMs, 0, maxX),
    y: clamp(scroll.y + getEdgeVelocity(pointer.y - viewport.y, viewport.height) * elapsedMs, 0, maxY),
  };
}

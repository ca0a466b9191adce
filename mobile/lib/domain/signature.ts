export type Point = [x: number, y: number];
export type Strokes = Point[][];

export interface PadSize {
  width: number;
  height: number;
}

// The server's limits.
const MAX_COORDINATE = 1000;
const MAX_POINT_COUNT = 10_000;
const VIEW_BOX_MARGIN = 12;

/** Stroke units per screen point. Both axes share it, so a signature keeps its aspect ratio. */
export function getPadScale({ width, height }: PadSize): number {
  return MAX_COORDINATE / Math.max(width, height, 1);
}

/** Converts a touch to stroke units. A touch outside the pad is clamped to its edge. */
export function toStrokePoint({ x, y }: { x: number; y: number }, padSize: PadSize): Point {
  const toCoordinate = (value: number, maxValue: number) =>
    Math.round(Math.min(Math.max(value, 0), maxValue) * getPadScale(padSize));
  return [toCoordinate(x, padSize.width), toCoordinate(y, padSize.height)];
}

function isAtPointLimit(strokes: Strokes): boolean {
  return strokes.reduce((pointCount, stroke) => pointCount + stroke.length, 0) >= MAX_POINT_COUNT;
}

export function startStroke(strokes: Strokes, point: Point): Strokes {
  return isAtPointLimit(strokes) ? strokes : [...strokes, [point]];
}

export function extendStroke(strokes: Strokes, point: Point): Strokes {
  return isAtPointLimit(strokes) ? strokes : [...strokes.slice(0, -1), [...(strokes.at(-1) ?? []), point]];
}

/** Whether a stroke has two distinct points. Dots alone are not a signature. */
export function hasLine(strokes: Strokes): boolean {
  return strokes.some((stroke) => new Set(stroke.map(String)).size > 1);
}

export function toStrokesPath(strokes: Strokes): string {
  // The zero-length `h0` segment makes a single-point stroke visible as a dot.
  return strokes.map((stroke) => `M${stroke.join("L")}h0`).join("");
}

/** The SVG viewBox that crops to `strokes`. */
export function getStrokesViewBox(strokes: Strokes): string {
  const xValues = strokes.flat().map(([x]) => x);
  const yValues = strokes.flat().map(([, y]) => y);
  const left = Math.min(...xValues) - VIEW_BOX_MARGIN;
  const top = Math.min(...yValues) - VIEW_BOX_MARGIN;
  return [left, top, Math.max(...xValues) + VIEW_BOX_MARGIN - left, Math.max(...yValues) + VIEW_BOX_MARGIN - top].join(
    " ",
  );
}

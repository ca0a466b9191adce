export type Point = [x: number, y: number];
export type Strokes = Point[][];

interface PadSize {
  width: number;
  height: number;
}

// The server's limits.
const MAX_COORDINATE = 1000;
const MAX_POINT_COUNT = 10_000;
const VIEW_BOX_MARGIN = 12;

/** The height of the pad's signing line, as a fraction of the pad's height from its top. */
export const BASELINE_RATIO = 0.68;

/**
 * Maps screen points to stroke units. Both axes share `scale`, so a signature keeps its aspect ratio. The offsets
 * fix the center of the signing line, so a signature stays on it when the pad rotates.
 */
function getPadTransform({ width, height }: PadSize) {
  const scale = MAX_COORDINATE / Math.max(width, height, 1);
  return { scale, left: (MAX_COORDINATE - width * scale) / 2, top: (MAX_COORDINATE - height * scale) * BASELINE_RATIO };
}

export function getPadViewBox(padSize: PadSize): string {
  const { scale, left, top } = getPadTransform(padSize);
  return [left, top, padSize.width * scale, padSize.height * scale].map(Math.round).join(" ");
}

/** Converts a touch to stroke units. A touch outside the pad is clamped to its edge. */
export function toStrokePoint({ x, y }: { x: number; y: number }, padSize: PadSize): Point {
  const { scale, left, top } = getPadTransform(padSize);
  const toUnits = (value: number, maxValue: number) => Math.min(Math.max(value, 0), maxValue) * scale;
  return [Math.round(left + toUnits(x, padSize.width)), Math.round(top + toUnits(y, padSize.height))];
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

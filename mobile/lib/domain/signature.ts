export type Point = [x: number, y: number];
export type Strokes = Point[][];

const VIEW_BOX_MARGIN = 12;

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

import { BASELINE_RATIO, extendStroke, hasLine, startStroke, toStrokePoint } from "@/lib/domain/signature";

const PAD_SIZE = { width: 250, height: 500 };

test("a square on the pad is a square in stroke units", () => {
  const [left, top] = toStrokePoint({ x: 0, y: 0 }, PAD_SIZE);
  const [right, bottom] = toStrokePoint({ x: 100, y: 100 }, PAD_SIZE);

  expect([right - left, bottom - top]).toEqual([200, 200]);
});

test("the center of the signing line keeps its coordinates when the pad rotates", () => {
  const portraitPoint = toStrokePoint({ x: 125, y: 500 * BASELINE_RATIO }, PAD_SIZE);
  const landscapePoint = toStrokePoint({ x: 250, y: 250 * BASELINE_RATIO }, { width: 500, height: 250 });

  expect(landscapePoint).toEqual(portraitPoint);
});

test("a touch outside the pad is clamped to its edge", () => {
  expect(toStrokePoint({ x: -40, y: 900 }, PAD_SIZE)).toEqual([250, 1000]);
});

test("dots alone hold no line", () => {
  const dots = startStroke(extendStroke(startStroke([], [5, 5]), [5, 5]), [9, 9]);

  expect(hasLine(dots)).toBe(false);
});

test("a signature stops growing at 10,000 points", () => {
  const strokes = [Array.from({ length: 10_000 }, () => [1, 1])];

  expect(extendStroke(startStroke(strokes, [2, 2]), [3, 3]).flat()).toHaveLength(10_000);
});

import { calculateEdgeScroll, findDropTarget, GUTTER_WIDTH } from "@/lib/domain/dragGeometry";

// Fifteen columns of 100 points, three of them in view, at one point a minute.
const GEOMETRY = {
  layout: {
    columnCount: 15,
    minColumnWidth: 100,
    rowOffsets: Array.from({ length: 97 }, (_, index) => index * 15),
    hourHeight: 60,
  },
  durationMin: 60,
  weekStrip: { x: 0, y: -50, width: 350, height: 50 },
  board: { x: -GUTTER_WIDTH, y: 0, width: GUTTER_WIDTH + 300, height: 500 },
  unscheduled: { x: 0, y: 500, width: 300, height: 50 },
};
const SCROLL = { x: 200, y: 480 };

const buildPointer = (x, y, fields = {}) => ({ x, y, grabOffsetY: 0, hasMoved: true, ...fields });

test.each([
  [67, "9:00", 36],
  [68, "9:15", 37],
])("a card whose top is %i minutes after 8:00 snaps to %s", (topY, _time, rowIndex) => {
  const pointer = buildPointer(50, topY + 20, { grabOffsetY: 20 });

  expect(findDropTarget(GEOMETRY, pointer, SCROLL)).toMatchObject({ rowIndex });
});

test("the column takes horizontal scrolling into account", () => {
  expect(findDropTarget(GEOMETRY, buildPointer(150, 100), SCROLL)).toMatchObject({ columnIndex: 3 });
});

test("a card above midnight lands on the first row", () => {
  const pointer = buildPointer(50, 5, { grabOffsetY: 50 });

  expect(findDropTarget(GEOMETRY, pointer, { x: 0, y: 0 })).toMatchObject({ rowIndex: 0 });
});

test("a pointer outside every drop zone has no target", () => {
  expect(findDropTarget(GEOMETRY, buildPointer(50, -80), SCROLL)).toBeNull();
});

test.each([
  ["top", buildPointer(150, 5), [0, -1]],
  ["bottom", buildPointer(150, 495), [0, 1]],
  ["left", buildPointer(5, 250), [-1, 0]],
  ["right", buildPointer(295, 250), [1, 0]],
  ["middle", buildPointer(150, 250), [0, 0]],
])("a pointer at the %s scrolls toward it", (_position, pointer, direction) => {
  const { x, y } = calculateEdgeScroll(GEOMETRY, pointer, SCROLL, 16);

  expect([Math.sign(x - SCROLL.x), Math.sign(y - SCROLL.y)]).toEqual(direction);
});

test("edge scrolling stops at the end of the content", () => {
  expect(calculateEdgeScroll(GEOMETRY, buildPointer(295, 495), SCROLL, 60_000)).toEqual({ x: 1200, y: 940 });
});

test("picking up a job at an edge does not scroll until it moves", () => {
  expect(calculateEdgeScroll(GEOMETRY, buildPointer(150, 495, { hasMoved: false }), SCROLL, 16)).toEqual(SCROLL);
});

/** Names what `worklet` captured too early, or captured as a function that cannot run on the UI thread. */
function listInvalidCaptures(worklet) {
  return Object.entries(worklet.__closure).flatMap(([name, value]) => {
    if (typeof value !== "function") return value === undefined ? [name] : [];
    return value.__workletHash ? listInvalidCaptures(value) : [name];
  });
}

test("the compiled worklets call only worklets that were declared before them", () => {
  expect([findDropTarget, calculateEdgeScroll].flatMap(listInvalidCaptures)).toEqual([]);
});

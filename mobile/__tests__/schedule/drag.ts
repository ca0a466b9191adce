import { act } from "@testing-library/react-native";
import { View } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { getHourHeight } from "@/components/schedule/board/board";
import { GUTTER_WIDTH } from "@/lib/domain/dragGeometry";

const COLUMNS_WIDTH = 700;
const BOARD_FRAME = { x: -GUTTER_WIDTH, y: 0, width: GUTTER_WIDTH + COLUMNS_WIDTH, height: 1600 };
const FRAMES_BY_TEST_ID = {
  "week-strip": { x: 0, y: -50, width: COLUMNS_WIDTH, height: 50 },
  unscheduled: { x: 0, y: 1600, width: COLUMNS_WIDTH, height: 50 },
};

export const UNSCHEDULED_POINT = { x: 100, y: 1620 };

/** Jest has no layout, so the drop zones get fixed frames, with the board scrolled to midnight. */
export function mockDropZones() {
  View.prototype.measure.mockImplementation(function (callback) {
    const { x, y, width, height } = FRAMES_BY_TEST_ID[this.props.testID] ?? BOARD_FRAME;
    callback(0, 0, width, height, x, y);
  });
}

export function getTimelinePoint(hour, { columnIndex = 0, columnCount = 1 } = {}) {
  return { x: ((columnIndex + 0.5) / columnCount) * COLUMNS_WIDTH, y: hour * getHourHeight([]) };
}

export function getWeekStripPoint(dayIndex) {
  return { x: ((dayIndex + 0.5) / 7) * COLUMNS_WIDTH, y: -25 };
}

/** Pans from the top edge of `job` to `point`. */
export async function dragJob(job, point, { distance = 100, finalState = State.END } = {}) {
  const position = { absoluteX: point.x, absoluteY: point.y, translationX: 0, translationY: distance };
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`drag-${job.id}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE, y: 0 },
      { state: State.ACTIVE, ...position },
      { state: finalState, ...position },
    ]),
  );
}

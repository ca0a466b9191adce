const KEY_STEP = 20;
const KEY_DIRECTIONS = { ArrowLeft: [-1, 0], ArrowRight: [1, 0], ArrowUp: [0, -1], ArrowDown: [0, 1] };

/** Draws on `svg` and keeps the strokes in `input` as JSON, in the coordinates of the viewBox. */
export function createSignaturePad(svg, input) {
  const { width, height } = svg.viewBox.baseVal;
  let strokes = JSON.parse(input.value);

  function renderStrokes() {
    input.value = JSON.stringify(strokes);
    svg.querySelector("path").setAttribute("d", strokes.map((stroke) => `M${stroke.join("L")}h0`).join(""));
  }

  function addPoint(x, y) {
    const clamp = (value, max) => Math.round(Math.min(Math.max(value, 0), max));
    strokes.at(-1).push([clamp(x, width), clamp(y, height)]);
    renderStrokes();
  }

  function addPointerPoint(event) {
    const point = new DOMPoint(event.clientX, event.clientY).matrixTransform(svg.getScreenCTM().inverse());
    addPoint(point.x, point.y);
  }

  svg.addEventListener("pointerdown", (event) => {
    if (!event.isPrimary) return;
    svg.setPointerCapture(event.pointerId);
    strokes.push([]);
    addPointerPoint(event);
  });

  svg.addEventListener("pointermove", (event) => {
    if (event.isPrimary && svg.hasPointerCapture(event.pointerId)) addPointerPoint(event);
  });

  svg.addEventListener("keydown", (event) => {
    const direction = KEY_DIRECTIONS[event.key];
    if (!direction) return;
    event.preventDefault();
    if (strokes.length === 0) strokes.push([[width / 4, height / 2]]);
    const [x, y] = strokes.at(-1).at(-1);
    addPoint(x + direction[0] * KEY_STEP, y + direction[1] * KEY_STEP);
  });

  renderStrokes();
  return {
    isEmpty: () => strokes.every((stroke) => new Set(stroke.map(String)).size < 2),
    clear() {
      strokes = [];
      renderStrokes();
    },
  };
}

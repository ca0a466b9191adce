from collections.abc import Sequence

MAX_COORDINATE = 1000
MAX_POINT_COUNT = 10_000
IMAGE_MARGIN = 12

Strokes = Sequence[Sequence[tuple[int, int]]]


def render_signature_svg(strokes: Strokes) -> str:
    """Draw `strokes` as an SVG image cropped to their bounding box."""
    x_values, y_values = zip(*(point for stroke in strokes for point in stroke), strict=True)
    left, top = min(x_values) - IMAGE_MARGIN, min(y_values) - IMAGE_MARGIN
    width, height = max(x_values) + IMAGE_MARGIN - left, max(y_values) + IMAGE_MARGIN - top
    # The zero-length `h0` segment makes a single-point stroke visible as a dot.
    path = "".join("M" + "L".join(f"{x} {y}" for x, y in stroke) + "h0" for stroke in strokes)
    return (
        f'<svg xmlns="http://www.w3.org/2000/svg" viewBox="{left} {top} {width} {height}">'
        f'<path d="{path}" fill="none" stroke="#1F2937" stroke-width="6" '
        'stroke-linecap="round" stroke-linejoin="round"/></svg>'
    )

import segno

from dayrig.schemas.qr_code import QrCode


def build_qr_code(text: str) -> QrCode:
    rows = list(segno.make_qr(text, error="M").matrix_iter())
    path = "".join(f"M{x} {y}h1v1h-1z" for y, row in enumerate(rows) for x, is_dark in enumerate(row) if is_dark)
    return QrCode(text=text, size=len(rows), path=path)

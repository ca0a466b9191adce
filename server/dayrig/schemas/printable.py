from dayrig.schemas.base import ResponseModel


class PrintableDocument(ResponseModel):
    """Self-contained HTML, which the phone turns into a PDF."""

    title: str
    html: str

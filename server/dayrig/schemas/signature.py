from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from dayrig.domain.signature import MAX_COORDINATE, MAX_POINT_COUNT
from dayrig.schemas.base import RequestModel, ResponseModel
from dayrig.schemas.fields import Name

Coordinate = Annotated[int, Field(ge=0, le=MAX_COORDINATE)]
Stroke = Annotated[list[tuple[Coordinate, Coordinate]], Field(min_length=1)]


def validate_strokes(strokes: list[Stroke]) -> list[Stroke]:
    if not any(len(set(stroke)) > 1 for stroke in strokes):
        raise ValueError("must hold a stroke with at least two distinct points")
    if sum(len(stroke) for stroke in strokes) > MAX_POINT_COUNT:
        raise ValueError(f"must hold at most {MAX_POINT_COUNT} points")
    return strokes


Strokes = Annotated[list[Stroke], AfterValidator(validate_strokes)]


class SignatureInput(RequestModel):
    signer_name: Name
    strokes: Strokes


class SignatureDetail(ResponseModel):
    id: UUID
    client_id: str | None
    signer_name: str
    strokes: list[list[tuple[int, int]]]
    image_url: str
    signed_at: datetime
    signed_version: int | None
    signed_total_minor: int

from typing import Any, Generic, Self, TypeVar

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from dayrig.domain.limits import MAX_PAGE_SIZE

ItemT = TypeVar("ItemT")


class RequestModel(BaseModel):
    """Unknown fields are refused, so a misspelled one is never dropped silently."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, extra="forbid")


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        validate_by_alias=False,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )

    @classmethod
    def from_record(cls, record: object, **overrides: object) -> Self:
        """Read each field from `overrides`, or else from the attribute of `record` with the same name."""
        attributes = {name: getattr(record, name) for name in cls.model_fields if name not in overrides}
        return cls.model_validate(attributes | overrides)


class PageQuery(RequestModel):
    limit: int = Field(default=50, ge=1, le=MAX_PAGE_SIZE)
    cursor: str | None = Field(default=None, max_length=4000)


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class FieldError(ResponseModel):
    field: str
    code: str
    message: str


class ErrorResponse(ResponseModel):
    code: str
    message: str
    field_errors: list[FieldError] = Field(default_factory=list)
    details: dict[str, Any] = Field(default_factory=dict)

"""Field types shared by the schemas. Each input rule is declared here once and published in the OpenAPI file."""

from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    EmailStr,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)

from dayrig.domain.limits import MAX_AMOUNT_MINOR, MAX_QUANTITY

# PostgreSQL cannot store U+0000.
STORABLE_TEXT_PATTERN = r"^[^\x00]*$"


def constrain_text(max_length: int, min_length: int = 0) -> StringConstraints:
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=STORABLE_TEXT_PATTERN
    )


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


Name = Annotated[str, constrain_text(200, min_length=1), AfterValidator(collapse_whitespace), Field(min_length=1)]
ShortText = Annotated[str, constrain_text(200), AfterValidator(collapse_whitespace)]
AddressLine = Annotated[str, constrain_text(500, min_length=1)]
LongText = Annotated[str, constrain_text(10_000)]
RequiredLongText = Annotated[str, constrain_text(10_000, min_length=1)]
MessageTemplate = Annotated[str, constrain_text(1000, min_length=1)]
Password = Annotated[str, StringConstraints(min_length=1, max_length=200)]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=200)]

Email = Annotated[EmailStr, AfterValidator(str.lower)]
OptionalEmail = Annotated[Email | None, BeforeValidator(convert_blank_to_none)]
# As typed. Services convert it to E.164, which needs the business's country.
OptionalPhone = Annotated[Annotated[str, constrain_text(50)] | None, BeforeValidator(convert_blank_to_none)]

AmountMinor = Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT_MINOR)]
PositiveAmountMinor = Annotated[int, Field(strict=True, gt=0, le=MAX_AMOUNT_MINOR)]

DECIMAL_SERIALIZER = PlainSerializer(lambda value: f"{value.normalize():f}", return_type=str, when_used="json")
DECIMAL_SCHEMA = WithJsonSchema({"type": "string", "pattern": r"^\d+(\.\d{1,3})?$"})
Quantity = Annotated[Decimal, Field(gt=0, le=MAX_QUANTITY, decimal_places=3), DECIMAL_SERIALIZER, DECIMAL_SCHEMA]
Percentage = Annotated[Decimal, Field(ge=0, le=100, decimal_places=3), DECIMAL_SERIALIZER, DECIMAL_SCHEMA]

CalendarDate = Annotated[date, Field(ge=date(1970, 1, 1), le=date(2200, 1, 1))]
Instant = Annotated[AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), le=datetime(2200, 1, 1, tzinfo=UTC))]

CursorInteger = Annotated[int, Field(ge=0, lt=2**31)]
CursorText = Annotated[str, StringConstraints(pattern=STORABLE_TEXT_PATTERN)]

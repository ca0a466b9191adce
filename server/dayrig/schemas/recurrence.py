from datetime import date
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from dayrig.domain.recurrence import RecurrenceFrequency, RecurrenceStatus
from dayrig.schemas.base import RequestModel, ResponseModel
from dayrig.schemas.fields import CalendarDate

Weekday = Annotated[int, Field(ge=1, le=7)]


class RecurrenceInput(RequestModel):
    """`weekdays`, `dayOfMonth` and `weekOfMonth` default to those of the job's date."""

    frequency: RecurrenceFrequency
    interval: int = Field(default=1, ge=1, le=52, description="In weeks or months, by `frequency`.")
    weekdays: list[Weekday] = Field(default_factory=list, max_length=7, description="ISO numbers: Monday is 1.")
    day_of_month: int | None = Field(default=None, ge=1, le=31)
    week_of_month: Literal[1, 2, 3, 4, -1] | None = Field(default=None, description="-1 is the last.")
    until_date: CalendarDate | None = Field(default=None, description="Inclusive.")
    occurrence_count: int | None = Field(
        default=None, ge=1, le=1000, description="The total, including earlier and skipped occurrences."
    )

    @model_validator(mode="after")
    def check_single_ending(self) -> Self:
        if self.until_date and self.occurrence_count:
            raise ValueError("untilDate and occurrenceCount cannot both be set")
        return self


class RecurrenceDetail(ResponseModel):
    id: UUID
    status: RecurrenceStatus
    frequency: RecurrenceFrequency
    interval: int
    weekdays: list[int] = Field(description="Applies to `weekly` and `monthly_by_weekday`.")
    day_of_month: int = Field(description="Applies to `monthly_by_date`.")
    week_of_month: Literal[1, 2, 3, 4, -1] = Field(description="Applies to `monthly_by_weekday`.")
    until_date: date | None
    occurrence_count: int | None

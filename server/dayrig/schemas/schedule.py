from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, field_validator, model_validator

from dayrig.schemas.base import RequestModel, ResponseModel
from dayrig.schemas.customer import CustomerContact
from dayrig.schemas.fields import CalendarDate, Instant
from dayrig.schemas.job import JobSummary, OverlapConfirmation

MAX_BATCH_SIZE = 1000


class JobStartInput(RequestModel):
    job_id: UUID
    start: Instant


class BatchRescheduleInput(OverlapConfirmation):
    moves: list[JobStartInput] = Field(min_length=1, max_length=MAX_BATCH_SIZE)

    @field_validator("moves")
    @classmethod
    def check_unique_jobs(cls, moves: list[JobStartInput]) -> list[JobStartInput]:
        if len({move.job_id for move in moves}) < len(moves):
            raise ValueError("must name each jobId once")
        return moves


class DayMoveSelection(RequestModel):
    from_date: CalendarDate
    to_date: CalendarDate
    assignee_id: UUID | None = Field(default=None, description="Null selects everyone's jobs.")

    @model_validator(mode="after")
    def check_dates_differ(self) -> Self:
        if self.from_date == self.to_date:
            raise ValueError("toDate must differ from fromDate")
        return self


class DayMoveInput(OverlapConfirmation, DayMoveSelection):
    notify_customers: bool = False


class PlannedMove(ResponseModel):
    job: JobSummary
    new_start: datetime
    overlapping_jobs: list[JobSummary]
    customer_opted_out: bool


class DayMovePreview(ResponseModel):
    moves: list[PlannedMove]


class DayMoveResult(ResponseModel):
    jobs: list[JobSummary]
    notified_customers: list[CustomerContact]
    unreached_customers: list[CustomerContact] = Field(
        description="With `notifyCustomers`, those who opted out or have no usable phone or e-mail."
    )

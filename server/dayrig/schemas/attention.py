from uuid import UUID

from pydantic import Field

from dayrig.schemas.base import ResponseModel
from dayrig.schemas.message import MessageDetail


class FailedMessage(MessageDetail):
    customer_id: UUID
    customer_name: str
    job_id: UUID | None
    estimate_id: UUID | None
    invoice_id: UUID | None


class AttentionSummary(ResponseModel):
    unscheduled_job_count: int
    unfinished_job_count: int
    overdue_invoice_count: int
    overdue_minor: int
    waiting_estimate_count: int
    waiting_estimate_minor: int
    failed_message_count: int
    failed_messages: list[FailedMessage] = Field(description="The newest of those counted.")

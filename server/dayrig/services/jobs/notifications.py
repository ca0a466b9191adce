"""Tells assignees what happened to their jobs."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.orm import Session

from dayrig.domain.clock import to_local_date
from dayrig.domain.formatting import format_date, format_time
from dayrig.domain.messages import NotificationKind, TargetType
from dayrig.models.business import Business
from dayrig.models.job import Job
from dayrig.models.member import Member
from dayrig.services.messages.staff_notifications import StaffNotification, notify_members

CHANGE_LABELS = {
    NotificationKind.JOB_ASSIGNED: "assigned to you",
    NotificationKind.JOB_MOVED: "rescheduled",
    NotificationKind.JOB_UNASSIGNED: "taken off your schedule",
    NotificationKind.JOB_CANCELLED: "cancelled",
}


@dataclass(frozen=True)
class ScheduleChange:
    kind: NotificationKind
    job: Job
    assignee: Member | None
    # The start that the notification names. A former assignee is told the one that they knew.
    start: datetime | None


def format_start(start: datetime | None, business: Business) -> str:
    if start is None:
        return "No time set"
    day = format_date(to_local_date(start, business.time_zone), business.country)
    return f"{day} at {format_time(start, business.time_zone, business.country)}"


def build_single_notification(assignee: Member, change: ScheduleChange) -> StaffNotification:
    job = change.job
    title = f"Job {CHANGE_LABELS[change.kind]}"
    body = f"{job.title} · {job.customer.name} · {format_start(change.start, assignee.business)}"
    if change.kind is NotificationKind.JOB_UNASSIGNED:
        return StaffNotification(change.kind, title, body, TargetType.SCHEDULE, assignee.id, job.customer_id)
    return StaffNotification(change.kind, title, body, TargetType.JOB, job.id, job.customer_id)


def build_summary_notification(assignee: Member, changes: Sequence[ScheduleChange]) -> StaffNotification:
    kinds = {change.kind for change in changes}
    kind = changes[0].kind if len(kinds) == 1 else NotificationKind.JOB_MOVED
    label = CHANGE_LABELS[kind] if len(kinds) == 1 else "changed"
    customer_count = len({change.job.customer for change in changes})
    customers = changes[0].job.customer.name if customer_count == 1 else f"{customer_count} customers"
    first_start = min((change.start for change in changes if change.start), default=None)
    body = f"{customers} · From {format_start(first_start, assignee.business)}" if first_start else customers
    customer_id = changes[0].job.customer_id if customer_count == 1 else None
    return StaffNotification(kind, f"{len(changes)} jobs {label}", body, TargetType.SCHEDULE, assignee.id, customer_id)


def notify_assignees(session: Session, actor: Member, changes: Iterable[ScheduleChange]) -> None:
    """Send one notification to each member that `changes` affect, except `actor`."""
    # New jobs get their ids on a flush.
    session.flush()
    changes_by_assignee: defaultdict[Member, list[ScheduleChange]] = defaultdict(list)
    for change in changes:
        if change.assignee and change.assignee.id != actor.id:
            changes_by_assignee[change.assignee].append(change)

    for assignee, own_changes in changes_by_assignee.items():
        if len(own_changes) == 1:
            notification = build_single_notification(assignee, own_changes[0])
        else:
            notification = build_summary_notification(assignee, own_changes)
        notify_members(session, [assignee], notification)

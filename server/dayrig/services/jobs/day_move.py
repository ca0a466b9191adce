"""Moves a day's unstarted jobs to another day, at the same local times."""

from collections.abc import Iterable, Mapping
from datetime import date, datetime

from sqlalchemy import Select
from sqlalchemy.orm import Session

from dayrig.domain.clock import get_date_range_bounds, to_instant, to_local_time
from dayrig.domain.job_status import UNSTARTED_JOB_STATUSES
from dayrig.domain.messages import MessageEvent
from dayrig.models.customer import Customer
from dayrig.models.job import Job
from dayrig.models.member import Member
from dayrig.models.message import MessageLog
from dayrig.schemas.customer import CustomerContact
from dayrig.schemas.job import JobSummary
from dayrig.schemas.schedule import DayMoveInput, DayMovePreview, DayMoveResult, DayMoveSelection, PlannedMove
from dayrig.services.jobs.messages import build_appointment_message
from dayrig.services.jobs.notifications import notify_assignees
from dayrig.services.jobs.overlaps import BusyInterval, check_no_overlap, list_overlapping_jobs, load_other_intervals
from dayrig.services.jobs.queries import SUMMARY_LOADERS, lock_jobs
from dayrig.services.jobs.scheduling import move_job
from dayrig.services.messages.customer_messages import send_on_preferred_channel
from dayrig.services.records import get_record
from dayrig.services.visibility import select_active_members, select_visible_jobs


def select_movable_jobs(session: Session, member: Member, selection: DayMoveSelection) -> Select[Job]:
    day_start, day_end = get_date_range_bounds(selection.from_date, selection.from_date, member.business.time_zone)
    statement = select_visible_jobs(member).where(
        Job.status.in_(UNSTARTED_JOB_STATUSES), Job.start >= day_start, Job.start < day_end
    )
    if selection.assignee_id is None:
        return statement
    assignee = get_record(session, select_active_members(member), selection.assignee_id)
    return statement.where(Job.assignee_id == assignee.id)


def calculate_new_starts(jobs: Iterable[Job], to_date: date, time_zone: str) -> dict[Job, datetime]:
    """Map each job to its start on `to_date`, earliest first."""
    starts = {job: to_instant(to_date, to_local_time(job.start, time_zone), time_zone) for job in jobs if job.start}
    return dict(sorted(starts.items(), key=lambda item: item[1]))


def preview_day_move(session: Session, member: Member, selection: DayMoveSelection) -> DayMovePreview:
    jobs = session.scalars(select_movable_jobs(session, member, selection).options(*SUMMARY_LOADERS).order_by(Job.id))
    starts = calculate_new_starts(jobs, selection.to_date, member.business.time_zone)
    intervals = [BusyInterval(job, job.assignee_id, start) for job, start in starts.items() if job.assignee_id]
    other_intervals = load_other_intervals(session, intervals)
    overlaps = {interval.job: list_overlapping_jobs(interval, other_intervals) for interval in intervals}
    moves = [
        PlannedMove(
            job=JobSummary.from_record(job),
            new_start=start,
            overlapping_jobs=[JobSummary.from_record(other_job) for other_job in overlaps.get(job, [])],
            customer_opted_out=job.customer.messages_opted_out,
        )
        for job, start in starts.items()
    ]
    return DayMovePreview(moves=moves)


def notify_customers(session: Session, starts: Mapping[Job, datetime]) -> dict[Customer, MessageLog | None]:
    """Send each customer one message, about their first job in `starts`. None marks one that cannot be reached."""
    messages: dict[Customer, MessageLog | None] = {}
    for job, start in starts.items():
        if job.customer not in messages:
            message = build_appointment_message(job, MessageEvent.JOB_RESCHEDULED, start)
            messages[job.customer] = send_on_preferred_channel(session, message)
    return messages


def move_day(session: Session, member: Member, move: DayMoveInput) -> DayMoveResult:
    jobs = lock_jobs(session, select_movable_jobs(session, member, move))
    starts = calculate_new_starts(jobs, move.to_date, member.business.time_zone)
    changes = [change for job, start in starts.items() for change in move_job(job, start)]
    if not move.confirm_overlap:
        # Overlaps among the moved jobs existed on `from_date` too.
        check_no_overlap(session, list(starts), include_mutual=False)
    notify_assignees(session, member, changes)

    messages = notify_customers(session, starts) if move.notify_customers else {}
    return DayMoveResult(
        jobs=[JobSummary.from_record(job) for job in starts],
        notified_customers=[CustomerContact.from_record(customer) for customer in messages if messages[customer]],
        unreached_customers=[CustomerContact.from_record(customer) for customer in messages if not messages[customer]],
    )

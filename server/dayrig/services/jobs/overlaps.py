from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dayrig.domain.errors.jobs import JobOverlapError
from dayrig.domain.job_status import JobStatus
from dayrig.models.job import Job
from dayrig.models.member import Member
from dayrig.schemas.job import JobSummary
from dayrig.services.jobs.conditions import build_ends_after_condition
from dayrig.services.jobs.queries import SUMMARY_LOADERS
from dayrig.services.records import add_row_lock


@dataclass(frozen=True)
class BusyInterval:
    """The half-open interval in which `job` occupies, or would occupy, its assignee."""

    job: Job
    assignee_id: UUID
    start: datetime

    @property
    def end(self) -> datetime:
        return self.start + timedelta(minutes=self.job.duration_min)


def build_intervals(jobs: Iterable[Job]) -> list[BusyInterval]:
    return [BusyInterval(job, job.assignee_id, job.start) for job in jobs if job.assignee_id and job.start]


def load_other_intervals(session: Session, intervals: Sequence[BusyInterval]) -> list[BusyInterval]:
    """Return the intervals of the same assignees' other jobs within the span of `intervals`."""
    if not intervals:
        return []
    jobs = session.scalars(
        select(Job)
        .options(*SUMMARY_LOADERS)
        .where(
            Job.assignee_id.in_({interval.assignee_id for interval in intervals}),
            Job.id.not_in([interval.job.id for interval in intervals]),
            Job.status != JobStatus.CANCELLED,
            Job.start < max(interval.end for interval in intervals),
            build_ends_after_condition(min(interval.start for interval in intervals)),
        )
        .order_by(Job.start)
    )
    return build_intervals(jobs)


def list_overlapping_jobs(interval: BusyInterval, candidates: Iterable[BusyInterval]) -> list[Job]:
    return [
        other.job
        for other in candidates
        if other.assignee_id == interval.assignee_id
        and other.job is not interval.job
        and other.start < interval.end
        and interval.start < other.end
    ]


def check_no_overlap(session: Session, jobs: Sequence[Job], *, include_mutual: bool = True) -> None:
    """Check the current slots of `jobs` against all other jobs and, with `include_mutual`, against each other."""
    session.flush()
    intervals = build_intervals(jobs)
    if not intervals:
        return
    # The assignees' row locks serialize concurrent checks.
    assignee_ids = {interval.assignee_id for interval in intervals}
    session.execute(add_row_lock(select(Member).where(Member.id.in_(assignee_ids)).order_by(Member.id)))

    candidates = load_other_intervals(session, intervals) + (intervals if include_mutual else [])
    overlapping_jobs = {job.id: job for interval in intervals for job in list_overlapping_jobs(interval, candidates)}
    if overlapping_jobs:
        summaries = [JobSummary.from_record(job) for job in overlapping_jobs.values()]
        raise JobOverlapError(assignee_id=summaries[0].assignee_id, jobs=summaries)

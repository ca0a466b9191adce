from sqlalchemy import select
from sqlalchemy.orm import Session

from dayrig.domain.job_status import OPEN_JOB_STATUSES, JobStatus
from dayrig.models.job import Job
from dayrig.models.member import Member
from dayrig.models.recurrence import Recurrence
from dayrig.services.jobs.queries import lock_jobs
from dayrig.services.jobs.scheduling import set_assignee
from dayrig.services.recurrences.occurrences import lock_recurrences


def unassign_open_work(session: Session, assignee: Member) -> None:
    """Take `assignee` off their recurrences, and return their open jobs, even started ones, to the unscheduled list."""
    for recurrence in lock_recurrences(session, Recurrence.assignee_id == assignee.id):
        recurrence.assignee = None
    open_jobs = select(Job).where(Job.assignee_id == assignee.id, Job.status.in_(OPEN_JOB_STATUSES))
    for job in lock_jobs(session, open_jobs):
        set_assignee(job, None)
        job.status = JobStatus.UNSCHEDULED
        job.started_at = None

from enum import StrEnum, auto


class JobStatus(StrEnum):
    UNSCHEDULED = auto()
    SCHEDULED = auto()
    EN_ROUTE = auto()
    IN_PROGRESS = auto()
    COMPLETED = auto()
    CANCELLED = auto()


UNSTARTED_JOB_STATUSES = (JobStatus.UNSCHEDULED, JobStatus.SCHEDULED, JobStatus.EN_ROUTE)
OPEN_JOB_STATUSES = (*UNSTARTED_JOB_STATUSES, JobStatus.IN_PROGRESS)

NEXT_JOB_STATUSES: dict[JobStatus, set[JobStatus]] = {
    JobStatus.UNSCHEDULED: {JobStatus.SCHEDULED, JobStatus.CANCELLED},
    JobStatus.SCHEDULED: {JobStatus.EN_ROUTE, JobStatus.IN_PROGRESS, JobStatus.CANCELLED},
    JobStatus.EN_ROUTE: {JobStatus.IN_PROGRESS, JobStatus.CANCELLED},
    JobStatus.IN_PROGRESS: {JobStatus.COMPLETED, JobStatus.CANCELLED},
    JobStatus.COMPLETED: set(),
    JobStatus.CANCELLED: set(),
}


def can_transition_job(from_status: JobStatus, to_status: JobStatus) -> bool:
    return to_status in NEXT_JOB_STATUSES[from_status]

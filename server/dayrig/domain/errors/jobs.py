from dayrig.domain.errors.base import ConflictError


class JobOverlapError(ConflictError):
    code = "job_overlap"
    message = "Assignee {assignee_id} has overlapping jobs; set confirmOverlap to save regardless."


class InvalidJobTransitionError(ConflictError):
    code = "invalid_job_transition"
    message = "Job status cannot change from {from_status} to {to_status}."


class JobAlreadyInvoicedError(ConflictError):
    code = "job_already_invoiced"
    message = "Job {job_id} is on invoice {invoice_id}."


class JobCancelledError(ConflictError):
    code = "job_cancelled"
    message = "Job {job_id} is cancelled."


class JobStartedError(ConflictError):
    code = "job_started"
    message = "Job {job_id} has status {status}, so its assignee and start cannot change."

from dayrig.domain.errors.base import ConflictError, InvalidInputError


class JobStartRequiredError(InvalidInputError):
    code = "job_start_required"
    message = "A recurring job needs a start."
    field = "start"


class RecurrenceEndsBeforeStartError(InvalidInputError):
    code = "recurrence_ends_before_start"
    message = "untilDate {until_date} is before the job's date, {start_date}."
    field = "recurrence.untilDate"


class JobNotRecurringError(ConflictError):
    code = "job_not_recurring"
    message = "Job {job_id} has no recurrence."


class RecurrenceEndedError(ConflictError):
    code = "recurrence_ended"
    message = "Recurrence {recurrence_id} has ended."

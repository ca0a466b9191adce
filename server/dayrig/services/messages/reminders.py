from datetime import datetime, timedelta

from sqlalchemy import Select
from sqlalchemy.orm import Session, joinedload

from dayrig.domain.clock import get_utc_now
from dayrig.domain.job_status import JobStatus
from dayrig.domain.message_templates import REMINDER_LEAD_OPTIONS
from dayrig.domain.messages import Channel, MessageEvent, NotificationKind, TargetType
from dayrig.models.job import Job
from dayrig.models.message import MessageLog, NotificationRule, RuleExecution
from dayrig.services.jobs.messages import build_appointment_message
from dayrig.services.messages.content import render_rule
from dayrig.services.messages.customer_messages import CustomerMessage, matches_message, queue_rule_message
from dayrig.services.messages.rule_executions import LEAD_TIME, claim_executions, find_due_record, select_rule_targets
from dayrig.services.messages.staff_notifications import StaffNotification, notify_members


def select_due_reminders(session: Session) -> Select[Job, NotificationRule, datetime | None]:
    now = get_utc_now()
    return (
        select_rule_targets(session, Job, MessageEvent.JOB_REMINDER, Job.start)
        .options(joinedload(Job.assignee), joinedload(Job.address))
        .where(Job.status == JobStatus.SCHEDULED, Job.start > now, Job.start - LEAD_TIME <= now)
        # The upper bound lets the (status, start) index limit the scan.
        .where(Job.start <= now + timedelta(minutes=max(REMINDER_LEAD_OPTIONS)))
    )


def build_reminder(job: Job, execution: RuleExecution) -> CustomerMessage:
    return build_appointment_message(job, MessageEvent.JOB_REMINDER, execution.reference_time)


def remind_assignee(session: Session, job: Job, execution: RuleExecution) -> None:
    content = render_rule(execution.rule, build_reminder(job, execution).template_values)
    reminder = StaffNotification(NotificationKind.JOB_REMINDER, content.subject, content.body, TargetType.JOB, job.id)
    assignees = [job.assignee] if job.assignee else []
    notify_members(session, assignees, reminder, rule_execution=execution, expires_at=job.start)


def send_due_reminders(session: Session) -> None:
    for job, execution in claim_executions(session, select_due_reminders(session)):
        if execution.rule.channel is Channel.PUSH:
            remind_assignee(session, job, execution)
        else:
            queue_rule_message(session, build_reminder(job, execution), execution.rule, rule_execution=execution)


def is_reminder_current(session: Session, message: MessageLog, execution: RuleExecution) -> bool:
    job = find_due_record(session, select_due_reminders(session), execution)
    if job is None:
        return False
    if message.notification:
        return message.notification.member_id == job.assignee_id
    return matches_message(message, build_reminder(job, execution), execution.rule)

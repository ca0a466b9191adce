from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta

from sqlalchemy import Text, cast, delete, select, update

from dayrig.domain.clock import get_utc_now
from dayrig.domain.job_status import JobStatus
from dayrig.domain.messages import MessageStatus
from dayrig.models.message import MessageLog, Notification
from dayrig.models.outbox_task import OutboxTask
from dayrig.runtime import SessionFactory
from dayrig.services.background import run_scan
from dev.api_client import JsonObject
from dev.demo.business import DemoBusiness, build_line_items
from dev.demo.logins import DemoLogin
from dev.demo.schedule_data import ELENA, PAST_JOBS, PINS, SERVICES, TODAY_JOBS, UNSCHEDULED_JOBS, UPCOMING_JOBS

NOTIFIED_JOB_COUNT = 3


@contextmanager
def suppress_notifications(session_factory: SessionFactory) -> Iterator[None]:
    """Delete the notifications created in this context, and log its messages as sent without delivering them."""
    with session_factory() as session:
        is_new_notification = Notification.id.not_in(session.scalars(select(Notification.id)).all())
        is_new_message = MessageLog.id.not_in(session.scalars(select(MessageLog.id)).all())
    yield
    with session_factory.begin() as session:
        new_message_ids = select(cast(MessageLog.id, Text)).where(is_new_message)
        session.execute(delete(OutboxTask).where(OutboxTask.argument.in_(new_message_ids)))
        session.execute(update(MessageLog).where(is_new_message).values(status=MessageStatus.SENT))
        session.execute(delete(Notification).where(is_new_notification))


def create_job(demo: DemoBusiness, customer: str, title: str, **fields: object) -> JsonObject:
    service = SERVICES[title]
    return demo.owner.post_json(
        "/jobs",
        customerId=demo.customers[customer]["id"],
        title=title,
        notes=service.notes,
        durationMin=service.duration_min,
        lineItems=build_line_items(service.quantities),
        **fields,
    )


def build_slot(demo: DemoBusiness, assignee: DemoLogin, start: datetime) -> JsonObject:
    return {"assigneeId": demo.clients[assignee].get_member_id(), "start": start.isoformat()}


def advance_job(demo: DemoBusiness, job: JsonObject, status: JobStatus) -> None:
    path = f"/jobs/{job['id']}/status"
    if status is not JobStatus.SCHEDULED:
        demo.owner.post_json(path, status=JobStatus.IN_PROGRESS, occurredAt=job["start"])
    if status is JobStatus.COMPLETED:
        end = datetime.fromisoformat(job["start"]) + timedelta(minutes=job["durationMin"])
        demo.owner.post_json(path, status=JobStatus.COMPLETED, occurredAt=end.isoformat())


def seed_past_jobs(demo: DemoBusiness) -> None:
    for day_offset, clock_time, assignee, customer, title, method in PAST_JOBS:
        start = demo.get_instant(day_offset, clock_time)
        with demo.set_clock(day_offset - 3):
            job = create_job(demo, customer, title, **build_slot(demo, assignee, start))
        with demo.set_clock(day_offset, "17:00"):
            advance_job(demo, job, JobStatus.COMPLETED)
            if method:
                payment = {"method": method, "amountMinor": job["totalMinor"]}
                demo.owner.post_json(f"/jobs/{job['id']}/checkout", payment=payment)


def seed_today_jobs(demo: DemoBusiness) -> None:
    """Arrange today's jobs around the current half hour, or the nearest one that keeps them in working hours."""
    now = get_utc_now()
    half_hour = now.replace(minute=now.minute // 30 * 30, second=0, microsecond=0)
    reference_time = min(max(half_hour, demo.get_instant(0, "09:30")), demo.get_instant(0, "16:00"))
    for assignee, offset_minutes, customer, title, status in TODAY_JOBS:
        start = reference_time + timedelta(minutes=offset_minutes)
        with demo.set_clock(-3):
            job = create_job(demo, customer, title, **build_slot(demo, assignee, start))
        advance_job(demo, job, status)


def seed_upcoming_jobs(demo: DemoBusiness, jobs: tuple[tuple[int, str, DemoLogin, str, str], ...]) -> None:
    for day_offset, clock_time, assignee, customer, title in jobs:
        create_job(demo, customer, title, **build_slot(demo, assignee, demo.get_instant(day_offset, clock_time)))


def seed_recurring_job(demo: DemoBusiness) -> None:
    slot = build_slot(demo, ELENA, demo.get_instant(2, "08:00"))
    with demo.set_clock(-5):
        create_job(
            demo, "Lakeside Diner", "Grease trap service", recurrence={"frequency": "weekly", "interval": 2}, **slot
        )


def seed_schedule(demo: DemoBusiness) -> None:
    for customer, (lat, lng) in PINS.items():
        demo.owner.put_json(f"/addresses/{demo.customers[customer]['addresses'][0]['id']}/pin", lat=lat, lng=lng)

    session_factory = demo.owner.api_app.state.session_factory
    with suppress_notifications(session_factory):
        seed_past_jobs(demo)
        seed_today_jobs(demo)
        seed_recurring_job(demo)
        seed_upcoming_jobs(demo, UPCOMING_JOBS[:-NOTIFIED_JOB_COUNT])
        run_scan(session_factory, "job_reminders")
    seed_upcoming_jobs(demo, UPCOMING_JOBS[-NOTIFIED_JOB_COUNT:])
    for customer, title in UNSCHEDULED_JOBS:
        create_job(demo, customer, title)

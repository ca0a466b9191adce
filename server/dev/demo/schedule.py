from datetime import datetime, timedelta

from dayrig.domain.clock import get_utc_now
from dayrig.domain.job_status import JobStatus
from dayrig.services.background import run_scan
from dev.api_client import JsonObject
from dev.demo.billing import create_estimate
from dev.demo.business import DemoBusiness, build_line_items
from dev.demo.history import Step, suppress_notifications
from dev.demo.logins import DemoLogin
from dev.demo.schedule_data import (
    ELENA,
    ESTIMATED_SERVICES,
    PAST_JOBS,
    PINS,
    SERVICES,
    TODAY_JOBS,
    UNSCHEDULED_JOBS,
    UPCOMING_JOBS,
    PastJob,
)

NOTIFIED_JOB_COUNT = 3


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


def book_job(demo: DemoBusiness, customer: str, title: str, slot: JsonObject) -> JsonObject:
    service = SERVICES[title]
    if title not in ESTIMATED_SERVICES:
        return create_job(demo, customer, title, **slot)
    job_path = f"/jobs/{create_estimate(demo, customer, title, service.quantities, 'approved')['jobId']}"
    demo.owner.put_json(f"{job_path}/slot", durationMin=service.duration_min, **slot)
    return demo.owner.get_json(job_path)


def plan_past_job(demo: DemoBusiness, past_job: PastJob) -> list[Step]:
    day_offset, clock_time, assignee, customer, title, method = past_job
    slot = build_slot(demo, assignee, demo.get_instant(day_offset, clock_time))
    job: JsonObject = {}

    def complete_job() -> None:
        advance_job(demo, job, JobStatus.COMPLETED)
        if method:
            payment = {"method": method, "amountMinor": job["totalMinor"]}
            demo.owner.post_json(f"/jobs/{job['id']}/checkout", payment=payment)

    return [
        Step(day_offset - 3, "09:20", lambda: job.update(book_job(demo, customer, title, slot))),
        Step(day_offset, "17:00", complete_job),
    ]


def plan_past_jobs(demo: DemoBusiness) -> list[Step]:
    return [step for past_job in PAST_JOBS for step in plan_past_job(demo, past_job)]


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
        seed_today_jobs(demo)
        seed_recurring_job(demo)
        seed_upcoming_jobs(demo, UPCOMING_JOBS[:-NOTIFIED_JOB_COUNT])
        run_scan(session_factory, "job_reminders")
    seed_upcoming_jobs(demo, UPCOMING_JOBS[-NOTIFIED_JOB_COUNT:])
    for customer, title in UNSCHEDULED_JOBS:
        create_job(demo, customer, title)

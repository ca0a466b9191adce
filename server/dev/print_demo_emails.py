"""Makes a temporary demo business send every kind of e-mail, and prints them as JSON for the screenshots."""

import json
import sys

from dayrig.services.background import drain_outbox, run_scan
from dev.api_client import serve_in_process
from dev.configuration import create_dev_settings
from dev.databases import create_temporary_database
from dev.demo.billing import WATER_HEATER, create_estimate, create_sent_invoice, set_up_billing
from dev.demo.bookings import seed_bookings
from dev.demo.business import DemoBusiness, create_demo_business
from dev.demo.logins import OWNER
from dev.demo.schedule import build_slot, create_job
from dev.demo.staff import seed_staff
from dev.server import create_dev_app

CUSTOMER = "Maple Street Bakery"
# On this day the invoice is overdue, the estimate is still open and the job is less than a day away.
FOLLOW_UP_DAY_OFFSET = 20


def queue_immediate_emails(demo: DemoBusiness) -> None:
    owner = demo.owner
    for rule in owner.get_json("/notification-rules")["items"]:
        if rule["isAutomatic"]:
            owner.patch_json(f"/notification-rules/{rule['id']}", enabled=rule["channel"] == "email")
    set_up_billing(demo)
    create_estimate(demo, CUSTOMER, "New water heater", WATER_HEATER, "sent")
    create_sent_invoice(demo, CUSTOMER, WATER_HEATER, "cash", 0.4)
    create_job(demo, CUSTOMER, "Leak repair", **build_slot(demo, OWNER, demo.get_instant(10, "09:00")))
    from_date, to_date = (str(demo.get_instant(offset, "09:00").date()) for offset in (10, FOLLOW_UP_DAY_OFFSET + 1))
    owner.post_json("/schedule/move-day", fromDate=from_date, toDate=to_date, notifyCustomers=True)
    seed_bookings(demo)
    booking = owner.get_json("/bookings")["items"][0]
    owner.post_json(f"/bookings/{booking['id']}/decline", message="We're sorry, but we can't take this job on.")
    seed_staff(demo)
    owner.post_json("/auth/password-reset", email=OWNER.email)


with create_temporary_database("emails") as database_url:
    app = create_dev_app(create_dev_settings(database_url))
    with serve_in_process(app):
        demo = create_demo_business(app)
        queue_immediate_emails(demo)
        drain_outbox(app.state.session_factory)
        with demo.set_clock(FOLLOW_UP_DAY_OFFSET):
            for scan_name in ("job_reminders", "follow_ups"):
                run_scan(app.state.session_factory, scan_name)
            drain_outbox(app.state.session_factory)
        json.dump(demo.owner.get("http://testserver/dev/messages.json").json(), sys.stdout)

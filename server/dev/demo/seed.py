from fastapi import FastAPI

from dayrig.services.accounts.sessions import find_user
from dev.api_client import serve_in_process
from dev.demo.billing import plan_billing, set_up_billing
from dev.demo.bookings import seed_bookings
from dev.demo.business import create_demo_business
from dev.demo.history import seed_history
from dev.demo.logins import OWNER
from dev.demo.schedule import plan_past_jobs, seed_schedule
from dev.demo.staff import seed_staff


def seed_demo_business(app: FastAPI) -> None:
    """Create a plumbing business through the API, with dates relative to today, unless it already exists."""
    with app.state.session_factory() as session:
        if find_user(session, OWNER.email):
            return
    with serve_in_process(app):
        demo = create_demo_business(app)
        set_up_billing(demo)
        seed_history(demo, [*plan_billing(demo), *plan_past_jobs(demo)])
        seed_schedule(demo)
        seed_bookings(demo)
        seed_staff(demo)

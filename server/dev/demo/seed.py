from fastapi import FastAPI

from dayrig.services.accounts.sessions import find_user
from dev.api_client import serve_in_process
from dev.demo.billing import seed_billing
from dev.demo.business import create_demo_business
from dev.demo.logins import OWNER


def seed_demo_business(app: FastAPI) -> None:
    """Create a plumbing business through the API, with dates relative to today, unless it already exists."""
    with app.state.session_factory() as session:
        if find_user(session, OWNER.email):
            return
    with serve_in_process(app):
        demo = create_demo_business(app)
        seed_billing(demo)

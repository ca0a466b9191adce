from sqlalchemy import func, select
from sqlalchemy.orm import Session


def acquire_advisory_lock(session: Session, name: str) -> None:
    """Wait for the lock called `name`, and hold it until the transaction ends."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))

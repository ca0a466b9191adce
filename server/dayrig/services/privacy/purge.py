from datetime import timedelta

from sqlalchemy import Select, delete, select
from sqlalchemy.orm import Session

from dayrig.domain.clock import get_utc_now
from dayrig.models.business import Business
from dayrig.models.member import Member
from dayrig.models.user import User
from dayrig.runtime import get_providers

PURGE_DELAY = timedelta(days=30)


def select_staff_users(business: Business) -> Select[User]:
    return select(User).join(Member).where(Member.business_id == business.id, Member.active)


def purge_business(session: Session, business: Business) -> None:
    session.execute(delete(User).where(User.id.in_(select_staff_users(business).with_only_columns(User.id))))
    # Every business-owned table cascades from `businesses`.
    session.execute(delete(Business).where(Business.id == business.id))
    # Files go before the commit: after a crash the business still exists, and the next scan repeats the purge.
    get_providers(session).file_storage.delete_prefix(str(business.id))


def purge_deleted_businesses(session: Session) -> None:
    due_businesses = select(Business).where(Business.deleted_at <= get_utc_now() - PURGE_DELAY)
    for business in session.scalars(due_businesses.with_for_update(skip_locked=True)).all():
        purge_business(session, business)

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from dayrig.domain.clock import get_utc_now
from dayrig.models.business import Business
from dayrig.models.idempotency_record import IdempotencyRecord
from dayrig.models.member import Member
from dayrig.models.message import Notification
from dayrig.models.user import User
from dayrig.schemas.business import BusinessDeletion
from dayrig.services.accounts.passwords import confirm_password
from dayrig.services.accounts.revocation import revoke_sessions
from dayrig.services.accounts.sessions import Identity
from dayrig.services.privacy.purge import PURGE_DELAY, select_staff_users
from dayrig.services.privacy.stored_responses import erase_stored_responses
from dayrig.services.staff.members import remove_member

DELETED_MEMBER_NAME = "Former team member"


def delete_business(session: Session, business: Business, user: User, password: str) -> BusinessDeletion:
    """Sign-in, public pages, scans and the outbox all skip a business that has `deleted_at`."""
    confirm_password(session, user, password)
    business.deleted_at = get_utc_now()
    for staff_user in session.scalars(select_staff_users(business)).all():
        revoke_sessions(session, staff_user.id)
    return BusinessDeletion(purge_at=business.deleted_at + PURGE_DELAY)


def anonymize_member(session: Session, member: Member) -> None:
    member.name = DELETED_MEMBER_NAME
    member.phone = None
    for model in (Notification, IdempotencyRecord):
        session.execute(delete(model).filter_by(business_id=member.business_id, member_id=member.id))
    erase_stored_responses(session, member.business_id, [member.id])


def delete_account(session: Session, identity: Identity, password: str) -> None:
    user = identity.auth_session.user
    confirm_password(session, user, password)
    if identity.member:
        remove_member(session, identity.member, identity.member.id)
    for member in session.scalars(select(Member).where(Member.user_id == user.id)).all():
        anonymize_member(session, member)
    session.delete(user)

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dayrig.domain.permissions import ROLE_PERMISSIONS
from dayrig.models.business import Business
from dayrig.models.member import Member
from dayrig.runtime import get_providers
from dayrig.schemas.account import Account, Capabilities, MemberSummary, UserDetail
from dayrig.services.accounts.sessions import Identity
from dayrig.services.businesses.profile import describe_business


def get_capabilities(session: Session) -> Capabilities:
    providers = get_providers(session)
    return Capabilities(
        sms=providers.sms_sender is not None,
        push=providers.push_sender is not None,
        card_payments=providers.payment_gateway is not None,
        accounting=providers.accounting_sync is not None,
    )


def find_former_business_name(session: Session, user_id: UUID) -> str | None:
    memberships = select(Business.name).join(Member).where(Member.user_id == user_id, Business.deleted_at.is_(None))
    return session.scalar(memberships.order_by(Member.created_at.desc()).limit(1))


def describe_account(session: Session, identity: Identity) -> Account:
    member = identity.member
    return Account(
        user=UserDetail.from_record(identity.auth_session.user),
        member=MemberSummary.from_record(member) if member else None,
        business=describe_business(session, member.business) if member else None,
        former_business_name=None if member else find_former_business_name(session, identity.auth_session.user_id),
        permissions=ROLE_PERMISSIONS[member.role] if member else [],
        capabilities=get_capabilities(session),
    )

from sqlalchemy.orm import Session

from dayrig.domain.permissions import ROLE_PERMISSIONS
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


def describe_account(session: Session, identity: Identity) -> Account:
    member = identity.member
    return Account(
        user=UserDetail.from_record(identity.auth_session.user),
        member=MemberSummary.from_record(member) if member else None,
        business=describe_business(session, member.business) if member else None,
        permissions=ROLE_PERMISSIONS[member.role] if member else [],
        capabilities=get_capabilities(session),
    )

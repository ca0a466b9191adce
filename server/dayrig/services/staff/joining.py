from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from dayrig.domain.clock import get_utc_now
from dayrig.domain.errors.staff import InvalidInvitationCodeError, NameRequiredError
from dayrig.domain.invitations import hash_invitation_code
from dayrig.models.business import Business
from dayrig.models.invitation import Invitation
from dayrig.models.member import Member
from dayrig.models.user import User
from dayrig.schemas.account import SessionToken, SignUpInput
from dayrig.schemas.staff import InvitationPreview, JoinInput
from dayrig.services.accounts.passwords import confirm_password
from dayrig.services.accounts.sessions import Identity, create_user, find_active_member, find_user, start_session
from dayrig.services.businesses.setup import add_member
from dayrig.services.rate_limits import RateLimit, record_hit
from dayrig.services.records import add_row_lock

# High enough for a whole crew to join from one network address.
CODE_ATTEMPT_LIMIT = RateLimit("invitation_code", max_hits=60, window=timedelta(minutes=15))


def lock_invitation_by_code(session: Session, code: str, ip: str | None) -> Invitation:
    record_hit(session, CODE_ATTEMPT_LIMIT, str(ip))
    statement = (
        select(Invitation)
        .join(Invitation.business)
        .where(Invitation.code_hash == hash_invitation_code(code))
        .where(Invitation.expires_at > get_utc_now(), Business.deleted_at.is_(None))
    )
    invitation = session.scalar(add_row_lock(statement))
    if invitation is None:
        raise InvalidInvitationCodeError()
    return invitation


def preview_invitation(session: Session, code: str, ip: str | None) -> InvitationPreview:
    invitation = lock_invitation_by_code(session, code, ip)
    return InvitationPreview.from_record(
        invitation,
        business_name=invitation.business.name,
        logo_url=invitation.business.logo_url,
        inviter_name=invitation.inviter.name,
        has_account=find_user(session, invitation.email) is not None,
    )


def accept_invitation(session: Session, invitation: Invitation, user: User) -> Member:
    previous_member = find_active_member(session, user.id)
    if previous_member and previous_member.business.deleted_at:
        # Leaving the deleted business also keeps the account out of its purge.
        previous_member.active = False
    member = add_member(session, invitation.business, user, invitation.role)
    session.delete(invitation)
    return member


def join_with_password(session: Session, join_input: JoinInput, ip: str | None) -> SessionToken:
    """Accept as the account of the invited address, which is created if it does not exist."""
    invitation = lock_invitation_by_code(session, join_input.code, ip)
    if user := find_user(session, invitation.email):
        confirm_password(session, user, join_input.password)
    elif join_input.name:
        credentials = SignUpInput(email=invitation.email, password=join_input.password, name=join_input.name)
        user = create_user(session, credentials)
    else:
        raise NameRequiredError()
    accept_invitation(session, invitation, user)
    return start_session(session, user)


def join_with_session(session: Session, identity: Identity, code: str, ip: str | None) -> Identity:
    """Accept as the signed-in user, whose address may differ from the invited one."""
    invitation = lock_invitation_by_code(session, code, ip)
    return Identity(identity.auth_session, accept_invitation(session, invitation, identity.auth_session.user))

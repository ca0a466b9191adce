from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dayrig.domain.clock import get_utc_now
from dayrig.domain.errors.staff import AlreadyInvitedError, AlreadyOnStaffError
from dayrig.domain.invitations import InvitationStatus, generate_invitation_code, hash_invitation_code
from dayrig.domain.permissions import ROLE_PHRASES
from dayrig.models.invitation import Invitation
from dayrig.models.member import Member
from dayrig.models.outbox_task import TaskKind
from dayrig.models.user import User
from dayrig.runtime import build_public_url
from dayrig.schemas.base import Page, PageQuery
from dayrig.schemas.staff import InvitationDetail, InvitationInput
from dayrig.services.live_updates import mark_changed
from dayrig.services.messages.content import MessageContent
from dayrig.services.messages.emails import send_email
from dayrig.services.outbox import cancel_task, enqueue_task
from dayrig.services.pagination import fetch_page
from dayrig.services.rate_limits import RateLimit, record_hit
from dayrig.services.records import add_row_lock, get_record, lock_record
from dayrig.services.visibility import select_active_members

INVITATION_LIFETIME = timedelta(days=7)
INVITATION_EMAIL_LIMIT = RateLimit("invitation_email", max_hits=50, window=timedelta(days=1))


def select_invitations(member: Member) -> Select[Invitation]:
    return select(Invitation).where(Invitation.business_id == member.business_id)


def describe_invitation(invitation: Invitation) -> InvitationDetail:
    return InvitationDetail.from_record(invitation, status=invitation.current_status)


def list_invitations(session: Session, member: Member, query: PageQuery) -> Page[InvitationDetail]:
    return fetch_page(
        session, select_invitations(member), query, [Invitation.email], lambda row: describe_invitation(row.Invitation)
    )


def enqueue_invitation_email(session: Session, invitation: Invitation) -> None:
    record_hit(session, INVITATION_EMAIL_LIMIT, str(invitation.business_id))
    enqueue_task(session, TaskKind.SEND_INVITATION, invitation.id, invitation.business_id)


def create_invitation(session: Session, member: Member, invitation_input: InvitationInput) -> Invitation:
    members_with_email = select_active_members(member).join(Member.user).where(User.email == invitation_input.email)
    if existing_member := session.scalar(members_with_email):
        raise AlreadyOnStaffError(member_id=existing_member.id)
    invitation = session.scalar(
        insert(Invitation)
        .values(business_id=member.business_id, inviter_id=member.id, expires_at=get_utc_now() + INVITATION_LIFETIME)
        .values(invitation_input.model_dump())
        .on_conflict_do_nothing()
        .returning(Invitation)
    )
    if invitation is None:
        raise AlreadyInvitedError()
    mark_changed(session, member.business_id, Invitation.__tablename__)
    enqueue_invitation_email(session, invitation)
    return invitation


def resend_invitation(session: Session, member: Member, invitation_id: UUID) -> Invitation:
    """Send a new code with a new lifetime. The previous code stops working."""
    get_record(session, select_invitations(member), invitation_id)
    cancel_task(session, TaskKind.SEND_INVITATION, invitation_id)
    invitation = lock_record(session, select(Invitation), invitation_id)
    invitation.status = InvitationStatus.QUEUED
    invitation.code_hash = None
    invitation.expires_at = get_utc_now() + INVITATION_LIFETIME
    invitation.inviter = member
    enqueue_invitation_email(session, invitation)
    return invitation


def revoke_invitation(session: Session, member: Member, invitation_id: UUID) -> None:
    session.delete(lock_record(session, select_invitations(member), invitation_id))


def lock_unsent_invitation(session: Session, invitation_id: str) -> Invitation | None:
    return session.scalar(add_row_lock(select(Invitation).filter_by(id=UUID(invitation_id), code_hash=None)))


def send_invitation(session: Session, invitation_id: str) -> None:
    """Generate the code in the worker, so that only its hash is ever stored."""
    invitation = lock_unsent_invitation(session, invitation_id)
    if invitation is None:
        return
    code, business = generate_invitation_code(), invitation.business
    invitation.code_hash = hash_invitation_code(code)
    invitation.status = InvitationStatus.SENT
    content = MessageContent(
        subject=f"Join {business.name} on Dayrig",
        body=f"{invitation.inviter.name} invited you to join {business.name} as {ROLE_PHRASES[invitation.role]}.\n\n"
        f"Open the link on your phone, or enter this code in the Dayrig app: {code}\n\n"
        f"The invitation works once, for {INVITATION_LIFETIME.days} days.",
        action_url=build_public_url(session, f"/join/{code}"),
        action_label="Accept invitation",
    )
    send_email(session, invitation.email, content, business)


def record_invitation_failure(session: Session, invitation_id: str, error: Exception) -> None:
    if invitation := lock_unsent_invitation(session, invitation_id):
        invitation.status = InvitationStatus.FAILED

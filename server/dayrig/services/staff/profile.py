from sqlalchemy import update
from sqlalchemy.orm import Session

from dayrig.domain.phone import normalize_phone
from dayrig.models.member import Member
from dayrig.models.user import AuthSession, User
from dayrig.schemas.staff import MemberProfileInput


def update_member_profile(member: Member, user: User, profile: MemberProfileInput) -> Member:
    member.name = user.name = profile.name
    member.phone = profile.phone and normalize_phone(profile.phone, member.business.country)
    return member


def register_push_token(session: Session, member: Member, auth_session: AuthSession, push_token: str) -> None:
    """A token identifies a phone, so it leaves whoever was signed in there before."""
    session.execute(
        update(Member)
        .where(Member.push_token == push_token, Member.id != member.id)
        .values(push_token=None, push_session_id=None)
    )
    member.push_token = push_token
    member.push_session_id = auth_session.id

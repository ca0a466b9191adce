"""Sessions of the reports page. They are ordinary sessions, so a password change or removal ends them too."""

from sqlalchemy.orm import Session

from dayrig.domain.errors.accounts import BusinessRequiredError
from dayrig.domain.permissions import Permission, check_permission
from dayrig.models.member import Member
from dayrig.schemas.account import SignInInput
from dayrig.services.accounts import sessions


def authenticate_viewer(session: Session, token: str) -> Member:
    member = sessions.authenticate_token(session, token).member
    if member is None:
        raise BusinessRequiredError()
    check_permission(member.role, Permission.VIEW_REPORTS)
    return member


def sign_in_viewer(session: Session, credentials: SignInInput) -> str:
    """Return a new session's token. The savepoint discards the session of a user who may not view reports."""
    with session.begin_nested():
        token = sessions.sign_in(session, credentials).token
        authenticate_viewer(session, token)
    return token


def sign_out_viewer(session: Session, token: str) -> None:
    sessions.sign_out(session, sessions.authenticate_token(session, token))

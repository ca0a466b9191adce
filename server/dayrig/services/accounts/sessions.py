from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, joinedload

from dayrig.domain.clock import get_utc_now
from dayrig.domain.errors.accounts import BusinessDeletedError, EmailTakenError, InvalidCredentialsError
from dayrig.domain.errors.base import UnauthenticatedError
from dayrig.models.member import Member
from dayrig.models.user import AuthSession, User
from dayrig.runtime import get_settings
from dayrig.schemas.account import SessionToken, SignInInput, SignUpInput
from dayrig.services.accounts.passwords import password_context, verify_password
from dayrig.services.accounts.revocation import revoke_sessions

SESSION_LIFETIME = timedelta(days=180)
TOKEN_ALGORITHM = "HS256"

# Built once, because every request runs it.
IDENTITY_STATEMENT = (
    select(AuthSession, Member)
    .outerjoin(Member, (Member.user_id == AuthSession.user_id) & Member.active)
    .options(joinedload(Member.business))
    .where(AuthSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class Identity:
    auth_session: AuthSession
    member: Member | None


def find_user(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def find_active_member(session: Session, user_id: UUID) -> Member | None:
    return session.scalar(select(Member).where(Member.user_id == user_id, Member.active))


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)


def get_signing_key(session: Session) -> jwt.Key:
    return load_signing_key(get_settings(session).secret_key)


def start_session(session: Session, user: User) -> SessionToken:
    auth_session = AuthSession(user=user, expires_at=get_utc_now() + SESSION_LIFETIME)
    session.add(auth_session)
    session.flush()
    claims = {"sid": str(auth_session.id), "exp": auth_session.expires_at}
    return SessionToken(token=jwt.encode(claims, get_signing_key(session), TOKEN_ALGORITHM))


def create_user(session: Session, credentials: SignUpInput) -> User:
    user = session.scalar(
        insert(User)
        .values(
            email=credentials.email, name=credentials.name, password_hash=password_context.hash(credentials.password)
        )
        .on_conflict_do_nothing()
        .returning(User)
    )
    if user is None:
        raise EmailTakenError()
    return user


def sign_up(session: Session, credentials: SignUpInput) -> SessionToken:
    return start_session(session, create_user(session, credentials))


def sign_in(session: Session, credentials: SignInInput) -> SessionToken:
    user = find_user(session, credentials.email)
    is_match = verify_password(session, credentials.email, credentials.password, user.password_hash if user else None)
    if user is None or not is_match:
        raise InvalidCredentialsError()
    member = find_active_member(session, user.id)
    if member and member.business.deleted_at:
        raise BusinessDeletedError()
    return start_session(session, user)


def sign_out(session: Session, identity: Identity) -> None:
    revoke_sessions(session, identity.auth_session.user_id, AuthSession.id == identity.auth_session.id)


def authenticate_token(session: Session, token: str) -> Identity:
    """Check the signature of `token`, its stored session and the membership, in one query."""
    try:
        claims = jwt.decode(token, get_signing_key(session), [TOKEN_ALGORITHM], options={"require": ["exp", "sid"]})
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError() from error

    row = session.execute(IDENTITY_STATEMENT, {"session_id": UUID(claims["sid"])}).one_or_none()
    if row is None or (row.Member and row.Member.business.deleted_at):
        raise UnauthenticatedError()
    return Identity(row.AuthSession, row.Member)

from datetime import timedelta

from passlib.context import CryptContext
from sqlalchemy import delete
from sqlalchemy.orm import Session

from dayrig.domain.errors.accounts import IncorrectPasswordError
from dayrig.models.user import AuthSession, PasswordReset, User
from dayrig.schemas.account import PasswordChangeInput
from dayrig.services.accounts.revocation import revoke_sessions
from dayrig.services.rate_limits import RateLimit, clear_hits, record_hit

PASSWORD_ATTEMPT_LIMIT = RateLimit("password_attempt", max_hits=10, window=timedelta(minutes=15))

# OWASP's Argon2id profile. The library's default of 64 MiB a hash would exhaust memory under parallel sign-ins.
password_context = CryptContext(["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1)


def verify_password(session: Session, email: str, password: str, password_hash: str | None) -> bool:
    """Check `password` under the throttle of `email`. A `password_hash` of None takes as long as a mismatch."""
    record_hit(session, PASSWORD_ATTEMPT_LIMIT, email)
    is_match = password_context.verify(password, password_hash)
    if is_match:
        clear_hits(session, PASSWORD_ATTEMPT_LIMIT, email)
    return is_match


def confirm_password(session: Session, user: User, password: str) -> None:
    if not verify_password(session, user.email, password, user.password_hash):
        raise IncorrectPasswordError()


def set_password(session: Session, user: User, password: str, kept_session: AuthSession | None = None) -> None:
    """Replace the password, and revoke the user's reset links and every session but `kept_session`."""
    user.password_hash = password_context.hash(password)
    kept_ids = [kept_session.id] if kept_session else []
    revoke_sessions(session, user.id, AuthSession.id.not_in(kept_ids))
    session.execute(delete(PasswordReset).where(PasswordReset.user_id == user.id))
    clear_hits(session, PASSWORD_ATTEMPT_LIMIT, user.email)


def change_password(session: Session, auth_session: AuthSession, change: PasswordChangeInput) -> None:
    confirm_password(session, auth_session.user, change.password)
    set_password(session, auth_session.user, change.new_password, kept_session=auth_session)

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from dayrig.domain.clock import get_utc_now
from dayrig.domain.tokens import generate_token, hash_token
from dayrig.models.outbox_task import TaskKind
from dayrig.models.user import PasswordReset, User
from dayrig.runtime import build_public_url
from dayrig.services.accounts.passwords import set_password
from dayrig.services.accounts.sessions import find_user
from dayrig.services.messages.content import MessageContent
from dayrig.services.messages.emails import send_email
from dayrig.services.outbox import enqueue_task
from dayrig.services.rate_limits import RateLimit, record_hit
from dayrig.services.records import add_row_lock, fetch_one

RESET_LIFETIME = timedelta(hours=1)
RESET_REQUEST_LIMIT = RateLimit("password_reset", max_hits=5, window=timedelta(hours=1))


def request_password_reset(session: Session, email: str) -> None:
    """Behave the same whether or not `email` has an account."""
    record_hit(session, RESET_REQUEST_LIMIT, email)
    if user := find_user(session, email):
        enqueue_task(session, TaskKind.SEND_PASSWORD_RESET, user.id, business_id=None)


def send_password_reset(session: Session, user_id: str) -> None:
    """Generate the token in the worker, so that only its hash is ever stored."""
    user = session.get(User, UUID(user_id))
    if user is None:
        return
    token = generate_token()
    session.add(PasswordReset(user=user, token_hash=hash_token(token), expires_at=get_utc_now() + RESET_LIFETIME))
    content = MessageContent(
        subject="Reset your Dayrig password",
        body="Choose a new password with the link below. It works once, for one hour.\n\n"
        "If you didn't ask for this, ignore this e-mail and your password stays the same.",
        action_url=build_public_url(session, f"/reset-password/{token}"),
        action_label="Choose a new password",
    )
    send_email(session, user.email, content, business=None)


def select_password_reset(token: str) -> Select[PasswordReset]:
    return select(PasswordReset).where(
        PasswordReset.token_hash == hash_token(token), PasswordReset.expires_at > get_utc_now()
    )


def get_password_reset(session: Session, token: str) -> PasswordReset:
    return fetch_one(session, select_password_reset(token))


def reset_password(session: Session, token: str, password: str) -> None:
    password_reset = fetch_one(session, add_row_lock(select_password_reset(token)))
    set_password(session, password_reset.user, password)

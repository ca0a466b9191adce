from fastapi import APIRouter

from dayrig.routes.dependencies import ClientIp, CurrentIdentity, DatabaseSession
from dayrig.schemas.account import (
    PasswordChangeInput,
    PasswordResetRequestInput,
    SessionToken,
    SignInInput,
    SignUpInput,
)
from dayrig.services.accounts import password_resets, passwords, sessions
from dayrig.services.accounts.sign_up_limit import record_sign_up_attempt

router = APIRouter(tags=["auth"])


@router.post("/auth/sign-up", status_code=201)
def sign_up(session: DatabaseSession, body: SignUpInput, ip: ClientIp) -> SessionToken:
    record_sign_up_attempt(session, ip)
    return sessions.sign_up(session, body)


@router.post("/auth/sign-in")
def sign_in(session: DatabaseSession, body: SignInInput) -> SessionToken:
    return sessions.sign_in(session, body)


@router.post("/auth/sign-out", status_code=204)
def sign_out(session: DatabaseSession, identity: CurrentIdentity) -> None:
    sessions.sign_out(session, identity)


@router.post("/auth/password-reset", status_code=204)
def request_password_reset(session: DatabaseSession, body: PasswordResetRequestInput) -> None:
    password_resets.request_password_reset(session, body.email)


@router.post("/auth/password-change", status_code=204)
def change_password(session: DatabaseSession, identity: CurrentIdentity, body: PasswordChangeInput) -> None:
    passwords.change_password(session, identity.auth_session, body)

"""Routes for the holder of an invitation code. The code travels in the body, which keeps it out of access logs."""

from fastapi import APIRouter

from dayrig.routes.dependencies import ClientIp, CurrentIdentity, DatabaseSession
from dayrig.schemas.account import Account, SessionToken
from dayrig.schemas.staff import InvitationCodeInput, InvitationPreview, JoinInput
from dayrig.services.accounts.profile import describe_account
from dayrig.services.staff import joining

router = APIRouter(tags=["staff"])


@router.post("/auth/join/preview")
def preview_invitation(session: DatabaseSession, body: InvitationCodeInput, ip: ClientIp) -> InvitationPreview:
    return joining.preview_invitation(session, body.code, ip)


@router.post("/auth/join", status_code=201)
def join_with_password(session: DatabaseSession, body: JoinInput, ip: ClientIp) -> SessionToken:
    return joining.join_with_password(session, body, ip)


@router.post("/me/join", status_code=201)
def join_with_session(
    session: DatabaseSession, identity: CurrentIdentity, body: InvitationCodeInput, ip: ClientIp
) -> Account:
    return describe_account(session, joining.join_with_session(session, identity, body.code, ip))

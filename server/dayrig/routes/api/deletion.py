"""These routes ignore `Idempotency-Key`, because its stored request hash would be a fast hash of the password."""

from fastapi import APIRouter

from dayrig.domain.permissions import Permission
from dayrig.routes.dependencies import CurrentIdentity, CurrentMember, DatabaseSession, require_permission
from dayrig.schemas.account import PasswordConfirmationInput
from dayrig.schemas.business import BusinessDeletion
from dayrig.services.privacy import deletion

router = APIRouter(tags=["privacy"])


@router.post("/me/delete", status_code=204)
def delete_account(session: DatabaseSession, identity: CurrentIdentity, body: PasswordConfirmationInput) -> None:
    deletion.delete_account(session, identity, body.password)


@router.post("/business/delete", dependencies=[require_permission(Permission.MANAGE_SETTINGS)])
def delete_business(
    session: DatabaseSession, identity: CurrentIdentity, member: CurrentMember, body: PasswordConfirmationInput
) -> BusinessDeletion:
    return deletion.delete_business(session, member.business, identity.auth_session.user, body.password)

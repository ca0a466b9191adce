from typing import Annotated
from uuid import UUID

from fastapi import Query

from dayrig.domain.permissions import Permission
from dayrig.routes.dependencies import CurrentMember, DatabaseSession
from dayrig.routes.member_router import create_member_router
from dayrig.schemas.base import Page, PageQuery
from dayrig.schemas.staff import InvitationDetail, InvitationInput
from dayrig.services.staff import invitations

router = create_member_router("staff", Permission.MANAGE_SETTINGS)


@router.get("/invitations")
def list_invitations(
    session: DatabaseSession, member: CurrentMember, query: Annotated[PageQuery, Query()]
) -> Page[InvitationDetail]:
    return invitations.list_invitations(session, member, query)


@router.post("/invitations", status_code=201)
def create_invitation(session: DatabaseSession, member: CurrentMember, body: InvitationInput) -> InvitationDetail:
    return invitations.describe_invitation(invitations.create_invitation(session, member, body))


@router.post("/invitations/{id}/resend")
def resend_invitation(session: DatabaseSession, member: CurrentMember, id: UUID) -> InvitationDetail:
    return invitations.describe_invitation(invitations.resend_invitation(session, member, id))


@router.delete("/invitations/{id}", status_code=204)
def revoke_invitation(session: DatabaseSession, member: CurrentMember, id: UUID) -> None:
    invitations.revoke_invitation(session, member, id)

from typing import Annotated
from uuid import UUID

from fastapi import Query

from dayrig.domain.permissions import Permission
from dayrig.routes.dependencies import CurrentIdentity, CurrentMember, DatabaseSession, require_permission
from dayrig.routes.member_router import create_member_router
from dayrig.schemas.account import MemberSummary
from dayrig.schemas.base import Page
from dayrig.schemas.staff import MemberDetail, MemberProfileInput, MemberQuery, PushTokenInput, RoleInput
from dayrig.services.staff import members, profile

router = create_member_router("staff")
can_manage = require_permission(Permission.MANAGE_SETTINGS)


@router.get("/members", dependencies=[require_permission(Permission.VIEW_ALL_WORK)])
def list_members(
    session: DatabaseSession, member: CurrentMember, query: Annotated[MemberQuery, Query()]
) -> Page[MemberDetail]:
    return members.list_members(session, member, query)


@router.put("/members/{id}/role", dependencies=[can_manage])
def change_member_role(session: DatabaseSession, member: CurrentMember, id: UUID, body: RoleInput) -> MemberDetail:
    return members.describe_member(session, members.change_role(session, member, id, body.role))


@router.delete("/members/{id}", status_code=204, dependencies=[can_manage])
def remove_member(session: DatabaseSession, member: CurrentMember, id: UUID) -> None:
    members.remove_member(session, member, id)


@router.put("/me/profile")
def update_member_profile(identity: CurrentIdentity, member: CurrentMember, body: MemberProfileInput) -> MemberSummary:
    return MemberSummary.from_record(profile.update_member_profile(member, identity.auth_session.user, body))


@router.put("/me/push-token", status_code=204)
def register_push_token(
    session: DatabaseSession, identity: CurrentIdentity, member: CurrentMember, body: PushTokenInput
) -> None:
    profile.register_push_token(session, member, identity.auth_session, body.push_token)

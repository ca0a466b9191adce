from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from dayrig.domain.invitations import InvitationStatus
from dayrig.domain.permissions import Role
from dayrig.schemas.account import MemberSummary
from dayrig.schemas.base import PageQuery, RequestModel, ResponseModel
from dayrig.schemas.fields import Email, Name, NewPassword, OptionalPhone, constrain_text


class MemberQuery(PageQuery):
    include_removed: bool = False


class RoleInput(RequestModel):
    role: Role


class MemberProfileInput(RequestModel):
    name: Name
    phone: OptionalPhone = None


class PushTokenInput(RequestModel):
    push_token: str = Field(pattern=r"^[ -~]{1,2000}$")


class MemberDetail(MemberSummary):
    email: str | None = Field(description="Null once the member has deleted their account.")
    active: bool
    open_job_count: int


class InvitationInput(RequestModel):
    email: Email
    role: Role


class InvitationDetail(ResponseModel):
    id: UUID
    email: str
    role: Role
    status: InvitationStatus
    expires_at: datetime


class InvitationCodeInput(RequestModel):
    code: Annotated[str, constrain_text(100, min_length=1)]


class JoinInput(InvitationCodeInput):
    password: NewPassword = Field(description="The existing account's password, or else the new account's.")
    name: Name | None = Field(default=None, description="Required for a new account.")


class InvitationPreview(ResponseModel):
    business_name: str
    logo_url: str | None
    inviter_name: str
    email: str
    role: Role
    has_account: bool

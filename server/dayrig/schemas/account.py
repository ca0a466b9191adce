from uuid import UUID

from pydantic import Field

from dayrig.domain.permissions import Permission, Role
from dayrig.schemas.base import RequestModel, ResponseModel
from dayrig.schemas.business import BusinessDetail
from dayrig.schemas.fields import Email, Name, NewPassword, Password


class SignUpInput(RequestModel):
    email: Email
    password: NewPassword
    name: Name


class SignInInput(RequestModel):
    email: Email
    password: Password


class PasswordResetRequestInput(RequestModel):
    email: Email


class PasswordResetInput(RequestModel):
    password: NewPassword


class PasswordChangeInput(RequestModel):
    password: Password
    new_password: NewPassword


class PasswordConfirmationInput(RequestModel):
    password: Password


class SessionToken(ResponseModel):
    token: str


class UserDetail(ResponseModel):
    id: UUID
    email: str
    name: str


class MemberSummary(ResponseModel):
    id: UUID
    name: str
    role: Role
    phone: str | None


class Capabilities(ResponseModel):
    """Which optional providers the server has."""

    sms: bool
    push: bool
    card_payments: bool
    accounting: bool


class Account(ResponseModel):
    """`member` and `business` are null until the user sets up or joins a business."""

    user: UserDetail
    member: MemberSummary | None
    business: BusinessDetail | None
    former_business_name: str | None = Field(description="The business that last removed a user who now has none.")
    permissions: list[Permission]
    capabilities: Capabilities

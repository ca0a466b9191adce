from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dayrig.domain.clock import get_utc_now
from dayrig.domain.invitations import InvitationStatus
from dayrig.domain.permissions import Role
from dayrig.models.base import BusinessRecord, build_scoped_foreign_key
from dayrig.models.business import Business
from dayrig.models.member import Member


class Invitation(BusinessRecord):
    """An offer of membership. Accepting or revoking it deletes the row."""

    __tablename__ = "invitations"
    __table_args__ = (UniqueConstraint("business_id", "email"), build_scoped_foreign_key("inviter_id", "members"))

    email: Mapped[str]
    role: Mapped[Role]
    inviter_id: Mapped[UUID]
    status: Mapped[InvitationStatus] = mapped_column(default=InvitationStatus.QUEUED)
    # Null until the worker has sent the e-mail.
    code_hash: Mapped[str | None] = mapped_column(unique=True)
    expires_at: Mapped[datetime]

    business: Mapped[Business] = relationship()
    inviter: Mapped[Member] = relationship(primaryjoin="foreign(Invitation.inviter_id) == Member.id")

    @property
    def current_status(self) -> InvitationStatus:
        return InvitationStatus.EXPIRED if self.expires_at <= get_utc_now() else self.status

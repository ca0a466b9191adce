from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dayrig.domain.permissions import Role
from dayrig.models.base import BusinessRecord
from dayrig.models.business import Business
from dayrig.models.user import User


class Member(BusinessRecord):
    __tablename__ = "members"
    __table_args__ = (
        UniqueConstraint("id", "business_id"),
        Index(None, "business_id"),
        Index(None, "user_id", unique=True, postgresql_where=text("active")),
    )

    # Null once the account is deleted. The row stays because past jobs refer to it.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    role: Mapped[Role]
    name: Mapped[str]
    phone: Mapped[str | None]
    push_token: Mapped[str | None] = mapped_column(index=True)
    # The `AuthSession` that registered `push_token`. Revoking it clears the token.
    push_session_id: Mapped[UUID | None] = mapped_column(index=True)
    active: Mapped[bool] = mapped_column(default=True)

    business: Mapped[Business] = relationship()
    user: Mapped[User | None] = relationship()

    @property
    def email(self) -> str | None:
        return self.user.email if self.user else None

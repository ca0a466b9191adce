from uuid import UUID

from sqlalchemy import ColumnElement, delete, update
from sqlalchemy.orm import Session

from dayrig.models.member import Member
from dayrig.models.user import AuthSession
from dayrig.services.live_updates import publish_revocation


def revoke_sessions(session: Session, user_id: UUID, *conditions: ColumnElement[bool]) -> None:
    """End the sessions of `user_id` that match `conditions`, with their sockets and their push token."""
    revoked_ids = session.scalars(
        delete(AuthSession).where(AuthSession.user_id == user_id, *conditions).returning(AuthSession.id)
    ).all()
    session.execute(
        update(Member).where(Member.push_session_id.in_(revoked_ids)).values(push_token=None, push_session_id=None)
    )
    publish_revocation(session, user_id)

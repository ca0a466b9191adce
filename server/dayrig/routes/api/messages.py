from typing import Annotated
from uuid import UUID

from fastapi import Query

from dayrig.routes.dependencies import CurrentMember, DatabaseSession
from dayrig.routes.member_router import create_member_router
from dayrig.schemas.base import Page
from dayrig.schemas.message import MessageLogEntry, MessageQuery
from dayrig.services.messages import history

router = create_member_router("messages")


@router.get("/messages")
def list_messages(
    session: DatabaseSession, member: CurrentMember, query: Annotated[MessageQuery, Query()]
) -> Page[MessageLogEntry]:
    return history.list_message_log(session, member, query)


@router.post("/messages/{id}/resend")
def resend_message(session: DatabaseSession, member: CurrentMember, id: UUID) -> MessageLogEntry:
    return history.describe_message(history.resend_message(session, member, id))

"""The client sends `{"token": ...}` once. Every server frame is `{"tables": [...]}` and never carries data.

`["*"]` means "refetch everything" and is always the first frame. An empty list is a heartbeat.
"""

from contextlib import suppress
from uuid import UUID

from anyio import create_task_group, fail_after
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from dayrig.domain.errors.base import UnauthenticatedError
from dayrig.routes.dependencies import open_transaction
from dayrig.schemas.live import LiveAuthenticationFrame
from dayrig.services.accounts.sessions import authenticate_token
from dayrig.services.live_subscriptions import SubscriptionRegistry

AUTHENTICATION_TIMEOUT_SECONDS = 10
# React Native does not expose protocol pings, so a client detects a dead connection by missing heartbeats.
HEARTBEAT_INTERVAL_SECONDS = 25
UNAUTHENTICATED_CLOSE_CODE = 4401

router = APIRouter()


async def receive_token(websocket: WebSocket) -> str:
    with fail_after(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect()
    return LiveAuthenticationFrame.model_validate_json(message.get("text") or "").token


async def authenticate_socket(websocket: WebSocket, token: str) -> tuple[UUID, UUID]:
    """Return only the business id and user id, so that an open socket retains no ORM rows."""
    async with open_transaction(websocket) as session:
        identity = await run_in_threadpool(authenticate_token, session, token)
    if identity.member is None:
        raise UnauthenticatedError()
    return identity.member.business_id, identity.auth_session.user_id


async def send_hints(websocket: WebSocket, token: str) -> None:
    business_id, user_id = await authenticate_socket(websocket, token)
    registry: SubscriptionRegistry = websocket.state.subscription_registry
    with registry.open_subscription(business_id, user_id) as subscription:
        while True:
            tables = await subscription.wait_for_tables(HEARTBEAT_INTERVAL_SECONDS)
            if subscription.needs_authentication:
                subscription.needs_authentication = False
                await authenticate_socket(websocket, token)
            await websocket.send_json({"tables": tables})


async def send_hints_until_disconnect(websocket: WebSocket, token: str) -> None:
    async with create_task_group() as task_group:
        task_group.start_soon(send_hints, websocket, token)
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass
        task_group.cancel_scope.cancel()


@router.websocket("/live")
async def stream_live_updates(websocket: WebSocket) -> None:
    await websocket.accept()
    close_code = None
    try:
        await send_hints_until_disconnect(websocket, await receive_token(websocket))
    except* UnauthenticatedError:
        close_code = UNAUTHENTICATED_CLOSE_CODE
    except* (ValidationError, TimeoutError):
        close_code = status.WS_1008_POLICY_VIOLATION
    except* OperationalError:
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* WebSocketDisconnect:
        pass
    if close_code:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dayrig.domain.errors.base import PayloadTooLargeError
from dayrig.domain.limits import MAX_IMPORT_BYTES, MAX_JSON_BYTES, MAX_UPLOAD_BYTES, MEBIBYTE, MULTIPART_OVERHEAD_BYTES


class BodyLimitError(HTTPException):
    """Carries `cause` through FastAPI's body parser, which turns any other exception type into a 400."""

    def __init__(self, limit_bytes: int) -> None:
        super().__init__(HTTPStatus.REQUEST_ENTITY_TOO_LARGE)
        self.cause = PayloadTooLargeError(limit_mib=limit_bytes // MEBIBYTE)


def get_body_limit(path: str, headers: Headers) -> int:
    if not headers.get("content-type", "").startswith("multipart/form-data"):
        return MAX_JSON_BYTES
    return (MAX_IMPORT_BYTES if "/imports/" in path else MAX_UPLOAD_BYTES) + MULTIPART_OVERHEAD_BYTES


class BodyLimitMiddleware:
    """Stops reading a body at its limit. Starlette's own limit answers in plain text and does not name the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        limit_bytes = get_body_limit(scope["path"], Headers(scope=scope))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > limit_bytes:
                raise BodyLimitError(limit_bytes)
            return message

        await self.app(scope, receive_within_limit, send)

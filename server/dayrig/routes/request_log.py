import logging
import time
from collections.abc import Sequence
from uuid import uuid4

from fastapi.routing import iter_route_contexts
from starlette.datastructures import MutableHeaders
from starlette.routing import BaseRoute
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.contextvars import bind_contextvars

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    """Logs each request by its route template, because paths hold tokens and query strings hold search terms."""

    def __init__(self, app: ASGIApp, routes: Sequence[BaseRoute]) -> None:
        self.app = app
        self.paths_by_route_id = {id(route.original_route): route.path for route in iter_route_contexts(routes)}

    def get_route_path(self, route: BaseRoute | None) -> str | None:
        """An HTTP route's own `path` lacks the prefixes of its parent routers. A WebSocket route's has them."""
        return self.paths_by_route_id.get(id(route), getattr(route, "path", None))

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self.app(scope, receive, send)
            return

        request_id, start_time = uuid4().hex, time.perf_counter()
        status: int | None = None
        # The id stays bound after the call, because uvicorn then logs an unhandled exception in the same task.
        bind_contextvars(request_id=request_id)

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message)["X-Request-Id"] = request_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            fields = {
                "method": scope.get("method"),
                "route": self.get_route_path(scope.get("route")),
                "status": status,
                "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
            }
            logger.info("%s_request", scope["type"], extra=fields)

import hashlib
from collections.abc import Callable, Coroutine
from functools import partial
from typing import Annotated, Any

from fastapi import Header, Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.routing import APIRoute

from dayrig.routes.dependencies import CurrentMember, DatabaseSession
from dayrig.services.idempotency import claim_idempotency_key, save_response


class DuplicateRequestError(Exception):
    """Skips the endpoint of a request that has already been answered with `response`."""

    def __init__(self, response: Response) -> None:
        self.response = response


async def hash_request(request: Request) -> str:
    digest = hashlib.sha256(f"{request.method} {request.url.path}?{request.url.query}\n".encode())
    if not request.headers.get("content-type", "").startswith("multipart/form-data"):
        digest.update(await request.body())
        return digest.hexdigest()

    # A retry has a new multipart boundary, so the parts are hashed instead of the body.
    for name, value in (await request.form()).multi_items():
        digest.update(name.encode())
        if isinstance(value, str):
            digest.update(value.encode())
        else:
            digest.update(await value.read())
            await value.seek(0)
    return digest.hexdigest()


async def deduplicate_request(
    request: Request,
    session: DatabaseSession,
    member: CurrentMember,
    idempotency_key: Annotated[str | None, Header(pattern=r"^[ -~]{1,200}$")] = None,
) -> None:
    if idempotency_key is None or request.method in ("GET", "HEAD"):
        return
    request_hash = await hash_request(request)
    record = await run_in_threadpool(claim_idempotency_key, session, member, idempotency_key, request_hash)
    if record and record.status_code is not None:
        raise DuplicateRequestError(Response(record.response_body, record.status_code, media_type="application/json"))
    request.state.save_response = partial(save_response, session, member.id, idempotency_key)


def has_claimed_key(request: Request) -> bool:
    return hasattr(request.state, "save_response")


def store_response(request: Request, response: Response) -> None:
    """Make `response` the answer to retries of `request`, if it has an `Idempotency-Key`."""
    if has_claimed_key(request):
        request.state.save_response(response.status_code, bytes(response.body))


class IdempotentRoute(APIRoute):
    """Stores the response beside its `Idempotency-Key` before the request's transaction commits."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_request_once(request: Request) -> Response:
            try:
                response = await handle_request(request)
            except DuplicateRequestError as duplicate:
                return duplicate.response
            if has_claimed_key(request):
                await run_in_threadpool(store_response, request, response)
            return response

        return handle_request_once

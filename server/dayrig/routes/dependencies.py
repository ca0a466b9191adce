from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated, BinaryIO

from anyio import CancelScope
from fastapi import Depends, Request, UploadFile, params
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session

from dayrig.domain.errors.accounts import BusinessRequiredError
from dayrig.domain.errors.base import PayloadTooLargeError, UnauthenticatedError
from dayrig.domain.limits import MAX_UPLOAD_BYTES, MEBIBYTE
from dayrig.domain.permissions import Permission, check_permission
from dayrig.models.member import Member
from dayrig.services.accounts.sessions import Identity, authenticate_token


@asynccontextmanager
async def open_transaction(connection: HTTPConnection) -> AsyncIterator[Session]:
    """Commit on success and roll back on an exception."""
    state = connection.app.state
    # Requests wait here, not in the connection pool: threads blocked there would starve those that hold a connection.
    async with state.database_semaphore:
        session: Session = state.session_factory()
        try:
            yield session
            await run_in_threadpool(session.commit)
        except BaseException:
            with CancelScope(shield=True):
                await run_in_threadpool(session.close)
            raise


async def get_session(request: Request) -> AsyncIterator[Session]:
    async with open_transaction(request) as session:
        yield session


# With scope="function" the commit happens before the response is sent, so a failed commit is never a 200.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]
BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def get_identity(session: DatabaseSession, credentials: BearerCredentials) -> Identity:
    if credentials is None:
        raise UnauthenticatedError()
    return authenticate_token(session, credentials.credentials)


CurrentIdentity = Annotated[Identity, Depends(get_identity)]


async def get_member(identity: CurrentIdentity) -> Member:
    if identity.member is None:
        raise BusinessRequiredError()
    return identity.member


CurrentMember = Annotated[Member, Depends(get_member)]


def require_permission(permission: Permission) -> params.Depends:
    async def check_member(member: CurrentMember) -> None:
        check_permission(member.role, permission)

    return params.Depends(check_member)


async def get_client_ip(request: Request) -> str | None:
    return request.client.host if request.client else None


ClientIp = Annotated[str | None, Depends(get_client_ip)]


def open_upload(file: UploadFile, max_bytes: int = MAX_UPLOAD_BYTES) -> BinaryIO:
    if file.size and file.size > max_bytes:
        raise PayloadTooLargeError(field="file", limit_mib=max_bytes // MEBIBYTE)
    return file.file

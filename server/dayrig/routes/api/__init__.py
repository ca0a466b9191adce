"""Every module of this package exports a `router`."""

from fastapi import APIRouter

from dayrig.routes.discovery import include_package_routers
from dayrig.schemas.base import ErrorResponse

router = APIRouter(prefix="/api/v1", responses={"4XX": {"model": ErrorResponse}})
include_package_routers(router, __name__, __path__)

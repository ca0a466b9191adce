"""Every module of this package exports a `router`."""

from fastapi import APIRouter

from dayrig.routes.discovery import include_package_routers

router = APIRouter(include_in_schema=False)
include_package_routers(router, __name__, __path__)

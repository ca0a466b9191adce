from importlib import import_module
from pkgutil import iter_modules

from fastapi import APIRouter

from dayrig.schemas.base import ErrorResponse

router = APIRouter(prefix="/api/v1", responses={"4XX": {"model": ErrorResponse}})

for module in iter_modules(__path__):
    router.include_router(import_module(f"{__name__}.{module.name}").router)

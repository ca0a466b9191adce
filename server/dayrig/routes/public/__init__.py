from importlib import import_module
from pkgutil import iter_modules

from fastapi import APIRouter

router = APIRouter(include_in_schema=False)

for module in iter_modules(__path__):
    router.include_router(import_module(f"{__name__}.{module.name}").router)

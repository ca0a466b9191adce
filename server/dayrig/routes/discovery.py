from collections.abc import Iterable
from importlib import import_module
from pkgutil import iter_modules

from fastapi import APIRouter


def include_package_routers(router: APIRouter, package_name: str, package_path: Iterable[str]) -> None:
    for module in iter_modules(package_path):
        router.include_router(import_module(f"{package_name}.{module.name}").router)

from fastapi import APIRouter

from dayrig.routes.public import estimates, invoices, logos, password_reset

router = APIRouter(include_in_schema=False)

for module in (estimates, invoices, logos, password_reset):
    router.include_router(module.router)

from fastapi import APIRouter

from dayrig.routes.api import (
    account,
    auth,
    business,
    catalog,
    customers,
    estimates,
    invoices,
    jobs,
    payments,
    signatures,
)
from dayrig.schemas.base import ErrorResponse

router = APIRouter(prefix="/api/v1", responses={"4XX": {"model": ErrorResponse}})

for module in (auth, account, business, catalog, customers, estimates, jobs, invoices, payments, signatures):
    router.include_router(module.router)

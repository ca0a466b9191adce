from fastapi import APIRouter

from dayrig.routes.webhooks import payments

router = APIRouter(prefix="/webhooks", include_in_schema=False)
router.include_router(payments.router)

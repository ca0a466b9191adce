from typing import Annotated

from fastapi import APIRouter, Depends, Request

from dayrig.routes.dependencies import DatabaseSession
from dayrig.services.payments.settlement import apply_gateway_event

router = APIRouter()


async def read_raw_body(request: Request) -> bytes:
    return await request.body()


# `body` precedes `session`, so a slow upload holds no database slot.
@router.post("/payments", status_code=204)
def receive_payment_event(
    request: Request, body: Annotated[bytes, Depends(read_raw_body)], session: DatabaseSession
) -> None:
    apply_gateway_event(session, body, request.headers)

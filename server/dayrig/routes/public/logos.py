from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from fastapi.responses import StreamingResponse

from dayrig.routes.dependencies import DatabaseSession
from dayrig.services.businesses.logo import stream_logo

router = APIRouter()


@router.get("/logos/{business_id}/{file_name}")
def get_logo(
    session: DatabaseSession, business_id: UUID, file_name: Annotated[str, Path(pattern=r"^[\w.-]+$")]
) -> StreamingResponse:
    return StreamingResponse(
        stream_logo(session, business_id, file_name), media_type="image/png", headers={"Cache-Control": "max-age=86400"}
    )

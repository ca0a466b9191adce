"""Shows the error pages that no ordinary request produces, for the accessibility tests and the screenshots."""

from http import HTTPStatus

from fastapi import APIRouter, HTTPException

router = APIRouter(prefix="/dev", include_in_schema=False)


@router.get("/errors/{status_code}")
def raise_http_error(status_code: HTTPStatus) -> None:
    raise HTTPException(status_code)

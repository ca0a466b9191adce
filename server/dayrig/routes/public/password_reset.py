from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form, Response
from pydantic import ValidationError
from sqlalchemy.orm import Session

from dayrig.routes.dependencies import DatabaseSession
from dayrig.routes.pages import PublicToken, render_page
from dayrig.schemas.account import PasswordResetInput
from dayrig.services.accounts import password_resets

router = APIRouter()


def render_reset_form(session: Session, token: str, *, has_error: bool) -> Response:
    email = password_resets.get_password_reset(session, token).user.email
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY if has_error else HTTPStatus.OK
    return render_page("pages/password_reset.html", status_code=status_code, email=email, has_error=has_error)


@router.get("/reset-password/{token}")
def show_reset_form(session: DatabaseSession, token: PublicToken) -> Response:
    return render_reset_form(session, token, has_error=False)


@router.post("/reset-password/{token}")
def reset_password(session: DatabaseSession, token: PublicToken, password: Annotated[str, Form()] = "") -> Response:
    try:
        reset = PasswordResetInput(password=password)
    except ValidationError:
        return render_reset_form(session, token, has_error=True)
    password_resets.reset_password(session, token, reset.password)
    return render_page("pages/password_changed.html")

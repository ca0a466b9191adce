"""The reports page for a computer. Its session token stays in a cookie that scripts cannot read and the API ignores."""

from contextlib import suppress
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Cookie, Depends, Form, Query, Request, Response
from pydantic import ValidationError

from dayrig.domain.errors.accounts import InvalidCredentialsError
from dayrig.domain.errors.base import DomainError, ForbiddenError, UnauthenticatedError
from dayrig.models.member import Member
from dayrig.routes.dependencies import DatabaseSession
from dayrig.routes.downloads import build_report_download
from dayrig.routes.error_handlers import get_error_status
from dayrig.routes.pages import redirect_to_page, render_page
from dayrig.runtime import get_settings
from dayrig.schemas.account import SignInInput
from dayrig.schemas.report import ReportPageQuery
from dayrig.services.reports.browser_sessions import authenticate_viewer, sign_in_viewer, sign_out_viewer
from dayrig.services.reports.page import build_page_context
from dayrig.services.reports.summary import build_summary

COOKIE_NAME = "dayrig_reports"
REPORTS_PATH = "/reports"
SIGN_IN_PATH = "/reports/sign-in"

SessionCookie = Annotated[str, Cookie(alias=COOKIE_NAME)]

router = APIRouter()


def get_viewer(session: DatabaseSession, token: SessionCookie = "") -> Member:
    return authenticate_viewer(session, token)


Viewer = Annotated[Member, Depends(get_viewer)]


def render_sign_in_error(email: str, error: DomainError) -> Response:
    status_code = get_error_status(error)
    return render_page("pages/reports/sign_in.html", status_code=status_code, email=email, error_code=error.code)


@router.get(SIGN_IN_PATH)
def show_reports_sign_in() -> Response:
    return render_page("pages/reports/sign_in.html", email="", error_code=None)


@router.post(SIGN_IN_PATH)
def sign_in_to_reports(
    session: DatabaseSession, email: Annotated[str, Form()] = "", password: Annotated[str, Form()] = ""
) -> Response:
    try:
        token = sign_in_viewer(session, SignInInput(email=email, password=password))
    except ValidationError:
        return render_sign_in_error(email, InvalidCredentialsError())
    except DomainError as error:
        return render_sign_in_error(email, error)

    response = redirect_to_page(REPORTS_PATH)
    is_https = get_settings(session).public_url.startswith("https:")
    response.set_cookie(COOKIE_NAME, token, path=REPORTS_PATH, secure=is_https, httponly=True, samesite="lax")
    return response


@router.post("/reports/sign-out")
def sign_out_of_reports(session: DatabaseSession, token: SessionCookie = "") -> Response:
    with suppress(UnauthenticatedError):
        sign_out_viewer(session, token)
    response = redirect_to_page(SIGN_IN_PATH)
    response.delete_cookie(COOKIE_NAME, path=REPORTS_PATH)
    return response


@router.get(REPORTS_PATH)
def show_reports(request: Request, session: DatabaseSession, token: SessionCookie = "") -> Response:
    try:
        member = authenticate_viewer(session, token)
    except (UnauthenticatedError, ForbiddenError):
        return redirect_to_page(SIGN_IN_PATH)

    try:
        query = ReportPageQuery.model_validate(dict(request.query_params))
    except ValidationError:
        return render_page(
            "pages/reports/index.html",
            status_code=HTTPStatus.UNPROCESSABLE_ENTITY,
            invalid_parameters=request.query_params,
            **build_page_context(session, member, ReportPageQuery()),
        )
    return render_page("pages/reports/index.html", invalid_parameters={}, **build_page_context(session, member, query))


@router.get("/reports/figures")
def show_report_figures(
    session: DatabaseSession, member: Viewer, query: Annotated[ReportPageQuery, Query()]
) -> Response:
    return render_page("pages/reports/figures.html", **build_page_context(session, member, query))


@router.get("/reports/summary.csv")
def download_report(session: DatabaseSession, member: Viewer, query: Annotated[ReportPageQuery, Query()]) -> Response:
    return build_report_download(member.business, build_summary(session, member, query))

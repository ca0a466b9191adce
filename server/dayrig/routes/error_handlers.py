"""Turns every refusal into `{code, message, fieldErrors, details}`, or into a page for a browser."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic.alias_generators import to_camel
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from dayrig.domain.errors.base import (
    ConflictError,
    DomainError,
    ForbiddenError,
    InvalidInputError,
    NotFoundError,
    PayloadTooLargeError,
    RateLimitedError,
    UnauthenticatedError,
    UnavailableError,
)
from dayrig.routes.body_limit import BodyLimitError
from dayrig.routes.pages import render_page
from dayrig.schemas.base import ErrorResponse, FieldError

logger = logging.getLogger(__name__)

ERROR_STATUSES: dict[type[DomainError], HTTPStatus] = {
    UnauthenticatedError: HTTPStatus.UNAUTHORIZED,
    ForbiddenError: HTTPStatus.FORBIDDEN,
    NotFoundError: HTTPStatus.NOT_FOUND,
    ConflictError: HTTPStatus.CONFLICT,
    PayloadTooLargeError: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    InvalidInputError: HTTPStatus.UNPROCESSABLE_ENTITY,
    RateLimitedError: HTTPStatus.TOO_MANY_REQUESTS,
    UnavailableError: HTTPStatus.SERVICE_UNAVAILABLE,
}
JSON_PATH_PREFIXES = ("/api/", "/webhooks/", "/health")


def get_error_status(error: DomainError) -> HTTPStatus:
    return next(status for error_type, status in ERROR_STATUSES.items() if isinstance(error, error_type))


def build_error_response(request: Request, status_code: int, body: ErrorResponse) -> Response:
    if request.url.path.startswith(JSON_PATH_PREFIXES):
        return Response(body.model_dump_json(), status_code, media_type="application/json")
    return render_page("pages/error.html", status_code=status_code, error_status=status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(request: Request, error: DomainError) -> Response:
        body = ErrorResponse(
            code=error.code,
            message=str(error),
            field_errors=[FieldError(field=error.field, code=error.code, message=str(error))] if error.field else [],
            details={to_camel(name): value for name, value in error.details.items()},
        )
        return build_error_response(request, get_error_status(error), body)

    @app.exception_handler(BodyLimitError)
    async def handle_body_limit_error(request: Request, error: BodyLimitError) -> Response:
        return await handle_domain_error(request, error.cause)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        # The first element of `loc` is the part of the request: body, query, path or header.
        field_errors = [
            FieldError(field=".".join(map(str, item["loc"][1:])), code=item["type"], message=item["msg"])
            for item in error.errors()
        ]
        message = f"{field_errors[0].field or 'body'}: {field_errors[0].message}"
        body = ErrorResponse(code="invalid_request", message=message, field_errors=field_errors)
        return build_error_response(request, HTTPStatus.UNPROCESSABLE_ENTITY, body)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> Response:
        body = ErrorResponse(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        response = build_error_response(request, error.status_code, body)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    async def handle_database_error(request: Request, error: OperationalError) -> Response:
        logger.warning("The transaction failed", exc_info=error)
        message = f"The transaction failed with {type(error.orig).__name__}. Retry with the same Idempotency-Key."
        body = ErrorResponse(code="database_unavailable", message=message)
        return build_error_response(request, HTTPStatus.SERVICE_UNAVAILABLE, body)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> Response:
        body = ErrorResponse(code="internal_error", message="The request raised an unexpected exception.")
        return build_error_response(request, HTTPStatus.INTERNAL_SERVER_ERROR, body)

import secrets
from collections.abc import Mapping
from http import HTTPStatus
from typing import Annotated

from fastapi import Path
from fastapi.responses import HTMLResponse, RedirectResponse
from pydantic import ValidationError

from dayrig.models.business import Business
from dayrig.services.rendering import render_template

PublicToken = Annotated[str, Path(pattern=r"^[\w-]{1,100}$")]

PRIVACY_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}
CSP_DIRECTIVES = {
    "default-src": "'none'",
    "base-uri": "'none'",
    "connect-src": "'self'",
    "font-src": "'self'",
    "form-action": "'self'",
    "frame-ancestors": "'none'",
    "img-src": "'self'",
    "script-src": "'self'",
}


def render_page(
    template_name: str,
    *,
    business: Business | None = None,
    status_code: int = HTTPStatus.OK,
    csp_overrides: Mapping[str, str] | None = None,
    **context: object,
) -> HTMLResponse:
    """Render a page in the branding of `business`, or Dayrig's own if it is None."""
    nonce = secrets.token_urlsafe(16)
    directives = {**CSP_DIRECTIVES, "style-src": f"'self' 'nonce-{nonce}'", **(csp_overrides or {})}
    policy = "; ".join(f"{name} {value}" for name, value in directives.items())
    logo_url = business and business.logo_url
    html = render_template(template_name, business=business, logo_url=logo_url, nonce=nonce, **context)
    return HTMLResponse(html, status_code, {**PRIVACY_HEADERS, "Content-Security-Policy": policy})


def redirect_to_page(path: str) -> RedirectResponse:
    return RedirectResponse(path, HTTPStatus.SEE_OTHER, PRIVACY_HEADERS)


def list_invalid_fields(error: ValidationError) -> set[str]:
    return {str(item["loc"][0]) for item in error.errors()}

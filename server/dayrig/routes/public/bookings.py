from collections.abc import Collection
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form, Response
from pydantic import ValidationError
from sqlalchemy.orm import Session

from dayrig.domain.errors.base import RateLimitedError
from dayrig.models.business import Business
from dayrig.routes.dependencies import ClientIp, DatabaseSession
from dayrig.routes.pages import list_invalid_fields, redirect_to_page, render_page
from dayrig.runtime import build_public_url
from dayrig.schemas.booking import BookingForm, BookingSlug
from dayrig.services.bookings import submission
from dayrig.services.bookings.links import build_booking_url, get_bookable_business

EMBEDDABLE_CSP = {"frame-ancestors": "*"}

router = APIRouter()


def render_booking_form(
    session: Session,
    business: Business,
    form: BookingForm,
    errors: Collection[str] = (),
    status_code: int = HTTPStatus.OK,
) -> Response:
    return render_page(
        "pages/booking.html",
        business=business,
        status_code=status_code,
        csp_overrides=EMBEDDABLE_CSP,
        form=form,
        errors=errors,
        hourly_limit=submission.BOOKING_LIMIT.max_hits,
        page_url=build_booking_url(session, business),
        image_url=business.logo_url and build_public_url(session, business.logo_url),
    )


@router.get("/book/{slug}")
@router.head("/book/{slug}")
def show_booking_form(session: DatabaseSession, slug: BookingSlug) -> Response:
    return render_booking_form(session, get_bookable_business(session, slug), BookingForm())


@router.post("/book/{slug}")
def submit_booking(
    session: DatabaseSession, slug: BookingSlug, form: Annotated[BookingForm, Form()], ip: ClientIp
) -> Response:
    business = get_bookable_business(session, slug)
    try:
        submission.submit_booking(session, business, form, ip)
    except ValidationError as error:
        return render_booking_form(session, business, form, list_invalid_fields(error), HTTPStatus.UNPROCESSABLE_ENTITY)
    except RateLimitedError:
        return render_booking_form(session, business, form, {"rate_limit"}, HTTPStatus.TOO_MANY_REQUESTS)
    return redirect_to_page(f"/book/{slug}/sent")


@router.get("/book/{slug}/sent")
def show_booking_confirmation(session: DatabaseSession, slug: BookingSlug) -> Response:
    business = get_bookable_business(session, slug)
    return render_page("pages/booking_sent.html", business=business, csp_overrides=EMBEDDABLE_CSP)

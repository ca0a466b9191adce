from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from dayrig.domain.errors.bookings import BookingSlugTakenError
from dayrig.models.business import Business
from dayrig.runtime import build_public_url
from dayrig.schemas.booking import BookingLink
from dayrig.services.qr_codes import build_qr_code
from dayrig.services.records import fetch_one
from dayrig.services.rendering import render_template


def get_bookable_business(session: Session, slug: str) -> Business:
    return fetch_one(session, select(Business).where(Business.booking_slug == slug, Business.deleted_at.is_(None)))


def build_booking_url(session: Session, business: Business) -> str:
    return build_public_url(session, f"/book/{business.booking_slug}")


def describe_booking_link(session: Session, business: Business) -> BookingLink:
    url = build_booking_url(session, business)
    embed_snippet = render_template("booking_snippet.html", business=business, url=url)
    return BookingLink(slug=business.booking_slug, url=url, qr_code=build_qr_code(url), embed_snippet=embed_snippet)


def change_booking_slug(session: Session, business: Business, slug: str) -> Business:
    business.booking_slug = slug
    try:
        session.flush()
    except IntegrityError as error:
        raise BookingSlugTakenError(slug=slug) from error
    return business

from sqlalchemy.orm import Session

from dayrig.domain.messages import Channel, MessageEvent
from dayrig.domain.phone import normalize_phone
from dayrig.models.business import Business
from dayrig.schemas.business import BusinessDetail, BusinessProfileInput
from dayrig.services.businesses.currency import change_currency
from dayrig.services.messages.rules import get_rule


def describe_business(session: Session, business: Business) -> BusinessDetail:
    en_route_rule = get_rule(session, business, MessageEvent.EN_ROUTE, Channel.SMS)
    return BusinessDetail.from_record(business, en_route_template=en_route_rule.template)


def apply_profile(business: Business, profile: BusinessProfileInput) -> None:
    for field_name in BusinessProfileInput.model_fields:
        setattr(business, field_name, getattr(profile, field_name))
    business.phone = profile.phone and normalize_phone(profile.phone, profile.country)


def update_profile(session: Session, business: Business, profile: BusinessProfileInput) -> Business:
    if profile.currency != business.currency:
        change_currency(session, business, profile.currency)
    apply_profile(business, profile)
    return business

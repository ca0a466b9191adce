import secrets

from sqlalchemy import select
from sqlalchemy.orm import Session

from dayrig.domain.errors.accounts import AlreadyMemberError
from dayrig.domain.message_templates import validate_template
from dayrig.domain.messages import Channel, MessageEvent
from dayrig.domain.permissions import Role
from dayrig.domain.search import normalize_search_text
from dayrig.models.business import Business, DocumentCounter, DocumentType
from dayrig.models.member import Member
from dayrig.models.user import User
from dayrig.schemas.business import BusinessSetupInput
from dayrig.services.accounts.sessions import find_active_member
from dayrig.services.businesses.profile import apply_profile
from dayrig.services.catalog import create_catalog_item
from dayrig.services.messages.rules import create_default_rules, get_rule
from dayrig.services.records import lock_record


def generate_booking_slug(session: Session, business_name: str) -> str:
    words = normalize_search_text(business_name)[:40].split()
    while True:
        slug = "-".join([*words, secrets.token_hex(3)])
        if session.scalar(select(Business.id).where(Business.booking_slug == slug)) is None:
            return slug


def add_member(session: Session, business: Business, user: User, role: Role) -> Member:
    lock_record(session, select(User), user.id)
    if find_active_member(session, user.id):
        raise AlreadyMemberError()
    member = Member(business=business, user=user, role=role, name=user.name)
    session.add(member)
    session.flush()
    return member


def create_business(session: Session, user: User, setup: BusinessSetupInput) -> Business:
    business = Business(trade=setup.trade, booking_slug=generate_booking_slug(session, setup.name))
    apply_profile(business, setup)
    owner = add_member(session, business, user, Role.ADMIN)

    session.add_all(DocumentCounter(business_id=business.id, document_type=type_) for type_ in DocumentType)
    create_default_rules(session, business)
    if setup.en_route_template:
        validate_template(MessageEvent.EN_ROUTE, Channel.SMS, setup.en_route_template, field="enRouteTemplate")
        get_rule(session, business, MessageEvent.EN_ROUTE, Channel.SMS).template = setup.en_route_template
    for item in setup.catalog_items:
        create_catalog_item(session, owner, item)
    return business

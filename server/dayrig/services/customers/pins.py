from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from dayrig.models.customer import Address
from dayrig.models.job import Job
from dayrig.models.member import Member
from dayrig.schemas.customer import AddressDetail, PinInput
from dayrig.services.records import lock_record
from dayrig.services.visibility import can_view_all_work, select_visible_jobs


def select_pinnable_addresses(member: Member) -> Select[Address]:
    statement = select(Address).where(Address.business_id == member.business_id)
    if can_view_all_work(member):
        return statement
    return statement.where(select_visible_jobs(member).where(Job.address_id == Address.id).exists())


def set_address_pin(session: Session, member: Member, address_id: UUID, pin: PinInput | None) -> AddressDetail:
    address = lock_record(session, select_pinnable_addresses(member), address_id)
    address.lat, address.lng = (pin.lat, pin.lng) if pin else (None, None)
    return AddressDetail.from_record(address)

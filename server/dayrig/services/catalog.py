from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, Select, Text, any_, bindparam, select, update
from sqlalchemy.orm import Session

from dayrig.models.catalog_item import CatalogItem
from dayrig.models.member import Member
from dayrig.schemas.base import Page, PageQuery
from dayrig.schemas.catalog import CatalogItemDetail, CatalogItemInput
from dayrig.services.pagination import fetch_page
from dayrig.services.records import lock_record

# `use_count` only ranks suggestions, so a row that another transaction holds is skipped, not awaited.
USED_ITEM_IDS = (
    select(CatalogItem.id)
    .where(
        CatalogItem.business_id == bindparam("item_business_id"),
        CatalogItem.name == any_(bindparam("names", type_=ARRAY(Text))),
    )
    .with_for_update(skip_locked=True)
)
RECORD_USE_STATEMENT = (
    update(CatalogItem).where(CatalogItem.id.in_(USED_ITEM_IDS)).values(use_count=CatalogItem.use_count + 1)
)


def select_catalog(member: Member) -> Select[CatalogItem]:
    return select(CatalogItem).where(CatalogItem.business_id == member.business_id)


def list_catalog_items(session: Session, member: Member, query: PageQuery) -> Page[CatalogItemDetail]:
    return fetch_page(
        session,
        select_catalog(member),
        query,
        [CatalogItem.name, CatalogItem.id],
        lambda row: CatalogItemDetail.from_record(row.CatalogItem),
    )


def create_catalog_item(session: Session, member: Member, item_input: CatalogItemInput) -> CatalogItem:
    item = CatalogItem(business_id=member.business_id, **item_input.model_dump())
    session.add(item)
    session.flush()
    return item


def update_catalog_item(session: Session, member: Member, item_id: UUID, item_input: CatalogItemInput) -> CatalogItem:
    item = lock_record(session, select_catalog(member), item_id)
    item.name = item_input.name
    item.unit_price_minor = item_input.unit_price_minor
    item.taxable = item_input.taxable
    return item


def delete_catalog_item(session: Session, member: Member, item_id: UUID) -> None:
    session.delete(lock_record(session, select_catalog(member), item_id))


def record_catalog_use(session: Session, business_id: UUID, names: Collection[str]) -> None:
    session.connection().execute(RECORD_USE_STATEMENT, {"item_business_id": business_id, "names": list(names)})

from typing import Annotated
from uuid import UUID

from fastapi import Query

from dayrig.domain.permissions import Permission
from dayrig.routes.dependencies import CurrentMember, DatabaseSession, require_permission
from dayrig.routes.member_router import create_member_router
from dayrig.schemas.base import Page, PageQuery
from dayrig.schemas.catalog import CatalogItemDetail, CatalogItemInput
from dayrig.services import catalog

router = create_member_router("catalog")
can_manage = require_permission(Permission.MANAGE_SETTINGS)


@router.get("/catalog-items")
def list_catalog_items(
    session: DatabaseSession, member: CurrentMember, query: Annotated[PageQuery, Query()]
) -> Page[CatalogItemDetail]:
    return catalog.list_catalog_items(session, member, query)


@router.post("/catalog-items", status_code=201, dependencies=[can_manage])
def create_catalog_item(session: DatabaseSession, member: CurrentMember, body: CatalogItemInput) -> CatalogItemDetail:
    return CatalogItemDetail.from_record(catalog.create_catalog_item(session, member, body))


@router.put("/catalog-items/{id}", dependencies=[can_manage])
def update_catalog_item(
    session: DatabaseSession, member: CurrentMember, id: UUID, body: CatalogItemInput
) -> CatalogItemDetail:
    return CatalogItemDetail.from_record(catalog.update_catalog_item(session, member, id, body))


@router.delete("/catalog-items/{id}", status_code=204, dependencies=[can_manage])
def delete_catalog_item(session: DatabaseSession, member: CurrentMember, id: UUID) -> None:
    catalog.delete_catalog_item(session, member, id)

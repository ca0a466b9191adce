from typing import Annotated

from fastapi import Query

from dayrig.routes.dependencies import CurrentMember, DatabaseSession
from dayrig.routes.member_router import create_member_router
from dayrig.schemas.search import SearchQuery, SearchResults
from dayrig.services import search

router = create_member_router("search")


@router.get("/search")
def search_records(
    session: DatabaseSession, member: CurrentMember, query: Annotated[SearchQuery, Query()]
) -> SearchResults:
    return search.search_records(session, member, query)

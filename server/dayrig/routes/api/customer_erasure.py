from uuid import UUID

from dayrig.domain.permissions import Permission
from dayrig.routes.dependencies import CurrentMember, DatabaseSession
from dayrig.routes.member_router import create_member_router
from dayrig.services.privacy import customer_erasure

router = create_member_router("privacy", Permission.MANAGE_SETTINGS)


@router.post("/customers/{id}/erase", status_code=204)
def erase_customer(session: DatabaseSession, member: CurrentMember, id: UUID) -> None:
    customer_erasure.erase_customer(session, member, id)

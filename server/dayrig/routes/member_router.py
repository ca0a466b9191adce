from fastapi import APIRouter, Depends

from dayrig.domain.permissions import Permission
from dayrig.routes.dependencies import require_permission
from dayrig.routes.idempotency import IdempotentRoute, deduplicate_request


def create_member_router(tag: str, permission: Permission | None = None) -> APIRouter:
    """Create a router whose routes need a member, with `permission` if given, and honor `Idempotency-Key`."""
    permission_checks = [require_permission(permission)] if permission else []
    return APIRouter(
        tags=[tag], route_class=IdempotentRoute, dependencies=[*permission_checks, Depends(deduplicate_request)]
    )

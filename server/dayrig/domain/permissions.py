from enum import StrEnum, auto

from dayrig.domain.errors.base import ForbiddenError


class Role(StrEnum):
    ADMIN = auto()
    DISPATCHER = auto()
    TECHNICIAN = auto()


# Completes the sentence "You are invited as ...".
ROLE_PHRASES = {Role.ADMIN: "an admin", Role.DISPATCHER: "office staff", Role.TECHNICIAN: "a technician"}


class Permission(StrEnum):
    """Actions beyond what every member may do on the jobs assigned to them."""

    VIEW_ALL_WORK = auto()
    MANAGE_CUSTOMERS = auto()
    DISPATCH_JOBS = auto()
    MANAGE_BILLING = auto()
    MANAGE_BOOKINGS = auto()
    REFUND_PAYMENTS = auto()
    VIEW_REPORTS = auto()
    MANAGE_SETTINGS = auto()


ROLE_PERMISSIONS: dict[Role, list[Permission]] = {
    Role.ADMIN: list(Permission),
    Role.DISPATCHER: [
        Permission.VIEW_ALL_WORK,
        Permission.MANAGE_CUSTOMERS,
        Permission.DISPATCH_JOBS,
        Permission.MANAGE_BILLING,
        Permission.MANAGE_BOOKINGS,
    ],
    Role.TECHNICIAN: [],
}


def has_permission(role: Role, permission: Permission) -> bool:
    return permission in ROLE_PERMISSIONS[role]


def check_permission(role: Role, permission: Permission) -> None:
    if not has_permission(role, permission):
        raise ForbiddenError(role=role, permission=permission)

from typing import NamedTuple

from dayrig.domain.permissions import Role


class DemoLogin(NamedTuple):
    email: str
    name: str
    role: Role


DEMO_PASSWORD = "dayrig-demo"
OWNER = DemoLogin("owner@example.com", "Dana Whitfield", Role.ADMIN)
DISPATCHER = DemoLogin("office@example.com", "Priya Raman", Role.DISPATCHER)
TECHNICIANS = (
    DemoLogin("marcus@example.com", "Marcus Bell", Role.TECHNICIAN),
    DemoLogin("elena@example.com", "Elena Ortiz", Role.TECHNICIAN),
)
DEMO_LOGINS = (OWNER, DISPATCHER, *TECHNICIANS)

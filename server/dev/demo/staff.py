from dayrig.domain.permissions import Role
from dev.demo.business import DemoBusiness


def seed_staff(demo: DemoBusiness) -> None:
    for index, (login, client) in enumerate(demo.clients.items()):
        client.put_json("/me/profile", name=login.name, phone=f"202-555-01{index + 70}")
    demo.owner.post_json("/invitations", email="tomas@example.com", role=Role.TECHNICIAN)

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from io import BytesIO
from zoneinfo import ZoneInfo

import time_machine
from fastapi import FastAPI
from PIL import Image, ImageDraw

from dayrig.domain.clock import get_local_today
from dev.api_client import ApiClient, JsonObject, add_staff_member, sign_up
from dev.demo.logins import DEMO_LOGINS, DEMO_PASSWORD, OWNER, DemoLogin

TIME_ZONE = "America/New_York"

# Name: (unitPriceMinor, taxable)
CATALOG = {
    "Call-out fee": (8_500, False),
    "Installation labor": (12_000, False),
    "Drain clearing": (18_500, True),
    "Leak repair": (24_000, True),
    "Faucet replacement": (22_000, True),
    "Toilet repair": (16_000, True),
    "Shut-off valve": (4_500, True),
    "50 gal water heater": (115_000, True),
    "Expansion tank": (18_000, True),
    "Haul away old unit": (5_000, True),
    "Backflow inspection": (14_000, False),
    "Grease trap service": (31_000, True),
}

# Name, e-mail, street, access notes
CUSTOMERS = (
    ("Maple Street Bakery", "bakery@example.com", "418 Maple Street", "Use the side door, code 4410"),
    ("Harbor Dental", "frontdesk@example.com", "22 Quay Road", "Check in at reception"),
    ("Oakview Apartments", "manager@example.com", "9 Oakview Lane", "Keys are in the lockbox"),
    ("Corner Café", "cafe@example.com", "101 Main Street", ""),
    ("Pine Motel", "motel@example.com", "3 Pine Avenue", ""),
    ("Riverside Gym", "gym@example.com", "75 River Road", "Boiler room is behind the pool"),
    ("Elm School", "facilities@example.com", "260 Elm Street", "Sign in at the main office"),
    ("City Library", "library@example.com", "220 State Street", ""),
    ("Hillside Clinic", "clinic@example.com", "14 Summit Drive", ""),
    ("Lakeside Diner", "diner@example.com", "88 Shore Road", "Come before the lunch rush"),
    ("Union Garage", None, "530 Union Street", ""),
    ("José Álvarez", "jose@example.com", "47 Birchwood Court", "Dog in the yard"),
    ("Margaret O'Neill", None, "12 Chestnut Hill", ""),
)


@dataclass(frozen=True)
class DemoBusiness:
    clients: dict[DemoLogin, ApiClient]
    customers: dict[str, JsonObject]
    today: date

    @property
    def owner(self) -> ApiClient:
        return self.clients[OWNER]

    def get_instant(self, day_offset: int, clock_time: str) -> datetime:
        return datetime.combine(self.today + timedelta(day_offset), time.fromisoformat(clock_time), ZoneInfo(TIME_ZONE))

    def set_clock(self, day_offset: int, clock_time: str = "10:00") -> time_machine.travel:
        """Return a context in which the server's clock reads that local time."""
        return time_machine.travel(self.get_instant(day_offset, clock_time).timestamp())


def build_line_items(quantities: dict[str, str]) -> list[JsonObject]:
    return [
        {"description": name, "qty": qty, "unitPriceMinor": CATALOG[name][0], "taxable": CATALOG[name][1]}
        for name, qty in quantities.items()
    ]


def draw_logo(color: str) -> bytes:
    image = Image.new("RGB", (1200, 1200), "white")
    canvas = ImageDraw.Draw(image)
    canvas.ellipse((330, 450, 870, 990), fill=color)
    canvas.polygon([(600, 190), (368, 582), (832, 582)], fill=color)
    canvas.arc((420, 540, 780, 900), start=10, end=80, fill="white", width=44)
    output = BytesIO()
    image.save(output, "png")
    return output.getvalue()


def create_customers(owner: ApiClient) -> dict[str, JsonObject]:
    return {
        name: owner.post_json(
            "/customers",
            name=name,
            email=email,
            phone=f"202-555-01{index + 10}",
            addresses=[{"line": f"{street}, Springfield", "accessNotes": access_notes}],
        )
        for index, (name, email, street, access_notes) in enumerate(CUSTOMERS)
    }


def create_demo_business(app: FastAPI) -> DemoBusiness:
    clients = {login: sign_up(app, login.email, DEMO_PASSWORD, login.name) for login in DEMO_LOGINS}
    owner = clients[OWNER]
    business = owner.post_json(
        "/business",
        name="Whitfield Plumbing",
        trade="plumbing",
        currency="USD",
        country="US",
        timeZone=TIME_ZONE,
        taxRatePct="8.25",
        brandColor="#166A4C",
        phone="(202) 555-0142",
        email="hello@example.com",
        address="64 Foundry Street, Springfield, MA 01103",
        terms="Labor is guaranteed for 12 months. Parts carry the maker's warranty.",
        catalogItems=[
            {"name": name, "unitPriceMinor": price, "taxable": taxable} for name, (price, taxable) in CATALOG.items()
        ],
    )
    owner.put("/business/logo", files={"file": draw_logo(business["brandColor"])}).raise_for_status()
    for login, client in clients.items():
        if login != OWNER:
            add_staff_member(owner, client, login.role)
    return DemoBusiness(clients, create_customers(owner), get_local_today(TIME_ZONE))

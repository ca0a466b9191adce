from typing import NamedTuple

from dayrig.domain.job_status import JobStatus
from dev.demo.logins import OWNER, TECHNICIANS, DemoLogin

MARCUS, ELENA = TECHNICIANS


class Service(NamedTuple):
    duration_min: int
    quantities: dict[str, str]
    notes: str = ""


SERVICES = {
    "Water heater replacement": Service(
        120,
        {"50 gal water heater": "1", "Installation labor": "2.5"},
        "The old shut-off valve may be seized. Bring a spare.",
    ),
    "Leak repair": Service(60, {"Leak repair": "1", "Call-out fee": "1"}, "Slow drip under the back sink."),
    "Drain clearing": Service(90, {"Drain clearing": "1", "Call-out fee": "1"}),
    "Faucet replacement": Service(60, {"Faucet replacement": "2"}),
    "Toilet repair": Service(75, {"Toilet repair": "1", "Shut-off valve": "1"}),
    "Backflow inspection": Service(90, {"Backflow inspection": "2"}, "Leave a copy of the test report on site."),
    "Grease trap service": Service(60, {"Grease trap service": "1"}),
    "Expansion tank": Service(120, {"Expansion tank": "1", "Installation labor": "1.5"}),
}

# A past job for one of these starts as an approved estimate.
ESTIMATED_SERVICES = ("Water heater replacement", "Faucet replacement", "Expansion tank")

PINS = {
    "Maple Street Bakery": (42.0968, -72.5771),
    "Harbor Dental": (42.0989, -72.5893),
    "Oakview Apartments": (42.1132, -72.5604),
    "Corner Café": (42.1031, -72.5912),
    "Pine Motel": (42.0917, -72.5668),
    "Riverside Gym": (42.1124, -72.6063),
    "Elm School": (42.0843, -72.5589),
    "City Library": (42.1036, -72.5849),
    "Hillside Clinic": (42.1218, -72.5874),
    "Lakeside Diner": (42.1009, -72.5452),
    "José Álvarez": (42.1246, -72.5693),
}

# Assignee, minutes from now, customer, service, status
TODAY_JOBS = (
    (OWNER, -150, "Corner Café", "Drain clearing", JobStatus.COMPLETED),
    (OWNER, -30, "José Álvarez", "Faucet replacement", JobStatus.IN_PROGRESS),
    (OWNER, 60, "Maple Street Bakery", "Water heater replacement", JobStatus.SCHEDULED),
    (OWNER, 210, "Harbor Dental", "Leak repair", JobStatus.SCHEDULED),
    (MARCUS, -150, "Union Garage", "Leak repair", JobStatus.COMPLETED),
    (MARCUS, -60, "Elm School", "Expansion tank", JobStatus.IN_PROGRESS),
    (MARCUS, 90, "City Library", "Backflow inspection", JobStatus.SCHEDULED),
    (MARCUS, 195, "Oakview Apartments", "Drain clearing", JobStatus.SCHEDULED),
    (ELENA, -120, "Hillside Clinic", "Toilet repair", JobStatus.COMPLETED),
    (ELENA, -15, "Riverside Gym", "Drain clearing", JobStatus.IN_PROGRESS),
    (ELENA, 105, "Pine Motel", "Toilet repair", JobStatus.SCHEDULED),
    (ELENA, 210, "Margaret O'Neill", "Faucet replacement", JobStatus.SCHEDULED),
)

# Day offset, time, assignee, customer, service, payment method (None when it is not invoiced)
PastJob = tuple[int, str, DemoLogin, str, str, str | None]
PAST_JOBS: tuple[PastJob, ...] = (
    (-68, "09:00", ELENA, "Corner Café", "Faucet replacement", "card_external"),
    (-64, "13:30", MARCUS, "Pine Motel", "Leak repair", "bank_transfer"),
    (-61, "10:00", ELENA, "Lakeside Diner", "Grease trap service", "card_external"),
    (-57, "08:30", OWNER, "Margaret O'Neill", "Water heater replacement", "cheque"),
    (-54, "14:00", MARCUS, "Riverside Gym", "Drain clearing", "card_external"),
    (-50, "09:30", ELENA, "Hillside Clinic", "Backflow inspection", "bank_transfer"),
    (-47, "11:00", MARCUS, "Maple Street Bakery", "Leak repair", "cash"),
    (-43, "08:00", OWNER, "Pine Motel", "Expansion tank", "bank_transfer"),
    (-39, "13:00", ELENA, "Union Garage", "Drain clearing", "card_external"),
    (-34, "09:00", MARCUS, "Harbor Dental", "Backflow inspection", "cheque"),
    (-30, "13:00", ELENA, "Margaret O'Neill", "Toilet repair", "cash"),
    (-27, "08:30", OWNER, "Riverside Gym", "Water heater replacement", "bank_transfer"),
    (-22, "10:00", MARCUS, "Corner Café", "Grease trap service", "card_external"),
    (-19, "14:00", ELENA, "Elm School", "Drain clearing", "cheque"),
    (-15, "09:30", MARCUS, "Union Garage", "Expansion tank", "card_external"),
    (-12, "11:00", OWNER, "José Álvarez", "Leak repair", "cash"),
    (-9, "08:00", ELENA, "Oakview Apartments", "Toilet repair", "cheque"),
    (-6, "09:00", MARCUS, "Hillside Clinic", "Faucet replacement", "bank_transfer"),
    (-5, "08:30", OWNER, "City Library", "Leak repair", "cheque"),
    (-5, "13:30", ELENA, "Oakview Apartments", "Faucet replacement", None),
    (-4, "10:00", MARCUS, "Pine Motel", "Drain clearing", "bank_transfer"),
    (-4, "14:00", ELENA, "Maple Street Bakery", "Grease trap service", "card_external"),
    (-3, "09:00", OWNER, "Lakeside Diner", "Expansion tank", "card_external"),
    (-2, "11:00", ELENA, "Harbor Dental", "Toilet repair", "card_external"),
    (-2, "15:00", MARCUS, "Oakview Apartments", "Leak repair", None),
    (-1, "08:30", MARCUS, "Margaret O'Neill", "Drain clearing", "cash"),
    (-1, "13:00", OWNER, "Riverside Gym", "Backflow inspection", None),
)

# Day offset, time, assignee, customer, service
UPCOMING_JOBS = (
    (1, "08:30", OWNER, "Hillside Clinic", "Backflow inspection"),
    (1, "09:00", MARCUS, "Pine Motel", "Water heater replacement"),
    (1, "10:30", ELENA, "Elm School", "Faucet replacement"),
    (1, "14:00", MARCUS, "José Álvarez", "Toilet repair"),
    (2, "10:00", OWNER, "Union Garage", "Drain clearing"),
    (2, "13:00", ELENA, "Harbor Dental", "Expansion tank"),
    (3, "08:00", MARCUS, "Riverside Gym", "Faucet replacement"),
    (3, "11:30", ELENA, "City Library", "Toilet repair"),
    (4, "09:00", OWNER, "Oakview Apartments", "Water heater replacement"),
    (4, "13:30", MARCUS, "Corner Café", "Leak repair"),
    (5, "10:00", ELENA, "Maple Street Bakery", "Backflow inspection"),
    (6, "09:30", MARCUS, "Elm School", "Backflow inspection"),
    (7, "13:00", OWNER, "Margaret O'Neill", "Expansion tank"),
)

UNSCHEDULED_JOBS = (("Lakeside Diner", "Faucet replacement"), ("Union Garage", "Toilet repair"))

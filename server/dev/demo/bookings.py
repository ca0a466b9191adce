from datetime import timedelta

import time_machine

from dayrig.domain.clock import get_utc_now
from dev.demo.business import DemoBusiness


def submit_booking(demo: DemoBusiness, age: timedelta, **form: str) -> None:
    url = demo.owner.get_json("/booking-link")["url"]
    with time_machine.travel((get_utc_now() - age).timestamp()):
        demo.owner.post(url, data=form).raise_for_status()


def seed_bookings(demo: DemoBusiness) -> None:
    submit_booking(
        demo,
        timedelta(days=3),
        name="Tom Becker",
        phone="202-555-0161",
        email="tom.becker@example.com",
        address="63 Orchard Street, Springfield",
        serviceText="Replace the outdoor tap",
        preferredDate=str(demo.today + timedelta(days=6)),
    )
    with demo.set_clock(-2):
        booking = demo.owner.get_json("/bookings")["items"][0]
        demo.owner.post_json(f"/bookings/{booking['id']}/accept")

    diner = demo.customers["Lakeside Diner"]
    submit_booking(
        demo,
        timedelta(hours=14),
        name="Rosa Delgado",
        phone=diner["phone"],
        address=diner["addresses"][0]["line"],
        serviceText="Dishwasher drain is backing up. It gets worse during the dinner service.",
        preferredDate=str(demo.today + timedelta(days=1)),
    )
    submit_booking(
        demo,
        timedelta(minutes=40),
        name="Nina Patel",
        phone="(202) 555-0162",
        email="nina.patel@example.com",
        address="205 Willow Avenue, Springfield",
        serviceText="No hot water upstairs. The heater is about 12 years old. Mornings suit us best.",
        preferredDate=str(demo.today + timedelta(days=3)),
    )

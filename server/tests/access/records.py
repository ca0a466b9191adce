"""One record of each kind that a route can name. A route with a new kind of id needs an entry here."""

from functools import cached_property

from tests import factories
from tests.bookings.factories import create_booking
from tests.payments.factories import connect_payment_account, post_charge
from tests.queries import list_notifications


class Records:
    """Creates each record on first use, in the business of `client`."""

    def __init__(self, client):
        self.client = client

    def get_id(self, name):
        """`name` is a path's collection (`catalog-items`) or a field's name (`customerId`)."""
        return getattr(self, RECORD_NAMES[name])["id"]

    @cached_property
    def member(self):
        return self.client.get_json("/me")["member"]

    @cached_property
    def customer(self):
        return factories.create_customer(self.client)

    @cached_property
    def address(self):
        return self.customer["addresses"][0]

    @cached_property
    def catalog_item(self):
        return self.client.post_json("/catalog-items", name="Drain clearing", unitPriceMinor=100)

    @cached_property
    def estimate(self):
        return factories.create_estimate(self.client, customerId=self.customer["id"])

    @cached_property
    def signature(self):
        return factories.create_approved_estimate(self.client)["signature"]

    @cached_property
    def job(self):
        return factories.create_job(self.client, customerId=self.customer["id"])

    @cached_property
    def invoice(self):
        return factories.create_invoice(self.client, customerId=self.customer["id"])

    @cached_property
    def payment(self):
        return factories.record_cash_payment(self.client, factories.create_invoice(self.client), 100)["payments"][0]

    @cached_property
    def payment_attempt(self):
        return post_charge(connect_payment_account(self.client), factories.create_sent_invoice(self.client)).json()

    @cached_property
    def photo(self):
        return self.client.post(f"/jobs/{self.job['id']}/photos", files={"file": factories.encode_image()}).json()

    @cached_property
    def note_conflict(self):
        self.client.put_json(f"/jobs/{self.job['id']}/notes", notes="First", baseNotes="")
        return self.client.put_json(f"/jobs/{self.job['id']}/notes", notes="Second", baseNotes="")["noteConflicts"][0]

    @cached_property
    def booking(self):
        return create_booking(self.client)

    @cached_property
    def invitation(self):
        return self.client.post_json("/invitations", email="invited@example.com", role="technician")

    @cached_property
    def notification_rule(self):
        return self.client.get_json("/notification-rules")["items"][0]

    @cached_property
    def notification(self):
        factories.create_approved_estimate(self.client)
        return list_notifications(self.client)[0]

    @cached_property
    def message(self):
        return factories.create_sent_invoice(self.client)["messages"][0]


RECORD_NAMES = {
    name: attribute
    for attribute, names in {
        "member": ["members", "assigneeId"],
        "customer": ["customers", "customerId"],
        "address": ["addresses", "addressId"],
        "catalog_item": ["catalog-items"],
        "estimate": ["estimates"],
        "signature": ["signatures"],
        "job": ["jobs", "jobId", "jobIds"],
        "invoice": ["invoices"],
        "payment": ["payments"],
        "payment_attempt": ["payment-attempts"],
        "photo": ["photos"],
        "note_conflict": ["note-conflicts"],
        "booking": ["bookings"],
        "invitation": ["invitations"],
        "notification_rule": ["notification-rules"],
        "notification": ["notifications"],
        "message": ["messages"],
    }.items()
    for name in names
}

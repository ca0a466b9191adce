"""One record of each kind that a route can name. A route with a new kind of id needs an entry here."""

from functools import cached_property

from tests import factories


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


RECORD_NAMES = {
    name: attribute
    for attribute, names in {
        "member": ["assigneeId"],
        "customer": ["customers", "customerId"],
        "address": ["addresses", "addressId"],
        "catalog_item": ["catalog-items"],
        "estimate": ["estimates"],
        "signature": ["signatures"],
        "job": ["jobs"],
        "invoice": ["invoices"],
        "payment": ["payments"],
    }.items()
    for name in names
}

"""A mixed load that retries each request with its `Idempotency-Key`, and records what was acknowledged."""

import random
from collections import Counter, defaultdict
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event
from uuid import uuid4

import httpx2

from dev.processes import wait_until
from tests.factories import create_customer, create_job, create_sent_estimate, create_sent_invoice, record_cash_payment

THREAD_COUNT = 4


class Load:
    def __init__(self, clients):
        self.clients = clients
        self.acknowledged_ids = defaultdict(list)
        self.retry_counts = Counter()
        self.workflow_count = 0
        self.stop_event = Event()
        self.futures = []

    def send_request(self, method, path, body=None):
        headers = {"Idempotency-Key": uuid4().hex}

        def attempt_request():
            try:
                response = random.choice(self.clients).request(method, path, json=body, headers=headers)
            except httpx2.TransportError as error:
                self.retry_counts[type(error).__name__] += 1
                return None
            if response.status_code == 503:
                self.retry_counts[response.json()["code"]] += 1
                return None
            return response

        return wait_until(attempt_request, timeout_seconds=30).raise_for_status().json()

    def post_json(self, path, **body):
        return self.send_request("POST", path, body)

    def run_workflow(self):
        customer = create_customer(self)
        job = create_job(self, customerId=customer["id"])
        estimate = create_sent_estimate(self, customerId=customer["id"])
        invoice = create_sent_invoice(self, customerId=customer["id"])
        record_cash_payment(self, invoice, 1000)
        payments = record_cash_payment(self, invoice, 2000)["payments"]
        assert self.send_request("GET", f"/invoices/{invoice['id']}")["paidMinor"] == 3000
        self.send_request("GET", "/invoices")

        tables = {"customers": [customer], "jobs": [job], "estimates": [estimate], "invoices": [invoice]}
        for table, records in (tables | {"payments": payments}).items():
            self.acknowledged_ids[table].extend([record["id"] for record in records])
        self.workflow_count += 1

    def repeat_workflow(self):
        while not self.stop_event.is_set():
            self.run_workflow()

    def wait_for_progress(self):
        target_count = self.workflow_count + 2 * THREAD_COUNT
        wait_until(lambda: self.workflow_count >= target_count or any(future.done() for future in self.futures))


@contextmanager
def run_load(clients):
    load = Load(clients)
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        load.futures = [executor.submit(load.repeat_workflow) for _ in range(THREAD_COUNT)]
        try:
            yield load
        finally:
            load.stop_event.set()
    for future in load.futures:
        future.result()

import socket
from threading import Thread

import pytest
import uvicorn

from dayrig.app import create_app
from dev.fakes.payment_gateway import FakePaymentGateway
from dev.processes import wait_until
from tests.payments.factories import pay_on_web
from tests.queries import fetch_invoice


@pytest.fixture
def webhook_url(app, settings, providers):
    """The webhook of a second API instance, which listens on loopback."""
    server = uvicorn.Server(uvicorn.Config(create_app(settings, providers), log_config=None, lifespan="off"))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = Thread(target=server.run, args=[[listener]])
        thread.start()
        yield f"http://127.0.0.1:{listener.getsockname()[1]}/webhooks/payments"
        server.should_exit = True
        thread.join()


def test_fake_gateway_confirms_web_payment_over_http(admin_client, anonymous_client, invoice, providers, webhook_url):
    providers.payment_gateway = FakePaymentGateway(webhook_url)

    pay_on_web(anonymous_client, invoice)

    assert wait_until(lambda: fetch_invoice(admin_client, invoice)["paidMinor"]) == 10_000

"""Runs the Python listing of docs/providers.md against a loopback HTTP server."""

import json
import re
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest

from dayrig.providers.errors import ProviderRejectedError, ProviderUnavailableError
from dayrig.providers.registry import load_providers
from dev.configuration import SERVER_DIRECTORY, create_dev_settings


class SmsRequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        self.server.bodies.append(json.loads(self.rfile.read(int(self.headers["Content-Length"]))))
        self.send_response_only(self.server.status_code)
        self.end_headers()


@pytest.fixture
def sms_service():
    with HTTPServer(("127.0.0.1", 0), SmsRequestHandler) as server:
        server.bodies, server.status_code = [], 200
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()


@pytest.fixture
def sender(sms_service, tmp_path, monkeypatch):
    page = (SERVER_DIRECTORY.parent / "docs" / "providers.md").read_text(encoding="utf-8")
    (tmp_path / "http_sms.py").write_text(re.search(r"```python\n(.+?)```", page, re.DOTALL)[1])
    monkeypatch.syspath_prepend(tmp_path)
    monkeypatch.setenv("SMS_URL", f"http://127.0.0.1:{sms_service.server_port}")
    monkeypatch.setenv("SMS_API_KEY", "test-key")
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    settings = create_dev_settings().model_copy(update={"sms_sender_factory": "http_sms:create_sender"})
    return load_providers(settings).sms_sender


def test_example_posts_text(sender, sms_service):
    sender.send("+12025550143", "On the way")

    assert sms_service.bodies == [{"to": "+12025550143", "body": "On the way"}]


@pytest.mark.parametrize(
    ("status_code", "expected_error"),
    [(400, ProviderRejectedError), (429, ProviderUnavailableError), (503, ProviderUnavailableError)],
)
def test_example_classifies_error_status(sender, sms_service, status_code, expected_error):
    sms_service.status_code = status_code

    with pytest.raises(expected_error):
        sender.send("+12025550143", "On the way")

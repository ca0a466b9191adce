import ssl
from contextlib import contextmanager
from dataclasses import dataclass, field
from email import message_from_bytes, policy

import trustme
from aiosmtpd.controller import Controller

from dev.processes import find_free_port


@dataclass
class SmtpServer:
    port: int
    ca_file: str
    messages: list = field(default_factory=list)

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server():
    """Run a loopback SMTP server that requires STARTTLS, with a certificate from a temporary authority."""
    authority = trustme.CA()
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    with authority.cert_pem.tempfile() as ca_file:
        server = SmtpServer(find_free_port(), ca_file)
        controller = Controller(
            server, "127.0.0.1", server.port, tls_context=tls_context, require_starttls=True, ready_timeout=30
        )
        controller.start()
        try:
            yield server
        finally:
            controller.stop()

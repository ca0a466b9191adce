from dataclasses import replace

import pytest

from dayrig.providers.email_sender import OutgoingEmail, SmtpEmailSender
from dayrig.providers.errors import ProviderUnavailableError

EMAIL = OutgoingEmail(
    to="bakery@example.com",
    from_name='Müller, "Sons" <x>',
    reply_to="office@example.com",
    subject="Invoice 1",
    text="Plain",
    html="<p>Rich</p>",
)


def create_sender(settings, port, ca_file):
    return SmtpEmailSender(
        settings.model_copy(update={"smtp_host": "127.0.0.1", "smtp_port": port, "smtp_ca_file": ca_file})
    )


@pytest.fixture
def delivered_message(settings, smtp_server):
    create_sender(settings, smtp_server.port, smtp_server.ca_file).send(EMAIL)
    return smtp_server.messages[0]


def test_message_has_plain_and_html_parts(delivered_message):
    assert [part.get_content_type() for part in delivered_message.iter_parts()] == ["text/plain", "text/html"]


def test_message_has_reply_to(delivered_message):
    assert delivered_message["Reply-To"] == "office@example.com"


def test_business_name_stays_text_in_from_header(delivered_message):
    assert [address.display_name for address in delivered_message["From"].addresses] == [EMAIL.from_name]


def test_untrusted_certificate_is_refused(settings, smtp_server):
    with pytest.raises(ProviderUnavailableError, match="SSLCertVerificationError"):
        create_sender(settings, smtp_server.port, ca_file=None).send(EMAIL)


@pytest.mark.parametrize(("field", "header"), [("to", "To"), ("reply_to", "Reply-To")])
def test_international_domain_is_sent_as_ascii(settings, smtp_server, field, header):
    email = replace(EMAIL, **{field: "info@müller.example.com"})

    create_sender(settings, smtp_server.port, smtp_server.ca_file).send(email)

    assert smtp_server.messages[0][header] == "info@xn--mller-kva.example.com"


def test_non_ascii_body_is_sent_in_seven_bits(settings, smtp_server):
    create_sender(settings, smtp_server.port, smtp_server.ca_file).send(replace(EMAIL, text="Total: 5 €"))

    assert smtp_server.messages[0].as_bytes().isascii()

import smtplib
import ssl
from contextlib import closing, suppress
from dataclasses import dataclass
from email import policy
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

from email_validator import validate_email

from dayrig.providers.errors import ProviderRejectedError, ProviderUnavailableError
from dayrig.settings import Settings

SMTP_TIMEOUT_SECONDS = 20


@dataclass(frozen=True)
class OutgoingEmail:
    to: str
    from_name: str
    reply_to: str | None
    subject: str
    text: str
    html: str


class EmailSender(Protocol):
    def send(self, email: OutgoingEmail) -> None:
        """Send `email`, or raise a `ProviderError`."""


def encode_address(address: str) -> str | None:
    """Return `address` with its domain in IDNA, or None if its local part is not ASCII and so needs SMTPUTF8."""
    return address if address.isascii() else validate_email(address, check_deliverability=False).ascii_email


class SmtpEmailSender:
    """Sends over TLS only, and verifies the server's certificate and host name."""

    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._ssl_context = ssl.create_default_context(cafile=settings.smtp_ca_file)

    def send(self, email: OutgoingEmail) -> None:
        settings = self._settings
        try:
            with closing(self._open_connection()) as connection:
                if settings.smtp_security == "starttls":
                    connection.starttls(context=self._ssl_context)
                if settings.smtp_username:
                    connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
                connection.send_message(self._build_message(email))
                # The message is already accepted, so a failed QUIT must not cause a second delivery.
                with suppress(OSError):
                    connection.quit()
        except smtplib.SMTPRecipientsRefused as error:
            reply_code = min(code for code, _ in error.recipients.values())
            error_type = ProviderRejectedError if reply_code >= 500 else ProviderUnavailableError
            raise error_type(f"The SMTP server refused the recipient with code {reply_code}.") from error
        except OSError as error:
            raise ProviderUnavailableError(f"SMTP delivery failed with {type(error).__name__}.") from error

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self._ssl_context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def _build_message(self, email: OutgoingEmail) -> EmailMessage:
        sender = Address(email.from_name, addr_spec=self._settings.email_from_address)
        # smtplib does not negotiate 8BITMIME, which the default policy's 8-bit bodies require.
        message = EmailMessage(policy.SMTP.clone(cte_type="7bit"))
        message["From"] = sender
        message["To"] = encode_address(email.to) or email.to
        message["Subject"] = email.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender.domain)
        if reply_address := email.reply_to and encode_address(email.reply_to):
            message["Reply-To"] = reply_address
        message.set_content(email.text)
        message.add_alternative(email.html, subtype="html")
        return message

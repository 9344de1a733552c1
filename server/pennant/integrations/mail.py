import asyncio
import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Literal, Protocol

from email_validator import validate_email
from pydantic import SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

SMTP_TIMEOUT_SECONDS = 8


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    body: str


class MailDeliveryError(Exception):
    pass


class Mailer(Protocol):
    async def send_email(self, email: Email) -> None:
        """Raise MailDeliveryError unless the mail server accepted `email`."""


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="SMTP_", env_ignore_empty=True, hide_input_in_errors=True
    )

    host: str
    sender: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr = SecretStr("")

    @field_validator("sender")
    @classmethod
    def validate_sender(cls, sender: str) -> str:
        if "@" not in parseaddr(sender)[1]:
            raise ValueError("expected an address, or a name followed by <address>")
        return sender

    @field_validator("password")
    @classmethod
    def validate_password(cls, password: SecretStr) -> SecretStr:
        if not password.get_secret_value().isascii():
            raise ValueError("smtplib can send only ASCII characters")
        return password


def encode_domain(address: str) -> str:
    """Write an internationalized domain in Punycode, for relays without SMTPUTF8."""
    return validate_email(address, check_deliverability=False).ascii_email or address


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context()

    async def send_email(self, email: Email) -> None:
        try:
            await asyncio.to_thread(self._send_message, self._build_message(email))
        except OSError as error:
            # The exception's message is omitted because it can contain the recipient's address.
            raise MailDeliveryError(f"SMTP delivery failed with {type(error).__name__}") from None

    def _build_message(self, email: Email) -> EmailMessage:
        sender_domain = parseaddr(self._settings.sender)[1].rpartition("@")[2]
        message = EmailMessage()
        message["From"] = self._settings.sender
        message["To"] = encode_domain(email.recipient)
        # A subject can contain a user's text, and a header must not contain a line break.
        message["Subject"] = " ".join(email.subject.splitlines())
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender_domain)
        message.set_content(email.body, cte="quoted-printable")
        return message

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.host, self._settings.port
        if self._settings.security == "tls":
            return smtplib.SMTP_SSL(
                host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self._tls_context
            )
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def _send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        with self._open_connection() as connection:
            if settings.security == "starttls":
                connection.starttls(context=self._tls_context)
            if settings.username:
                connection.login(settings.username, settings.password.get_secret_value())
            connection.send_message(message)

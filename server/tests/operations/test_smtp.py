import pytest

from pennant.integrations.mail import Email, MailDeliveryError, SmtpMailer, SmtpSettings
from pennant.notifications.models import QueuedEmail
from tests.api import get_error
from tests.factory import NOW
from tests.operations.polling import wait_until


async def test_queued_email_is_delivered_once_after_an_smtp_outage(
    factory, start_server, smtp_server
):
    smtp_server.stop_listening()
    await factory.save_row(QueuedEmail(recipient="anna@example.org", subject="Grüße", body="Hi"))
    server = await start_server()
    await server.wait_for_log_text("SMTP delivery failed")

    await smtp_server.start_listening()
    [queued_email] = await factory.list_rows(QueuedEmail)
    # Stands for the retry delay of two minutes.
    await factory.update_row(queued_email, next_attempt_at=NOW)

    async def is_outbox_empty():
        return await factory.list_rows(QueuedEmail) == []

    await wait_until(is_outbox_empty)
    message = await smtp_server.receive_message()
    assert (message["To"], message["Subject"]) == ("anna@example.org", "Grüße")
    assert smtp_server.messages.empty()


async def test_code_request_returns_503_only_during_an_smtp_outage(start_server, smtp_server):
    client = (await start_server()).client
    body = {"email": "anna@example.org"}

    smtp_server.stop_listening()
    outage_response = await client.post("/auth/code/request", json=body)
    await smtp_server.start_listening()
    later_response = await client.post("/auth/code/request", json=body)

    assert get_error(outage_response) == (
        503,
        "mail_unavailable",
    )
    assert later_response.status_code == 204


async def test_relay_without_starttls_gets_no_email_by_default(smtp_server):
    settings = SmtpSettings(host="127.0.0.1", port=smtp_server.port, sender="pennant@example.org")

    with pytest.raises(MailDeliveryError, match="SMTPNotSupportedError"):
        await SmtpMailer(settings).send_email(Email("anna@example.org", "Code", "123456"))

    assert smtp_server.messages.empty()

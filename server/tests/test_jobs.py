import asyncio
from dataclasses import replace

from pennant.app import run_background_services
from pennant.notifications.models import QueuedEmail


class SignallingMailer:
    def __init__(self):
        self.has_sent = asyncio.Event()

    async def send_email(self, email):
        self.has_sent.set()


async def test_shutdown_lets_a_running_job_record_its_sent_email(api, context, factory):
    mailer = SignallingMailer()
    api.state.context = replace(context, integrations=replace(context.integrations, mailer=mailer))
    await factory.save_row(QueuedEmail(recipient="anna@example.org", subject="Hello", body="Hi"))

    async with run_background_services(api):
        await mailer.has_sent.wait()

    assert await factory.list_rows(QueuedEmail) == []

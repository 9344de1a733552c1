import asyncio
from dataclasses import replace

from pennant.app import run_background_services
from pennant.notifications.models import QueuedEmail


class SlowMailer:
    def __init__(self):
        self.is_sending = asyncio.Event()

    async def send_email(self, email):
        self.is_sending.set()
        # Yields to the event loop until the shutdown has begun.
        for _ in range(100):
            await asyncio.sleep(0)


async def test_shutdown_lets_a_running_job_record_its_sent_email(api, context, factory):
    mailer = SlowMailer()
    api.state.context = replace(context, integrations=replace(context.integrations, mailer=mailer))
    await factory.save_row(QueuedEmail(recipient="anna@example.org", subject="Hello", body="Hi"))

    async with run_background_services(api):
        await mailer.is_sending.wait()

    assert await factory.list_rows(QueuedEmail) == []

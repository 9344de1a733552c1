"""A server process for tests: `python -m tests.operations.worker --port N`."""

import time_machine
import typer

from dev.fake_payment_provider import FakePaymentProvider
from pennant.app import create_app
from pennant.core.context import Integrations
from pennant.core.settings import Settings
from pennant.integrations.file_storage import FileStorage
from pennant.integrations.mail import SmtpMailer, SmtpSettings
from pennant.serving import run_uvicorn
from tests.factory import NOW


class StatelessPaymentProvider(FakePaymentProvider):
    """Derives the intent from the idempotency key, so that all processes agree on it."""

    async def create_intent(self, request):
        return await self.get_intent(request.account_id, f"pi_{request.idempotency_key}")


def create_test_app():
    settings = Settings()
    integrations = Integrations(
        SmtpMailer(SmtpSettings()),
        StatelessPaymentProvider(latency_seconds=0.01),
        FileStorage(settings.file_directory),
    )
    return create_app(settings, integrations)


def run_worker(port: int = typer.Option()):
    with time_machine.travel(NOW):
        run_uvicorn("__main__:create_test_app", "127.0.0.1", port, workers=1)


typer.run(run_worker)

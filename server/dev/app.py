"""The production app with stand-ins for mail and payments, plus the /dev routes."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dev.database import get_database_name
from dev.fake_mailer import ConsoleMailer
from dev.fake_payment_provider import FakePaymentProvider
from dev.payment_router import create_payment_router
from dev.router import create_dev_router
from pennant.app import create_app
from pennant.core.context import Integrations
from pennant.core.settings import Settings
from pennant.integrations.file_storage import FileStorage

FILE_ROOT = Path(__file__).parents[1] / ".files"


def build_dev_settings(database_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        secret_key=SecretStr("development-only-secret-key-0123456789"),
        file_directory=FILE_ROOT / get_database_name(database_url),
    )


def create_dev_app(settings: Settings) -> FastAPI:
    mailer = ConsoleMailer()
    payment_provider = FakePaymentProvider(latency_seconds=1)
    file_storage = FileStorage(settings.file_directory)

    app = create_app(settings, Integrations(mailer, payment_provider, file_storage))
    app.include_router(create_dev_router(mailer))
    app.include_router(create_payment_router(payment_provider))
    # The browser preview is served from another origin.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return app

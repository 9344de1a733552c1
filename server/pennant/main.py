"""The production entry point. It fails at start-up if a setting is missing."""

from fastapi import FastAPI
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from pennant.app import create_app
from pennant.core.context import Integrations
from pennant.core.settings import Settings
from pennant.integrations.file_storage import FileStorage
from pennant.integrations.mail import SmtpMailer, SmtpSettings
from pennant.integrations.stripe import StripePaymentProvider


class StripeSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="STRIPE_", env_ignore_empty=True, hide_input_in_errors=True
    )

    secret_key: SecretStr
    publishable_key: str
    webhook_secret: SecretStr


def create_production_app() -> FastAPI:
    settings = Settings()
    stripe_settings = StripeSettings()
    integrations = Integrations(
        mailer=SmtpMailer(SmtpSettings()),
        payment_provider=StripePaymentProvider(
            secret_key=stripe_settings.secret_key.get_secret_value(),
            publishable_key=stripe_settings.publishable_key,
            webhook_secret=stripe_settings.webhook_secret.get_secret_value(),
        ),
        file_storage=FileStorage(settings.file_directory),
    )
    return create_app(settings, integrations)

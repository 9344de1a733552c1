from pathlib import Path

from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url


class DatabaseSettings(BaseSettings):
    """The settings of commands that only need the database."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=2)

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        try:
            make_url(database_url)
        except ValueError:
            # The parser's message can quote the password.
            raise ValueError("expected postgresql://user:password@host:port/database") from None
        return database_url


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    secret_key: SecretStr = Field(min_length=32)
    file_directory: Path


def list_setting_errors(settings_class: type[BaseSettings]) -> list[str]:
    """Describe each missing or invalid environment variable, without its value."""
    try:
        settings_class()
    except ValidationError as validation_error:
        prefix = settings_class.model_config.get("env_prefix", "")
        return [
            f"{prefix}{error['loc'][0]}".upper()
            + (" is not set" if error["type"] == "missing" else f" is invalid ({error['msg']})")
            for error in validation_error.errors()
        ]
    return []

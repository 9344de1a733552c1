from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The settings of commands that only need the database."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=2)


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    secret_key: SecretStr = Field(min_length=32)
    file_directory: Path

"""Start-up checks and error output for the `pennant` command."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from typing import NoReturn, TypeVar

import typer
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from pydantic import ValidationError
from pydantic_settings import BaseSettings
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.admin.member_import.errors import InvalidMemberListError
from pennant.core.database import create_database_engine, create_session_factory
from pennant.core.errors import ApiError
from pennant.core.migration import build_alembic_config
from pennant.core.settings import DatabaseSettings, list_setting_errors

ResultT = TypeVar("ResultT")


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def require_settings(*settings_classes: type[BaseSettings]) -> None:
    if errors := [error for each in settings_classes for error in list_setting_errors(each)]:
        exit_with_error("; ".join(errors))


@contextmanager
def report_database_errors(database_url: str) -> Iterator[None]:
    try:
        yield
    except DBAPIError as error:
        url = make_url(database_url)
        # Only the first line, because the following ones can quote row values.
        reason = str(error.orig).splitlines()[0].rpartition("failed: ")[2]
        exit_with_error(
            f"cannot use database {url.database} on {url.host or 'localhost'}: {reason}"
        )


async def require_current_schema(session: AsyncSession) -> None:
    connection = await session.connection()
    revision = await connection.run_sync(
        lambda sync_connection: MigrationContext.configure(sync_connection).get_current_revision()
    )
    config = build_alembic_config(DatabaseSettings().database_url)
    head_revision = ScriptDirectory.from_config(config).get_current_head()
    if revision != head_revision:
        exit_with_error(
            f"the database has schema revision {revision or 'none'}, and this version needs "
            f"{head_revision}; run `pennant migrate`"
        )


def run_in_transaction(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Commit the work of `operation`, or print why it was refused and exit."""
    require_settings(DatabaseSettings)
    settings = DatabaseSettings()

    async def run_operation() -> ResultT:
        engine = create_database_engine(settings)
        try:
            async with create_session_factory(engine)() as session:
                await require_current_schema(session)
                result = await operation(session)
                await session.commit()
                return result
        finally:
            await engine.dispose()

    try:
        with report_database_errors(settings.database_url):
            return asyncio.run(run_operation())
    except ValidationError as error:
        exit_with_error("; ".join(f"{each['loc'][0]}: {each['msg']}" for each in error.errors()))
    except InvalidMemberListError as error:
        typer.echo("\n".join(error.messages), err=True)
        exit_with_error(error.detail)
    except ApiError as error:
        exit_with_error(error.detail)

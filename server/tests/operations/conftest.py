import asyncio
from contextlib import AsyncExitStack

import pytest
from typer.testing import CliRunner

from pennant.cli import cli
from tests.operations.server import (
    WORKER_COMMAND,
    build_environment,
    create_temporary_database,
    run_server,
)
from tests.operations.smtp_server import SmtpServer


@pytest.fixture
def empty_database_url(worker_id):
    with create_temporary_database(f"test_{worker_id}_empty") as database_url:
        yield database_url


@pytest.fixture
async def smtp_server():
    async with SmtpServer() as server:
        yield server


@pytest.fixture
def environment(context, smtp_server):
    """The settings of a server process on the test's database."""
    return build_environment(context.settings, smtp_server.port)


@pytest.fixture
async def start_server(environment, tmp_path):
    async with AsyncExitStack() as stack:
        yield lambda command=WORKER_COMMAND: stack.enter_async_context(
            run_server(command, environment, tmp_path)
        )


@pytest.fixture
def run_command(environment):
    """Run `pennant` in a thread, because it starts an event loop of its own."""
    return lambda command_line: asyncio.to_thread(
        CliRunner().invoke, cli, command_line, env=environment, catch_exceptions=False
    )

import asyncio
from contextlib import AsyncExitStack

import pytest
from typer.testing import CliRunner

from dev.database import create_database, drop_database, get_database_url
from pennant.cli import cli
from tests.operations.server import WORKER_COMMAND, build_environment, run_server
from tests.operations.smtp_server import SmtpServer


@pytest.fixture
def empty_database_url(worker_id):
    database_url = get_database_url(f"test_{worker_id}_empty")
    drop_database(database_url)
    create_database(database_url)
    yield database_url
    drop_database(database_url)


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


@pytest.fixture(scope="module")
def server_command():
    return WORKER_COMMAND


@pytest.fixture(scope="module")
async def shared_server(server_command, settings, tmp_path_factory):
    """One server for all tests of a module."""
    directory = tmp_path_factory.mktemp("server")
    async with SmtpServer() as smtp_server:
        environment = build_environment(settings, smtp_server.port)
        environment["FILE_DIRECTORY"] = str(directory)
        async with run_server(server_command, environment, directory) as server:
            yield server

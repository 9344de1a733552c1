"""Starts real server processes on loopback."""

import os
import signal
import socket
import subprocess
import sys
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx

from dev.database import create_database, drop_database, get_database_url
from tests.operations.polling import TIMEOUT_SECONDS, wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]
APPLICATION_NAME = "pennant-test-server"
WORKER_COMMAND = ("tests.operations.worker",)
SERVE_COMMAND = ("pennant", "serve")


def build_environment(settings, smtp_port):
    return {
        "DATABASE_URL": settings.database_url,
        "DATABASE_POOL_SIZE": "4",
        "PGAPPNAME": APPLICATION_NAME,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "FILE_DIRECTORY": str(settings.file_directory),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "pennant@example.org",
        "SMTP_USERNAME": "",
        # `pennant serve` calls Stripe only for payments, so run it on a database that has none.
        "STRIPE_SECRET_KEY": "sk_test_unused",
        "STRIPE_PUBLISHABLE_KEY": "pk_test_unused",
        "STRIPE_WEBHOOK_SECRET": "whsec_unused",
    }


@contextmanager
def create_temporary_database(suffix):
    database_url = get_database_url(suffix)
    drop_database(database_url)
    create_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@dataclass
class ServerProcess:
    process: subprocess.Popen
    client: httpx.AsyncClient
    log_path: Path

    def kill_process(self):
        # The group includes the workers of `pennant serve`.
        if self.process.poll() is None:
            os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()

    @property
    def socket_url(self):
        return f"ws://127.0.0.1:{self.client.base_url.port}/ws"

    async def wait_for_log_text(self, expected_text):
        """Return the whole log once it contains `expected_text`."""

        async def read_log():
            log_text = self.log_path.read_text()
            return log_text if expected_text in log_text else None

        return await wait_until(read_log)

    async def is_ready(self):
        assert self.process.poll() is None, self.log_path.read_text()
        with suppress(httpx.TransportError):
            return (await self.client.get("/ready")).is_success
        return False


@asynccontextmanager
async def run_server(command, environment, log_directory):
    port = find_free_port()
    log_path = log_directory / f"server-{port}.log"
    process = _start_process([*command, "--port", str(port)], environment, log_path)
    async with httpx.AsyncClient(
        base_url=f"http://127.0.0.1:{port}", timeout=TIMEOUT_SECONDS, trust_env=False
    ) as client:
        server = ServerProcess(process, client, log_path)
        try:
            await wait_until(server.is_ready)
            yield server
        finally:
            server.kill_process()


def _start_process(arguments, environment, log_path):
    with log_path.open("w") as log_file:
        return subprocess.Popen(
            [sys.executable, "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
            stderr=log_file,
            start_new_session=True,
        )

"""`pennant serve` with two workers, over real sockets."""

import asyncio
import json

import psycopg
import pytest

from pennant.core.migration import migrate_database
from tests.operations.polling import TIMEOUT_SECONDS
from tests.operations.server import (
    SERVE_COMMAND,
    build_environment,
    create_temporary_database,
    run_server,
)
from tests.operations.smtp_server import SmtpServer
from tests.sockets import open_socket, receive_close_code


@pytest.fixture(scope="module")
def database_url(worker_id):
    with create_temporary_database(f"test_{worker_id}_serve") as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="module")
async def shared_server(database_url, settings, tmp_path_factory):
    directory = tmp_path_factory.mktemp("server")
    async with SmtpServer() as smtp_server:
        environment = build_environment(settings, smtp_server.port)
        environment.update(DATABASE_URL=database_url, FILE_DIRECTORY=str(directory))
        async with run_server((*SERVE_COMMAND, "--workers", "2"), environment, directory) as server:
            yield server


async def read_status_line(server, request_start):
    """Send the start of a request and read the status without sending the rest."""
    reader, writer = await asyncio.open_connection("127.0.0.1", server.client.base_url.port)
    writer.write(request_start.encode())
    status_line = await asyncio.wait_for(reader.readline(), TIMEOUT_SECONDS)
    writer.close()
    return status_line.decode()


@pytest.mark.parametrize(
    ("path", "content_length"),
    [("/auth/login", 1024**2 + 1), ("/clubs/1/admin/member-imports", 26 * 1024**2)],
)
async def test_oversized_body_is_refused_before_it_is_sent(shared_server, path, content_length):
    request_start = (
        f"POST {path} HTTP/1.1\r\nHost: a\r\nContent-Length: {content_length}\r\n"
        "Content-Type: multipart/form-data; boundary=b\r\n\r\n"
    )

    assert (await read_status_line(shared_server, request_start)).startswith("HTTP/1.1 413")


async def test_endless_chunked_body_is_refused(shared_server):
    head = "POST /auth/login HTTP/1.1\r\nHost: a\r\nTransfer-Encoding: chunked\r\n\r\n"
    chunk = f"10000\r\n{' ' * 0x10000}\r\n"

    assert (await read_status_line(shared_server, head + chunk * 17)).startswith("HTTP/1.1 413")


async def test_socket_message_above_4_kb_is_refused_before_it_is_sent(shared_server):
    masked_text_frame_header = b"\x81\xfe" + (4097).to_bytes(2) + bytes(4)

    async with open_socket(shared_server.socket_url) as socket:
        socket.transport.write(masked_text_frame_header)

        assert await receive_close_code(socket) == 1009


async def test_clients_behind_a_trusted_proxy_are_rate_limited_separately(
    shared_server, database_url
):
    for address in ("192.0.2.1", "192.0.2.1", "192.0.2.2"):
        await shared_server.client.post("/auth/login", headers={"X-Forwarded-For": address})

    async with await psycopg.AsyncConnection.connect(database_url) as connection:
        cursor = await connection.execute("SELECT request_count FROM rate_limit_counters")
        assert sorted(await cursor.fetchall()) == [(1,), (2,)]


async def test_log_is_json_without_paths_or_client_addresses(shared_server):
    async with open_socket(shared_server.socket_url):
        response = await shared_server.client.get("/me/devices/confidential/messages")

    log_text = await shared_server.wait_for_log_text(response.headers["X-Request-ID"])
    assert all("level" in json.loads(line) for line in log_text.splitlines())
    assert "confidential" not in log_text
    assert "127.0.0.1" not in log_text

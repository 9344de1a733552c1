import asyncio
from contextlib import contextmanager

import pytest
from psycopg import sql

from dev.database import connect_to_server, get_database_name
from pennant.bookings.models import Booking
from pennant.dues.models import Due, DueStatus
from pennant.payments.models import Payment
from tests.operations.polling import wait_until
from tests.operations.server import APPLICATION_NAME
from tests.operations.traffic import Traffic
from tests.sockets import open_subscription, receive_close_code, receive_json


@pytest.fixture
async def servers(start_server):
    return await asyncio.gather(start_server(), start_server())


def drop_server_connections(database_url):
    with connect_to_server(database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = %s AND application_name = %s",
            [get_database_name(database_url), APPLICATION_NAME],
        )


@contextmanager
def refuse_server_connections(database_url):
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(statement.format(name, False))
        try:
            drop_server_connections(database_url)
            yield
        finally:
            connection.execute(statement.format(name, True))


async def publish_membership_update(server, admin):
    url = f"/clubs/{admin.club_id}/admin/activation"
    (await server.client.put(url, headers=admin.auth_headers)).raise_for_status()


async def assert_stored_exactly_once(factory, traffic):
    bookings = await factory.list_rows(Booking)
    payments = await factory.list_rows(Payment)
    assert {each.id: each.status for each in bookings} == dict.fromkeys(
        traffic.booking_ids, "confirmed"
    )
    assert {payment.intent_id for payment in payments} == traffic.intent_ids
    assert sorted(payment.receipt_number for payment in payments) == list(range(1, 41))
    assert len(await factory.list_rows(Due, Due.status == DueStatus.PAID)) == 8


async def test_killed_worker_loses_and_doubles_nothing(factory, servers):
    traffic = Traffic(factory, servers)
    traffic.load_balancer.faults_by_success_count = {40: servers[0].kill_process}

    await traffic.run_members()

    assert traffic.load_balancer.attempt_count > traffic.load_balancer.success_count
    await assert_stored_exactly_once(factory, traffic)


async def test_dropped_connections_lose_and_double_nothing(factory, servers, settings):
    traffic = Traffic(factory, servers)
    traffic.load_balancer.faults_by_success_count = dict.fromkeys(
        range(5, 100, 15), lambda: drop_server_connections(settings.database_url)
    )

    await traffic.run_members()

    assert traffic.load_balancer.attempt_count > traffic.load_balancer.success_count
    await assert_stored_exactly_once(factory, traffic)


async def test_requests_get_503_while_the_database_is_unreachable(start_server, settings):
    server = await start_server()

    with refuse_server_connections(settings.database_url):
        statuses = {
            path: (await server.client.get(path)).status_code
            for path in ("/health", "/ready", "/clubs?query=tennis")
        }

    assert statuses == {"/health": 200, "/ready": 503, "/clubs?query=tennis": 503}


async def test_update_crosses_two_server_processes(factory, servers):
    admin = await factory.create_admin()

    async with open_subscription(servers[0].socket_url, admin) as socket:
        await publish_membership_update(servers[1], admin)

        assert (await receive_json(socket))["topic"] == "membership"


async def test_live_updates_resume_after_dropped_connections(factory, start_server, settings):
    server = await start_server()
    admin = await factory.create_admin()
    async with open_subscription(server.socket_url, admin) as interrupted_socket:
        drop_server_connections(settings.database_url)
        await receive_close_code(interrupted_socket)
    await wait_until(server.is_ready)

    async with open_subscription(server.socket_url, admin) as socket:
        await publish_membership_update(server, admin)

        assert (await receive_json(socket))["topic"] == "membership"

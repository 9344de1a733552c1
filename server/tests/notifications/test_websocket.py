import asyncio
import json
import socket
from datetime import date

import pytest
import uvicorn

from pennant.notifications.schemas import LiveTopic
from pennant.notifications.updates import publish_club_update, publish_user_update
from tests.notifications.factories import send_push
from tests.sockets import open_socket, open_subscription, receive_close_code, receive_json


@pytest.fixture
async def socket_url(api, context):
    api.state.context = context
    listening_socket = socket.create_server(("127.0.0.1", 0))
    server = uvicorn.Server(uvicorn.Config(api, log_config=None))
    server_task = asyncio.create_task(server.serve([listening_socket]))
    yield f"ws://127.0.0.1:{listening_socket.getsockname()[1]}/ws"
    server.should_exit = True
    await server_task


async def test_member_receives_a_club_update(socket_url, context, factory):
    member = await factory.create_member()

    async with open_subscription(socket_url, member) as connection:
        async with context.session_factory.begin() as session:
            publish_club_update(session, member.club_id, LiveTopic.AVAILABILITY, date(2027, 5, 15))

        assert await receive_json(connection) == {
            "type": "update",
            "club_id": str(member.club_id),
            "topic": "availability",
            "date": "2027-05-15",
            "taken_slot": None,
        }


async def test_non_member_receives_no_club_update(socket_url, context, factory):
    member, other_club = await factory.create_member(), await factory.create_club()

    async with open_subscription(socket_url, member, club_id=str(other_club.id)) as connection:
        async with context.session_factory.begin() as session:
            publish_club_update(session, other_club.id, LiveTopic.NEWS)
            publish_user_update(session, member.club_id, LiveTopic.DUES, [member.user.id])

        assert (await receive_json(connection))["topic"] == "dues"


async def test_member_receives_no_update_of_another_user(socket_url, context, factory):
    member = await factory.create_member()
    other_member = await factory.create_member(member.club)

    async with open_subscription(socket_url, member) as connection:
        async with context.session_factory.begin() as session:
            publish_user_update(session, member.club_id, LiveTopic.DUES, [other_member.user.id])
            publish_club_update(session, member.club_id, LiveTopic.NEWS)

        assert (await receive_json(connection))["topic"] == "news"


async def test_rolled_back_update_is_not_sent(socket_url, context, factory):
    member = await factory.create_member()

    async with open_subscription(socket_url, member) as connection:
        async with context.session_factory() as session:
            await session.begin()
            publish_club_update(session, member.club_id, LiveTopic.EVENTS)
            await session.rollback()
            publish_club_update(session, member.club_id, LiveTopic.NEWS)
            await session.commit()

        assert (await receive_json(connection))["topic"] == "news"


async def test_connected_device_receives_a_push(socket_url, context, factory):
    member = await factory.create_member()
    device = await factory.create_device(member)

    async with open_subscription(socket_url, member, device_token=device.token) as connection:
        await send_push(context, member, message_id="message-1")

        assert (await receive_json(connection))["message"]["id"] == "message-1"


async def test_push_queued_while_disconnected_arrives_once(socket_url, client, context, factory):
    member = await factory.create_member()
    device = await factory.create_device(member)
    await send_push(context, member, message_id="message-1")

    async with open_subscription(socket_url, member, device_token=device.token) as connection:
        assert (await receive_json(connection))["message"]["id"] == "message-1"
    await client.post(
        f"/me/devices/{device.token}/messages/acknowledge",
        json={"message_ids": ["message-1"]},
        headers=member.auth_headers,
    )

    async with open_subscription(socket_url, member, device_token=device.token) as connection:
        await connection.send('{"type": "ping"}')
        assert await receive_json(connection) == {"type": "pong"}


async def test_sign_out_closes_the_socket(socket_url, client, factory):
    member = await factory.create_member()

    async with open_subscription(socket_url, member) as connection:
        await client.post("/auth/logout", json={"refresh_token": member.tokens.refresh_token})

        assert await receive_close_code(connection) == 4401


async def test_ended_session_cannot_subscribe(socket_url, client, factory):
    member = await factory.create_member()
    await client.post("/auth/logout", json={"refresh_token": member.tokens.refresh_token})

    async with open_socket(socket_url) as connection:
        await connection.send(json.dumps({"access_token": member.tokens.access_token}))

        assert await receive_close_code(connection) == 4401


@pytest.mark.parametrize(
    ("first_message", "expected_close_code"),
    [
        pytest.param('{"access_token": "invalid"}', 4401, id="invalid token"),
        pytest.param("not JSON", 1008, id="invalid JSON"),
        pytest.param(b"\x00", 1008, id="binary frame"),
        pytest.param("x" * 4097, 1009, id="over 4 KB"),
    ],
)
async def test_invalid_first_message_closes_the_socket(
    socket_url, first_message, expected_close_code
):
    async with open_socket(socket_url) as connection:
        await connection.send(first_message)

        assert await receive_close_code(connection) == expected_close_code

import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

TIMEOUT_SECONDS = 90


def open_socket(socket_url):
    return connect(socket_url, proxy=None, open_timeout=TIMEOUT_SECONDS)


async def receive_json(connection):
    return json.loads(await asyncio.wait_for(connection.recv(), TIMEOUT_SECONDS))


async def receive_close_code(connection):
    await asyncio.wait_for(connection.wait_closed(), TIMEOUT_SECONDS)
    return connection.close_code


@asynccontextmanager
async def open_subscription(socket_url, member, **values):
    subscription = {"access_token": member.tokens.access_token, "club_id": str(member.club_id)}
    async with open_socket(socket_url) as connection:
        await connection.send(json.dumps(subscription | values))
        assert await receive_json(connection) == {"type": "ready"}
        yield connection

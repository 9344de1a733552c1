"""The /ws endpoint, which carries live updates and push messages to the app."""

import asyncio
from contextlib import suppress
from typing import TypeVar

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import BaseModel, ValidationError
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from pennant.auth.models import AuthSession
from pennant.auth.sessions import SessionEndedError
from pennant.auth.tokens import decode_session_token
from pennant.core.context import AppContext, Context
from pennant.core.errors import UnauthorizedError
from pennant.members.models import Person
from pennant.notifications.devices import list_queued_messages
from pennant.notifications.hub import CLOSE_CODE_UNAUTHORIZED, CloseFrame, SocketHub, Subscriber
from pennant.notifications.schemas import (
    PushMessage,
    SocketPingMessage,
    SocketPongMessage,
    SocketPushMessage,
    SocketReadyMessage,
    SocketSubscribeMessage,
)

MAX_SOCKET_MESSAGE_BYTES = 4096
SUBSCRIBE_TIMEOUT_SECONDS = 10

MessageT = TypeVar("MessageT", bound=BaseModel)

router = APIRouter()


async def receive_message(websocket: WebSocket, model: type[MessageT]) -> MessageT:
    event = await websocket.receive()
    if event["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    text = event.get("text") or ""
    if len(text.encode()) > MAX_SOCKET_MESSAGE_BYTES:
        raise WebSocketException(status.WS_1009_MESSAGE_TOO_BIG)
    try:
        return model.model_validate_json(text)
    except ValidationError as error:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, "invalid message") from error


async def authorize_subscriber(
    context: AppContext, subscriber: Subscriber, subscription: SocketSubscribeMessage
) -> list[PushMessage]:
    """Check the session, set `subscriber.club_id`, and return the device's queued messages."""
    async with context.session_factory() as session:
        if await session.get(AuthSession, subscriber.session_id) is None:
            raise SessionEndedError
        subscriber.club_id = await session.scalar(
            select(Person.club_id).where(
                Person.user_id == subscriber.user_id, Person.club_id == subscription.club_id
            )
        )
        if subscription.device_token is None:
            return []
        return await list_queued_messages(session, subscriber.user_id, subscription.device_token)


async def send_frames(websocket: WebSocket, subscriber: Subscriber) -> None:
    while True:
        frame = await subscriber.frames.get()
        if isinstance(frame, CloseFrame):
            raise WebSocketException(frame.code)
        await websocket.send_text(frame)


async def answer_pings(websocket: WebSocket) -> None:
    while True:
        await receive_message(websocket, SocketPingMessage)
        await websocket.send_text(SocketPongMessage().model_dump_json())


async def stream_until_closed(websocket: WebSocket, subscriber: Subscriber) -> None:
    sender = asyncio.create_task(send_frames(websocket, subscriber))
    receiver = asyncio.create_task(answer_pings(websocket))
    try:
        await asyncio.wait([sender, receiver], return_when=asyncio.FIRST_COMPLETED)
        await (receiver if receiver.done() else sender)
    finally:
        sender.cancel()
        receiver.cancel()


async def serve_subscription(websocket: WebSocket, context: AppContext, hub: SocketHub) -> None:
    async with asyncio.timeout(SUBSCRIBE_TIMEOUT_SECONDS):
        subscription = await receive_message(websocket, SocketSubscribeMessage)
        await hub.has_connected.wait()
    claims = decode_session_token(context.settings, "access", subscription.access_token)

    # Subscribing before the database reads leaves no gap in which a signal could be missed.
    subscriber = Subscriber(claims.user_id, claims.session_id)
    hub.add_subscriber(subscriber)
    try:
        queued_messages = await authorize_subscriber(context, subscriber, subscription)
        await websocket.send_text(SocketReadyMessage().model_dump_json())
        for message in queued_messages:
            await websocket.send_text(SocketPushMessage(message=message).model_dump_json())
        await stream_until_closed(websocket, subscriber)
    finally:
        hub.remove_subscriber(subscriber)


@router.websocket("/ws")
async def handle_socket(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    try:
        with suppress(WebSocketDisconnect):
            await serve_subscription(websocket, context, websocket.state.socket_hub)
    except UnauthorizedError as error:
        raise WebSocketException(CLOSE_CODE_UNAUTHORIZED, error.code) from error
    except (TimeoutError, SQLAlchemyError) as error:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER) from error

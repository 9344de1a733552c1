"""Routes the signals of all workers to the WebSockets of this worker."""

import asyncio
from dataclasses import dataclass, field
from typing import Annotated
from uuid import UUID

from fastapi import status
from pydantic import Field, TypeAdapter
from sqlalchemy import func, select

from pennant.auth.sessions import SessionEndedSignal
from pennant.core.database import SessionFactory
from pennant.notifications.models import DeviceToken, QueuedPush
from pennant.notifications.pushes import PushQueuedSignal
from pennant.notifications.schemas import PushMessage, SocketPushMessage
from pennant.notifications.updates import UpdateSignal

CLOSE_CODE_UNAUTHORIZED = 4401
MAX_PENDING_FRAMES = 500
SEND_BATCH_SIZE = 50

Signal = UpdateSignal | PushQueuedSignal | SessionEndedSignal
signal_adapter: TypeAdapter[Signal] = TypeAdapter(Annotated[Signal, Field(discriminator="type")])


@dataclass(frozen=True)
class CloseFrame:
    code: int


@dataclass(eq=False)
class Subscriber:
    user_id: str
    session_id: UUID
    club_id: UUID | None = None
    frames: asyncio.Queue[str | CloseFrame] = field(default_factory=asyncio.Queue)


class SocketHub:
    def __init__(self, session_factory: SessionFactory) -> None:
        self._session_factory = session_factory
        self._subscribers: set[Subscriber] = set()
        self.has_connected = asyncio.Event()

    def add_subscriber(self, subscriber: Subscriber) -> None:
        self._subscribers.add(subscriber)

    def remove_subscriber(self, subscriber: Subscriber) -> None:
        self._subscribers.discard(subscriber)

    def handle_listener_connect(self) -> None:
        """Close every socket: its client may have missed a signal, and refetches on reconnect."""
        for subscriber in list(self._subscribers):
            self._close_subscriber(subscriber, status.WS_1012_SERVICE_RESTART)
        self.has_connected.set()

    async def handle_signal(self, payload: str) -> None:
        match signal := signal_adapter.validate_json(payload):
            case UpdateSignal():
                await self._send_update(signal)
            case PushQueuedSignal():
                await self._send_push(signal.message_id)
            case SessionEndedSignal():
                for subscriber in self._list_session_subscribers({signal.session_id}):
                    self._close_subscriber(subscriber, CLOSE_CODE_UNAUTHORIZED)

    async def _send_update(self, signal: UpdateSignal) -> None:
        if signal.user_id:
            recipients = [each for each in self._subscribers if each.user_id == signal.user_id]
        else:
            club_id = signal.update.club_id
            recipients = [each for each in self._subscribers if each.club_id == club_id]
        await self._send_frame(recipients, signal.update.model_dump_json())

    async def _send_push(self, message_id: str) -> None:
        if not self._subscribers:
            return
        async with self._session_factory() as session:
            # One row per locale, however many devices the message has.
            rows = await session.execute(
                select(QueuedPush.payload, func.array_agg(DeviceToken.session_id.distinct()))
                .join_from(QueuedPush, DeviceToken)
                .where(QueuedPush.message_id == message_id)
                .group_by(QueuedPush.payload)
            )
        for payload, session_ids in rows:
            frame = SocketPushMessage(message=PushMessage.model_validate_json(payload))
            recipients = self._list_session_subscribers(set(session_ids))
            await self._send_frame(recipients, frame.model_dump_json())

    def _list_session_subscribers(self, session_ids: set[UUID]) -> list[Subscriber]:
        return [each for each in self._subscribers if each.session_id in session_ids]

    async def _send_frame(self, recipients: list[Subscriber], frame: str) -> None:
        for count, subscriber in enumerate(recipients, start=1):
            if subscriber.frames.qsize() < MAX_PENDING_FRAMES:
                subscriber.frames.put_nowait(frame)
            else:
                self._close_subscriber(subscriber, status.WS_1013_TRY_AGAIN_LATER)
            if count % SEND_BATCH_SIZE == 0:
                # Yielding lets HTTP requests progress during a send to thousands of sockets.
                await asyncio.sleep(0)

    def _close_subscriber(self, subscriber: Subscriber, close_code: int) -> None:
        self.remove_subscriber(subscriber)
        subscriber.frames.put_nowait(CloseFrame(close_code))

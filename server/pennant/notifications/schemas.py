import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from pennant.auth.schemas import Token
from pennant.core.schemas import SINGLE_LINE_PATTERN, RequestModel, ResponseModel
from pennant.notifications.models import DevicePlatform

DeviceTokenValue = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_.:-]{1,200}$")]
MessageId = Annotated[str, StringConstraints(max_length=200, pattern=SINGLE_LINE_PATTERN)]


class PushKind(StrEnum):
    BOOKING = "booking"
    EVENT = "event"
    NEWS = "news"


class LiveTopic(StrEnum):
    AVAILABILITY = "availability"
    BOOKINGS = "bookings"
    DUES = "dues"
    EVENTS = "events"
    NEWS = "news"
    DOCUMENTS = "documents"
    MEMBERSHIP = "membership"


class PushPreferences(RequestModel):
    bookings: bool
    events: bool
    news: bool


class DeviceRequest(RequestModel):
    platform: DevicePlatform
    prefs: PushPreferences


class AcknowledgeRequest(RequestModel):
    message_ids: list[MessageId]


class PushMessage(ResponseModel):
    id: str
    club_id: UUID
    kind: PushKind
    ref_id: UUID
    """The booking, event or post; for a slot alert, the resource."""
    slot_start: datetime.datetime | None
    """Set only for a slot alert."""
    title: str
    body: str


class SocketSubscribeMessage(RequestModel):
    """The client's first message on /ws."""

    access_token: Token
    club_id: UUID | None = None
    """Club-wide updates are sent only if the user has a membership in this club."""
    device_token: DeviceTokenValue | None = None


class SocketPingMessage(RequestModel):
    """A heartbeat: React Native's WebSocket does not expose the protocol's own pongs."""

    type: Literal["ping"]


class SocketPongMessage(ResponseModel):
    type: Literal["pong"] = "pong"


class SocketReadyMessage(ResponseModel):
    type: Literal["ready"] = "ready"


class TakenSlot(ResponseModel):
    resource_id: UUID
    start: datetime.datetime


class SocketUpdateMessage(ResponseModel):
    type: Literal["update"] = "update"
    club_id: UUID
    topic: LiveTopic
    date: datetime.date | None
    """For availability, the changed day in club time; null means every day."""
    taken_slot: TakenSlot | None = None
    """Set if the only change is that this slot was booked, which needs no refetch."""


class SocketPushMessage(ResponseModel):
    type: Literal["push"] = "push"
    message: PushMessage


SOCKET_MESSAGE_MODELS = (
    SocketSubscribeMessage,
    SocketPingMessage,
    SocketPongMessage,
    SocketReadyMessage,
    SocketUpdateMessage,
    SocketPushMessage,
)

"""Live updates: signals without content, after which the app refetches a topic."""

import datetime
from collections.abc import Iterable
from typing import Literal
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.core.signals import emit_signal
from pennant.notifications.schemas import LiveTopic, SocketUpdateMessage, TakenSlot


class UpdateSignal(BaseModel):
    type: Literal["update"] = "update"
    update: SocketUpdateMessage
    user_id: str | None = None


def publish_club_update(
    session: AsyncSession,
    club_id: UUID,
    topic: LiveTopic,
    date: datetime.date | None = None,
    taken_slot: TakenSlot | None = None,
) -> None:
    """On commit, tell every connected member of the club that `topic` changed."""
    update = SocketUpdateMessage(club_id=club_id, topic=topic, date=date, taken_slot=taken_slot)
    emit_signal(session, UpdateSignal(update=update))


def publish_user_update(
    session: AsyncSession, club_id: UUID, topic: LiveTopic, user_ids: Iterable[str | None]
) -> None:
    """On commit, tell these users that `topic` changed. None, a deleted user, is skipped."""
    update = SocketUpdateMessage(club_id=club_id, topic=topic, date=None)
    for user_id in set(user_ids) - {None}:
        emit_signal(session, UpdateSignal(update=update, user_id=user_id))

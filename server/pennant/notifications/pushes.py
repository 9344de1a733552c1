"""The push queue: one row for each device whose preference for the message's kind is on."""

from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy import SelectBase, case, delete, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.auth.models import User
from pennant.clubs.models import Club
from pennant.core.clock import get_current_time
from pennant.core.localization import Locale, LocalizedText
from pennant.core.signals import emit_signal
from pennant.notifications.models import DeviceToken, QueuedPush
from pennant.notifications.schemas import PushKind, PushMessage

PREFERENCE_KEYS = {PushKind.BOOKING: "bookings", PushKind.EVENT: "events", PushKind.NEWS: "news"}


@dataclass(frozen=True)
class Push:
    club: Club
    kind: PushKind
    ref_id: UUID
    text: LocalizedText
    expires_at: datetime
    slot_start: datetime | None = None
    message_id: str = field(default_factory=lambda: str(uuid4()))

    def build_message(self, locale: Locale) -> PushMessage:
        return PushMessage(
            id=self.message_id,
            club_id=self.club.id,
            kind=self.kind,
            ref_id=self.ref_id,
            slot_start=self.club.to_local_time(self.slot_start) if self.slot_start else None,
            title=self.text[locale].title,
            body=self.text[locale].body,
        )


class PushQueuedSignal(BaseModel):
    type: Literal["push_queued"] = "push_queued"
    message_id: str


async def queue_push(
    session: AsyncSession, user_ids: Collection[str] | SelectBase, push: Push
) -> None:
    """Queue `push` in one statement. For a large audience, pass `user_ids` as a subquery."""
    if not push.club.active:
        return
    payloads = {locale.value: push.build_message(locale).model_dump_json() for locale in Locale}
    rows = (
        select(
            literal(push.message_id),
            DeviceToken.token,
            literal(push.ref_id),
            case(payloads, value=User.locale),
            literal(get_current_time()),
            literal(push.expires_at),
        )
        .join_from(DeviceToken, User)
        .where(User.id.in_(user_ids), DeviceToken.prefs[PREFERENCE_KEYS[push.kind]].as_boolean())
        # FOR KEY SHARE skips a device that signs out meanwhile and would violate the foreign key.
        .with_for_update(of=DeviceToken, read=True, key_share=True)
    )
    columns = ["message_id", "device_token", "ref_id", "payload", "created_at", "expires_at"]
    await session.execute(insert(QueuedPush).from_select(columns, rows).on_conflict_do_nothing())
    emit_signal(session, PushQueuedSignal(message_id=push.message_id))


async def withdraw_pushes(session: AsyncSession, ref_ids: Collection[UUID]) -> None:
    """Delete the undelivered messages about items that were changed or removed."""
    await session.execute(delete(QueuedPush).where(QueuedPush.ref_id.in_(ref_ids)))

"""The push queue: one row for each device whose preference for the message's kind is on."""

from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy import (
    BindParameter,
    DateTime,
    SelectBase,
    Text,
    Uuid,
    bindparam,
    case,
    delete,
    select,
)
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.auth.models import User
from pennant.clubs.models import Club
from pennant.core.localization import Locale, LocalizedText
from pennant.core.query_parameters import CURRENT_TIME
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


def build_queue_statement(user_ids: SelectBase | BindParameter[str]) -> Insert:
    payloads = {locale.value: bindparam(f"payload_{locale}", type_=Text) for locale in Locale}
    is_preference_on = DeviceToken.prefs[bindparam("preference_key", type_=Text)].as_boolean()
    rows = (
        select(
            bindparam("message_id", type_=Text),
            DeviceToken.token,
            bindparam("ref_id", type_=Uuid),
            case(payloads, value=User.locale),
            CURRENT_TIME,
            bindparam("expires_at", type_=DateTime(timezone=True)),
        )
        .join_from(DeviceToken, User)
        .where(User.id.in_(user_ids), is_preference_on)
        # FOR KEY SHARE skips a device that signs out meanwhile and would violate the foreign key.
        .with_for_update(of=DeviceToken, read=True, key_share=True)
    )
    columns = ["message_id", "device_token", "ref_id", "payload", "created_at", "expires_at"]
    statement = insert(QueuedPush).from_select(columns, rows).on_conflict_do_nothing()
    # Without "raw", the ORM would read the parameters as the values of a row.
    return statement.execution_options(dml_strategy="raw")


# Built once, because every booking runs it.
QUEUE_FOR_USERS = build_queue_statement(bindparam("user_ids", expanding=True))


async def queue_push(
    session: AsyncSession, user_ids: Collection[str] | SelectBase, push: Push
) -> None:
    """Queue `push` in one statement. For a large audience, pass `user_ids` as a subquery."""
    if not push.club.active:
        return
    parameters = {
        "message_id": push.message_id,
        "ref_id": push.ref_id,
        "expires_at": push.expires_at,
        "preference_key": PREFERENCE_KEYS[push.kind],
        **{f"payload_{locale}": push.build_message(locale).model_dump_json() for locale in Locale},
    }
    if isinstance(user_ids, SelectBase):
        await session.execute(build_queue_statement(user_ids), parameters)
    else:
        await session.execute(QUEUE_FOR_USERS, {**parameters, "user_ids": list(user_ids)})
    emit_signal(session, PushQueuedSignal(message_id=push.message_id))


async def withdraw_pushes(session: AsyncSession, ref_ids: Collection[UUID]) -> None:
    """Delete the undelivered messages about items that were changed or removed."""
    await session.execute(delete(QueuedPush).where(QueuedPush.ref_id.in_(ref_ids)))

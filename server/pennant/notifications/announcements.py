"""The push that announces a new post or event.

A closed app collects it hours later, by when the board may have corrected the item.
"""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import SelectBase, case, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.auth.models import User
from pennant.core.localization import Locale
from pennant.notifications.models import DeviceToken, QueuedPush
from pennant.notifications.pushes import Push, queue_push

MESSAGE_ID_PREFIX = "announcement-"
IS_ANNOUNCEMENT = QueuedPush.message_id.startswith(MESSAGE_ID_PREFIX)


async def queue_announcement(session: AsyncSession, user_ids: SelectBase, push: Push) -> None:
    announcement = replace(push, message_id=MESSAGE_ID_PREFIX + push.message_id)
    await queue_push(session, user_ids, announcement)


async def update_announcement(session: AsyncSession, user_ids: SelectBase, push: Push) -> None:
    """Replace the undelivered announcements for `user_ids` with `push`, and delete the others."""
    message_id = await session.scalar(
        select(QueuedPush.message_id)
        .where(QueuedPush.ref_id == push.ref_id, IS_ANNOUNCEMENT)
        .limit(1)
    )
    if message_id is None:
        return
    audience_tokens = select(DeviceToken.token).where(DeviceToken.user_id.in_(user_ids))
    await session.execute(
        delete(QueuedPush).where(
            QueuedPush.message_id == message_id, QueuedPush.device_token.not_in(audience_tokens)
        )
    )
    announcement = replace(push, message_id=message_id)
    payloads = {locale: announcement.build_message(locale).model_dump_json() for locale in Locale}
    await session.execute(
        update(QueuedPush)
        .where(
            QueuedPush.message_id == message_id,
            QueuedPush.device_token == DeviceToken.token,
            DeviceToken.user_id == User.id,
        )
        .values(payload=case(payloads, value=User.locale), expires_at=push.expires_at)
    )


async def withdraw_later_pushes(session: AsyncSession, ref_id: UUID) -> None:
    """Delete the undelivered messages about an item, except its announcement."""
    await session.execute(delete(QueuedPush).where(QueuedPush.ref_id == ref_id, ~IS_ANNOUNCEMENT))

from uuid import UUID

from sqlalchemy import ARRAY, Select, Text, and_, any_, delete, literal, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.core.clock import get_current_time
from pennant.notifications.models import DeviceToken, QueuedPush
from pennant.notifications.schemas import DeviceRequest, PushMessage

MAX_LISTED_MESSAGES = 100


def select_own_token(user_id: str, token: str) -> Select[str]:
    return select(DeviceToken.token).where(
        DeviceToken.token == token, DeviceToken.user_id == user_id
    )


async def register_device(
    session: AsyncSession, user_id: str, session_id: UUID, token: str, request: DeviceRequest
) -> None:
    # Deleting, not updating, the previous user's row also deletes their queued messages.
    belongs_to_other_user = and_(DeviceToken.token == token, DeviceToken.user_id != user_id)
    is_replaced = and_(DeviceToken.session_id == session_id, DeviceToken.token != token)
    await session.execute(delete(DeviceToken).where(or_(belongs_to_other_user, is_replaced)))

    values = {"user_id": user_id, "session_id": session_id, **request.model_dump()}
    await session.execute(
        insert(DeviceToken)
        .values(token=token, **values)
        .on_conflict_do_update(index_elements=[DeviceToken.token], set_=values)
    )


async def unregister_device(session: AsyncSession, user_id: str, token: str) -> None:
    await session.execute(
        delete(DeviceToken).where(DeviceToken.token == token, DeviceToken.user_id == user_id)
    )


async def list_queued_messages(
    session: AsyncSession, user_id: str, token: str
) -> list[PushMessage]:
    payloads = await session.scalars(
        select(QueuedPush.payload)
        .where(
            QueuedPush.device_token.in_(select_own_token(user_id, token)),
            QueuedPush.expires_at > get_current_time(),
        )
        .order_by(QueuedPush.created_at)
        .limit(MAX_LISTED_MESSAGES)
    )
    return [PushMessage.model_validate_json(payload) for payload in payloads]


async def acknowledge_messages(
    session: AsyncSession, user_id: str, token: str, message_ids: list[str]
) -> None:
    await session.execute(
        delete(QueuedPush).where(
            QueuedPush.device_token.in_(select_own_token(user_id, token)),
            QueuedPush.message_id == any_(literal(message_ids, ARRAY(Text))),
        )
    )

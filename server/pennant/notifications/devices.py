from uuid import UUID

from sqlalchemy import ARRAY, Text, and_, any_, bindparam, delete, literal, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.core.query_parameters import CURRENT_TIME
from pennant.notifications.models import DeviceToken, QueuedPush
from pennant.notifications.schemas import DeviceRequest, PushMessage

MAX_LISTED_MESSAGES = 100

IS_FOR_OWN_DEVICE = QueuedPush.device_token.in_(
    select(DeviceToken.token).where(
        DeviceToken.token == bindparam("token"), DeviceToken.user_id == bindparam("user_id")
    )
)
QUEUED_MESSAGES_QUERY = (
    select(QueuedPush.payload)
    .where(IS_FOR_OWN_DEVICE, QueuedPush.expires_at > CURRENT_TIME)
    .order_by(QueuedPush.created_at)
    .limit(MAX_LISTED_MESSAGES)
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
    payloads = await session.scalars(QUEUED_MESSAGES_QUERY, {"user_id": user_id, "token": token})
    return [PushMessage.model_validate_json(payload) for payload in payloads]


async def acknowledge_messages(
    session: AsyncSession, user_id: str, token: str, message_ids: list[str]
) -> None:
    await session.execute(
        delete(QueuedPush).where(
            IS_FOR_OWN_DEVICE, QueuedPush.message_id == any_(literal(message_ids, ARRAY(Text)))
        ),
        {"user_id": user_id, "token": token},
    )

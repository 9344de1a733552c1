from fastapi import APIRouter, status

from pennant.auth.dependencies import AccessClaims, CurrentUser
from pennant.core.context import DatabaseSession
from pennant.core.schemas import ItemList
from pennant.notifications import devices
from pennant.notifications.schemas import (
    AcknowledgeRequest,
    DeviceRequest,
    DeviceTokenValue,
    PushMessage,
)

router = APIRouter(prefix="/me/devices/{token}", tags=["Devices"])


@router.put("", status_code=status.HTTP_204_NO_CONTENT)
async def register_device(
    session: DatabaseSession,
    user: CurrentUser,
    claims: AccessClaims,
    token: DeviceTokenValue,
    request: DeviceRequest,
) -> None:
    """Registers the device for this session, or updates its preferences."""
    await devices.register_device(session, user.id, claims.session_id, token, request)


@router.delete("", status_code=status.HTTP_204_NO_CONTENT)
async def unregister_device(
    session: DatabaseSession, user: CurrentUser, token: DeviceTokenValue
) -> None:
    await devices.unregister_device(session, user.id, token)


@router.get("/messages")
async def list_messages(
    session: DatabaseSession, user: CurrentUser, token: DeviceTokenValue
) -> ItemList[PushMessage]:
    """Lists the unacknowledged, unexpired messages, oldest first."""
    return ItemList(items=await devices.list_queued_messages(session, user.id, token))


@router.post("/messages/acknowledge", status_code=status.HTTP_204_NO_CONTENT)
async def acknowledge_messages(
    session: DatabaseSession,
    user: CurrentUser,
    token: DeviceTokenValue,
    request: AcknowledgeRequest,
) -> None:
    await devices.acknowledge_messages(session, user.id, token, request.message_ids)

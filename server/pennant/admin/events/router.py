from uuid import UUID

from fastapi import APIRouter

from pennant.admin.events import service
from pennant.admin.events.schemas import (
    EventCreateRequest,
    EventRegistrationResponse,
    EventUpdateRequest,
)
from pennant.core.context import DatabaseSession
from pennant.core.pagination import Page, Pagination
from pennant.core.schemas import ItemList
from pennant.events.schemas import EventSummary
from pennant.members.scope import Admin

router = APIRouter(prefix="/clubs/{club_id}/admin/events", tags=["Board: Events"])


@router.get("")
async def list_events(
    session: DatabaseSession, scope: Admin, page: Pagination
) -> Page[EventSummary]:
    """Lists the events and appointments of every section, latest first."""
    return await service.list_events(session, scope.club, page)


@router.post("", status_code=201)
async def create_event(
    session: DatabaseSession, scope: Admin, request: EventCreateRequest
) -> EventSummary:
    """Publishes an event or appointment and notifies the members who may see it."""
    return await service.create_event(session, scope.club, request)


@router.put("/{event_id}")
async def update_event(
    session: DatabaseSession, scope: Admin, event_id: UUID, request: EventUpdateRequest
) -> EventSummary:
    """Edits an event.

    If its time or place changes, everyone registered or waiting is told by push and e-mail. Added
    places go to the waiting list. The capacity cannot be lower than the number registered.
    """
    return await service.update_event(session, scope.club, event_id, request)


@router.delete("/{event_id}", status_code=204)
async def cancel_event(session: DatabaseSession, scope: Admin, event_id: UUID) -> None:
    """Deletes an event. Unless it is over, everyone registered or waiting is told."""
    await service.cancel_event(session, scope.club, event_id)


@router.get("/{event_id}/registrations")
async def list_registrations(
    session: DatabaseSession, scope: Admin, event_id: UUID
) -> ItemList[EventRegistrationResponse]:
    """Lists everyone registered, followed by the waiting list in its order."""
    return ItemList(items=await service.list_registrations(session, scope.club, event_id))

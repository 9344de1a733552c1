from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from pennant.core.context import DatabaseSession
from pennant.core.pagination import Page, Pagination
from pennant.core.schemas import ItemList
from pennant.events import registrations, service
from pennant.events.models import EventKind
from pennant.events.schemas import EventRegistrationRequest, EventResponse
from pennant.members.models import MembershipStatus
from pennant.members.scope import ActiveMember, AnyMember, MemberScope, require_active_status

router = APIRouter(prefix="/clubs/{club_id}/events", tags=["Events"])


async def get_approved_member_scope(scope: AnyMember) -> MemberScope:
    """Admit active members, and suspended ones for the events that they are registered for."""
    if scope.membership.status != MembershipStatus.SUSPENDED:
        require_active_status(scope)
    return scope


ApprovedMember = Annotated[MemberScope, Depends(get_approved_member_scope)]
Month = Annotated[str, Path(pattern=r"^(19|2[01])[0-9]{2}-(0[1-9]|1[0-2])$", examples=["2027-05"])]


@router.get("")
async def list_upcoming_events(
    session: DatabaseSession, scope: ApprovedMember, page: Pagination, kind: EventKind | None = None
) -> Page[EventResponse]:
    """Lists the events and appointments that have not ended, earliest first."""
    return await service.list_upcoming_events(session, scope, kind, page)


@router.get("/months/{month}")
async def list_month_events(
    session: DatabaseSession, scope: ApprovedMember, month: Month
) -> ItemList[EventResponse]:
    """Lists the events and appointments that overlap a month, in club time."""
    return ItemList(items=await service.list_month_events(session, scope, month))


@router.get("/{event_id}")
async def get_event(
    session: DatabaseSession, scope: ApprovedMember, event_id: UUID
) -> EventResponse:
    return await service.get_visible_event(session, scope, event_id)


@router.post("/{event_id}/registrations", status_code=201)
async def register_person(
    session: DatabaseSession, scope: ActiveMember, event_id: UUID, request: EventRegistrationRequest
) -> EventResponse:
    """Registers the member or a dependant, or refuses with `event_full`."""
    return await registrations.register_person(session, scope, event_id, request.person_id)


@router.post("/{event_id}/waitlist", status_code=201)
async def join_waitlist(
    session: DatabaseSession, scope: ActiveMember, event_id: UUID, request: EventRegistrationRequest
) -> EventResponse:
    """Adds the person to the waitlist, or registers them if a place is free."""
    return await registrations.join_waitlist(session, scope, event_id, request.person_id)


@router.delete("/{event_id}/registrations/{person_id}", status_code=204)
async def unregister_person(
    session: DatabaseSession, scope: ApprovedMember, event_id: UUID, person_id: UUID
) -> None:
    """Removes the person's registration or waitlist entry."""
    await registrations.unregister_person(session, scope, event_id, person_id)

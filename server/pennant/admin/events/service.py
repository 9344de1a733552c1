"""The board's view of the events."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.admin.events.schemas import (
    EventCreateRequest,
    EventRegistrationResponse,
    EventUpdateRequest,
)
from pennant.admin.publications import validate_publication
from pennant.clubs.models import Club
from pennant.core.clock import get_current_time
from pennant.core.errors import ConflictError
from pennant.core.pagination import Page, PageRequest, build_page, paginate_query
from pennant.events import messages
from pennant.events.capacity import count_registrations, lock_event, promote_waitlist
from pennant.events.models import Event, EventKind, EventRegistration
from pennant.events.responses import SUMMARY_QUERY, build_summary
from pennant.events.schemas import EventSummary
from pennant.events.visibility import EventNotFoundError
from pennant.members.models import Membership, Person
from pennant.notifications.announcements import withdraw_later_pushes
from pennant.notifications.pushes import withdraw_pushes
from pennant.notifications.schemas import LiveTopic
from pennant.notifications.updates import publish_club_update


async def get_summary(session: AsyncSession, club: Club, event_id: UUID) -> EventSummary:
    query = SUMMARY_QUERY.where(Event.id == event_id, Event.club_id == club.id)
    row = (await session.execute(query)).first()
    if row is None:
        raise EventNotFoundError(event_id)
    return build_summary(club, *row)


async def list_events(session: AsyncSession, club: Club, page: PageRequest) -> Page[EventSummary]:
    query = SUMMARY_QUERY.where(Event.club_id == club.id)
    rows = await session.execute(paginate_query(query, page, Event.start, Event.id))
    events = [build_summary(club, *row) for row in rows]
    return build_page(events, page, lambda event: (event.start, event.id))


async def create_event(
    session: AsyncSession, club: Club, request: EventCreateRequest
) -> EventSummary:
    await validate_publication(session, club.id, request)
    event = Event(club_id=club.id, **request.model_dump())
    session.add(event)
    await session.flush()
    if event.start > get_current_time():
        await messages.announce_event(session, club, event)
    publish_club_update(session, club.id, LiveTopic.EVENTS)
    return await get_summary(session, club, event.id)


async def validate_registrations_fit(
    session: AsyncSession, event: Event, request: EventUpdateRequest
) -> None:
    """Refuse an edit that would silently discard a registration."""
    has_entries = exists().where(EventRegistration.event_id == event.id)
    if request.kind == EventKind.APPOINTMENT and await session.scalar(select(has_entries)):
        raise ConflictError(
            "event_has_registrations", "kind=appointment requires an event without registrations"
        )
    registration_count = await count_registrations(session, event)
    if request.capacity is not None and request.capacity < registration_count:
        raise ConflictError(
            "capacity_below_registrations",
            f"capacity={request.capacity} is below registration_count={registration_count}",
        )


async def update_event(
    session: AsyncSession, club: Club, event_id: UUID, request: EventUpdateRequest
) -> EventSummary:
    await validate_publication(session, club.id, request)
    event = await lock_event(session, club, event_id)
    await validate_registrations_fit(session, event, request)

    has_new_time = (event.start, event.end) != (request.start, request.end)
    has_moved = has_new_time or event.location != request.location
    for name, value in request:
        setattr(event, name, value)

    await messages.update_event_announcement(session, club, event)
    if has_moved:
        await withdraw_later_pushes(session, event.id)
    if has_moved and event.end > get_current_time():
        await messages.notify_participants(session, club, event, messages.EVENT_MOVED)
    await promote_waitlist(session, club, event)
    publish_club_update(session, club.id, LiveTopic.EVENTS)
    return await get_summary(session, club, event.id)


async def cancel_event(session: AsyncSession, club: Club, event_id: UUID) -> None:
    event = await lock_event(session, club, event_id)
    await withdraw_pushes(session, [event.id])
    if event.end > get_current_time():
        await messages.notify_participants(session, club, event, messages.EVENT_CANCELLED)
    await session.delete(event)
    publish_club_update(session, club.id, LiveTopic.EVENTS)


async def list_registrations(
    session: AsyncSession, club: Club, event_id: UUID
) -> list[EventRegistrationResponse]:
    event = await get_summary(session, club, event_id)
    rows = await session.execute(
        select(EventRegistration, Person, Membership.number)
        .join_from(EventRegistration, Person)
        .join_from(Person, Membership)
        .where(EventRegistration.event_id == event.id)
        .order_by(EventRegistration.status, EventRegistration.sequence_number)
    )
    return [
        EventRegistrationResponse(
            person_id=person.id,
            first_name=person.first_name,
            last_name=person.last_name,
            membership_number=number,
            status=registration.status,
            created_at=club.to_local_time(registration.created_at),
        )
        for registration, person, number in rows
    ]

"""A member registers, joins the waitlist or unregisters, for themselves or a dependant."""

from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.core.errors import ConflictError
from pennant.events.capacity import lock_event, promote_waitlist
from pennant.events.models import EventRegistration, RegistrationStatus
from pennant.events.schemas import EventResponse
from pennant.events.service import get_visible_event
from pennant.members.family import PersonNotFoundError, lock_participant
from pennant.members.models import Person
from pennant.members.scope import IS_FAMILY_PERSON, MemberScope
from pennant.notifications.schemas import LiveTopic
from pennant.notifications.updates import publish_club_update


async def get_open_event(
    session: AsyncSession, scope: MemberScope, event_id: UUID
) -> EventResponse:
    event = await get_visible_event(session, scope, event_id)
    if not event.is_registration_open:
        raise ConflictError(
            "registration_closed",
            f"kind={event.kind} with start={event.start.isoformat()} takes no registrations",
        )
    return event


async def join_waitlist(
    session: AsyncSession, scope: MemberScope, event_id: UUID, person_id: UUID
) -> EventResponse:
    await add_registration(session, scope, event_id, person_id)
    return await get_visible_event(session, scope, event_id)


async def register_person(
    session: AsyncSession, scope: MemberScope, event_id: UUID, person_id: UUID
) -> EventResponse:
    registration = await add_registration(session, scope, event_id, person_id)
    if registration.status == RegistrationStatus.WAITLISTED:
        # The error rolls back a waitlist entry that add_registration has just created.
        raise ConflictError("event_full", f"event_id={event_id} has no remaining capacity")
    return await get_visible_event(session, scope, event_id)


async def add_registration(
    session: AsyncSession, scope: MemberScope, event_id: UUID, person_id: UUID
) -> EventRegistration:
    """Register the person if capacity remains, otherwise waitlist them. Idempotent."""
    await lock_participant(session, scope, person_id)
    await lock_event(session, scope.club, event_id)
    event = await get_open_event(session, scope, event_id)

    registration = await session.get(EventRegistration, (event_id, person_id))
    if registration is None:
        registration = EventRegistration(
            event_id=event_id, person_id=person_id, status=RegistrationStatus.WAITLISTED
        )
        session.add(registration)
    if event.remaining_capacity != 0:
        registration.status = RegistrationStatus.REGISTERED
    publish_club_update(session, scope.club.id, LiveTopic.EVENTS)
    return registration


async def unregister_person(
    session: AsyncSession, scope: MemberScope, event_id: UUID, person_id: UUID
) -> None:
    """Delete the person's registration or waitlist entry. Idempotent."""
    is_in_family = exists().where(Person.id == person_id, IS_FAMILY_PERSON)
    if not await session.scalar(select(is_in_family), scope.family_parameters):
        raise PersonNotFoundError(person_id)
    event = await lock_event(session, scope.club, event_id)
    await get_open_event(session, scope, event_id)

    await session.execute(
        delete(EventRegistration).filter_by(event_id=event_id, person_id=person_id)
    )
    await promote_waitlist(session, scope.club, event)
    publish_club_update(session, scope.club.id, LiveTopic.EVENTS)

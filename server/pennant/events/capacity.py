"""The lock on an event, and the operations on its capacity that require it."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.clubs.models import Club
from pennant.core.clock import get_current_time
from pennant.events.messages import notify_promotion
from pennant.events.models import Event, EventRegistration, RegistrationStatus
from pennant.events.visibility import IS_ELIGIBLE, EventNotFoundError, select_audience_user_ids
from pennant.members.models import Membership, Person
from pennant.notifications.schemas import LiveTopic
from pennant.notifications.updates import publish_club_update


async def lock_event(session: AsyncSession, club: Club, event_id: UUID) -> Event:
    """Serialize the capacity check and every change to the event's registrations."""
    event = await session.scalar(
        select(Event).filter_by(id=event_id, club_id=club.id).with_for_update(key_share=True)
    )
    if event is None:
        raise EventNotFoundError(event_id)
    return event


async def lock_future_events(
    session: AsyncSession, club: Club, *registration_conditions: ColumnElement[bool]
) -> Sequence[Event]:
    """Lock the events that have not started and have a matching EventRegistration."""
    events = await session.scalars(
        select(Event)
        .where(
            Event.id.in_(select(EventRegistration.event_id).where(*registration_conditions)),
            Event.club_id == club.id,
            Event.start > get_current_time(),
        )
        # A fixed lock order prevents a deadlock between two families.
        .order_by(Event.id)
        .with_for_update(key_share=True)
    )
    return events.all()


async def count_registrations(session: AsyncSession, event: Event) -> int:
    query = select(func.count()).where(
        EventRegistration.event_id == event.id,
        EventRegistration.status == RegistrationStatus.REGISTERED,
    )
    return (await session.execute(query)).scalar_one()


async def promote_waitlist(session: AsyncSession, club: Club, event: Event) -> None:
    """Register the first eligible waitlisted persons, up to the remaining capacity.

    An ineligible person, such as a suspended one, is skipped and keeps their position.
    """
    if not event.is_registration_open:
        return
    remaining_capacity = event.get_remaining_capacity(await count_registrations(session, event))
    rows = await session.execute(
        select(EventRegistration, Person)
        .join_from(EventRegistration, Person)
        .join_from(Person, Membership)
        .where(
            EventRegistration.event_id == event.id,
            EventRegistration.status == RegistrationStatus.WAITLISTED,
            IS_ELIGIBLE,
            Person.manager_user_id.in_(select_audience_user_ids(event.id)),
        )
        .order_by(EventRegistration.sequence_number)
        .limit(remaining_capacity)
    )
    for registration, person in rows:
        registration.status = RegistrationStatus.REGISTERED
        await notify_promotion(session, club, event, person)


async def promote_skipped_persons(
    session: AsyncSession, club: Club, person_ids: Collection[UUID]
) -> None:
    """Promote the waitlists of `person_ids`, after a change that can make them eligible again."""
    events = await lock_future_events(
        session,
        club,
        EventRegistration.person_id.in_(person_ids),
        EventRegistration.status == RegistrationStatus.WAITLISTED,
    )
    for event in events:
        await promote_waitlist(session, club, event)
        publish_club_update(session, club.id, LiveTopic.EVENTS)

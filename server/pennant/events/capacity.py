"""The lock on an event, and the operations on its capacity that require it."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.clubs.models import Club
from pennant.events.messages import notify_promotion
from pennant.events.models import Event, EventRegistration, RegistrationStatus
from pennant.events.visibility import IS_ELIGIBLE, EventNotFoundError, select_audience_user_ids
from pennant.members.models import Membership, Person


async def lock_event(session: AsyncSession, club: Club, event_id: UUID) -> Event:
    """Serialize the capacity check and every change to the event's registrations."""
    event = await session.scalar(
        select(Event).filter_by(id=event_id, club_id=club.id).with_for_update(key_share=True)
    )
    if event is None:
        raise EventNotFoundError(event_id)
    return event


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

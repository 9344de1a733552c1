"""The events' part in ending a membership, in account deletion and in the data export."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.clubs.models import Club
from pennant.core.query_parameters import CURRENT_TIME
from pennant.events.capacity import lock_future_events, promote_waitlist
from pennant.events.models import Event, EventRegistration
from pennant.events.schemas import EventRegistrationExport
from pennant.members.models import Person
from pennant.notifications.schemas import LiveTopic
from pennant.notifications.updates import publish_club_update

FUTURE_COUNT_QUERY = (
    select(func.count())
    .join_from(EventRegistration, Event)
    .where(EventRegistration.person_id.in_(bindparam("person_ids")), Event.start > CURRENT_TIME)
)


async def count_future_registrations(session: AsyncSession, person_ids: Collection[UUID]) -> int:
    """Count the registrations and waitlist entries that cancel_future_registrations deletes."""
    result = await session.execute(FUTURE_COUNT_QUERY, {"person_ids": list(person_ids)})
    return result.scalar_one()


async def cancel_future_registrations(
    session: AsyncSession, club: Club, person_ids: Collection[UUID]
) -> None:
    """Delete them and promote each waitlist. The caller holds the locks on `person_ids`."""
    is_affected = EventRegistration.person_id.in_(person_ids)
    for event in await lock_future_events(session, club, is_affected):
        await session.execute(
            delete(EventRegistration).where(EventRegistration.event_id == event.id, is_affected)
        )
        await promote_waitlist(session, club, event)
        publish_club_update(session, club.id, LiveTopic.EVENTS)


async def delete_all_registrations(
    session: AsyncSession, club: Club, person_ids: Collection[UUID]
) -> None:
    await cancel_future_registrations(session, club, person_ids)
    await session.execute(
        delete(EventRegistration).where(EventRegistration.person_id.in_(person_ids))
    )


async def export_registrations(
    session: AsyncSession, user_id: str
) -> list[EventRegistrationExport]:
    """List the registrations and waitlist entries of the user's families in every club."""
    rows = await session.execute(
        select(
            Event.club_id,
            Event.title,
            Event.start,
            EventRegistration.event_id,
            EventRegistration.person_id,
            EventRegistration.status,
            EventRegistration.created_at,
        )
        .join_from(EventRegistration, Event)
        .join_from(EventRegistration, Person)
        .where(Person.manager_user_id == user_id)
        .order_by(Event.start, EventRegistration.sequence_number)
    )
    return [EventRegistrationExport.model_validate(row) for row in rows]

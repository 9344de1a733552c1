"""A family's confirmed bookings and registered events as calendar entries."""

from datetime import timedelta

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.bookings.models import Booking
from pennant.bookings.queries import FAMILY_BOOKING_QUERY, IS_CONFIRMED
from pennant.calendar_feed.icalendar import CalendarEntry
from pennant.clubs.models import Club
from pennant.core.clock import get_current_time
from pennant.events.models import Event, EventRegistration, RegistrationStatus
from pennant.members.models import Person
from pennant.members.scope import IS_FAMILY_PERSON

HISTORY_DURATION = timedelta(days=90)

BOOKINGS_QUERY = FAMILY_BOOKING_QUERY.where(
    IS_CONFIRMED, Booking.start > bindparam("since")
).order_by(Booking.start, Booking.id)
REGISTERED_EVENT_IDS = (
    select(EventRegistration.event_id)
    .join(Person)
    .where(IS_FAMILY_PERSON, EventRegistration.status == RegistrationStatus.REGISTERED)
)
EVENTS_QUERY = (
    select(Event)
    .where(Event.id.in_(REGISTERED_EVENT_IDS), Event.end > bindparam("since"))
    .order_by(Event.start, Event.id)
)


async def list_booking_entries(
    session: AsyncSession, club: Club, user_id: str
) -> list[CalendarEntry]:
    location = f"{club.name}, {club.postal_address or club.city}"
    return [
        CalendarEntry(str(booking.id), booking.title, booking.start, booking.end, location)
        for booking in await session.scalars(BOOKINGS_QUERY, _build_parameters(club, user_id))
    ]


async def list_event_entries(
    session: AsyncSession, club: Club, user_id: str
) -> list[CalendarEntry]:
    return [
        CalendarEntry(str(event.id), event.title, event.start, event.end, event.location)
        for event in await session.scalars(EVENTS_QUERY, _build_parameters(club, user_id))
    ]


def _build_parameters(club: Club, user_id: str) -> dict[str, object]:
    return {"club_id": club.id, "user_id": user_id, "since": get_current_time() - HISTORY_DURATION}

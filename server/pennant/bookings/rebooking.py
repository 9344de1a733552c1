"""Suggests the next free slot with an earlier booking's resource, weekday and time."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pennant.bookings.models import Booking
from pennant.bookings.occupancy import is_slot_free, list_occupancies
from pennant.bookings.queries import get_family_booking
from pennant.bookings.schemas import RebookingSuggestion
from pennant.bookings.slots import (
    DAYS_PER_WEEK,
    Period,
    combine_club_time,
    find_slot,
    get_booking_window,
)
from pennant.clubs.models import Club
from pennant.members.scope import MemberScope


async def get_rebooking_suggestion(
    session: AsyncSession, scope: MemberScope, booking_id: UUID
) -> RebookingSuggestion | None:
    booking = await get_family_booking(session, scope, booking_id)
    return await find_suggestion(session, scope, booking)


async def find_suggestion(
    session: AsyncSession, scope: MemberScope, booking: Booking
) -> RebookingSuggestion | None:
    club, resource = scope.club, booking.resource
    slots = _list_weekly_slots(club, booking)
    if not scope.is_active or resource.blocked or not slots:
        return None
    period = Period(slots[0].start, slots[-1].end)
    occupancies = await list_occupancies(session, resource, period)
    for slot in slots:
        if is_slot_free(slot, occupancies):
            return RebookingSuggestion(
                resource_id=resource.id,
                resource_name=resource.name,
                start=club.to_local_time(slot.start),
                end=club.to_local_time(slot.end),
            )
    return None


def _list_weekly_slots(club: Club, booking: Booking) -> list[Period]:
    """Return the slots in the booking window with the booking's weekday and wall-clock time."""
    window = get_booking_window(club)
    today = club.get_current_date()
    local_start = club.to_local_time(booking.start)
    first_offset = (local_start.weekday() - today.weekday()) % DAYS_PER_WEEK
    starts = (
        combine_club_time(club, today + timedelta(days=offset), local_start.time())
        for offset in range(first_offset, club.booking_window_days + 1, DAYS_PER_WEEK)
    )
    slots = (find_slot(club, booking.resource, start) for start in starts if start in window)
    return [slot for slot in slots if slot]

"""Slot and booking window arithmetic.

Results are in UTC, because Python adds and compares datetimes of one time zone by wall clock.
"""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from itertools import pairwise
from typing import NamedTuple, Protocol

from pennant.bookings.models import Booking, Resource
from pennant.clubs.models import Club
from pennant.core.clock import get_current_time
from pennant.core.errors import ConflictError, InvalidInputError

DAYS_PER_WEEK = 7


class OpeningHours(Protocol):
    open_from: time
    open_to: time
    slot_minutes: int


class Period(NamedTuple):
    """The half-open interval [start, end)."""

    start: datetime
    end: datetime

    def overlaps(self, start: datetime, end: datetime) -> bool:
        return self.start < end and start < self.end


def combine_club_time(club: Club, day: date, wall_clock_time: time) -> datetime:
    return datetime.combine(day, wall_clock_time, club.zone_info).astimezone(UTC)


def add_club_days(club: Club, timestamp: datetime, day_count: int) -> datetime:
    """Return the same wall-clock time `day_count` days later, also across a clock change."""
    return (club.to_local_time(timestamp) + timedelta(days=day_count)).astimezone(UTC)


def get_date_period(club: Club, first_date: date, last_date: date) -> Period:
    return Period(
        combine_club_time(club, first_date, time.min),
        combine_club_time(club, last_date + timedelta(days=1), time.min),
    )


def generate_slots(club: Club, hours: OpeningHours, day: date) -> list[Period]:
    """Step by wall clock, so a clock change alters only the slot in which it happens.

    A partial last slot is dropped, and so is one that the clock change skips entirely.
    """
    closing_day = day + timedelta(days=1) if hours.open_to == time.min else day
    opens_at = datetime.combine(day, hours.open_from, club.zone_info)
    closes_at = datetime.combine(closing_day, hours.open_to, club.zone_info)
    step = timedelta(minutes=hours.slot_minutes)
    slot_count = (closes_at - opens_at) // step
    boundaries = [(opens_at + index * step).astimezone(UTC) for index in range(slot_count + 1)]
    # A skipped wall-clock time converts to an instant that can be after the next boundary.
    for index in reversed(range(slot_count)):
        boundaries[index] = min(boundaries[index], boundaries[index + 1])
    return [Period(start, end) for start, end in pairwise(boundaries) if start < end]


def find_slot(club: Club, resource: Resource, start: datetime) -> Period | None:
    slots = generate_slots(club, resource, club.to_local_time(start).date())
    return next((slot for slot in slots if slot.start == start), None)


def get_cancel_deadline(club: Club, start: datetime) -> datetime:
    return start - timedelta(hours=club.cancel_cutoff_hours)


def is_before_cutoff(booking: Booking, now: datetime) -> bool:
    return now <= get_cancel_deadline(booking.club, booking.start)


def require_before_cutoff(booking: Booking, now: datetime) -> None:
    if not is_before_cutoff(booking, now):
        raise ConflictError(
            "cancel_cutoff_passed",
            f"start={booking.start.isoformat()} is within "
            f"cancel_cutoff_hours={booking.club.cancel_cutoff_hours}",
        )


@dataclass(frozen=True)
class BookingWindow:
    """The slot start times that can be booked at `now`."""

    now: datetime
    end: datetime

    def __contains__(self, start: datetime) -> bool:
        return self.now < start <= self.end


def get_booking_window(club: Club) -> BookingWindow:
    now = get_current_time()
    return BookingWindow(now, add_club_days(club, now, club.booking_window_days))


def require_slot_in_window(club: Club, resource: Resource, start: datetime) -> Period:
    slot = find_slot(club, resource, start)
    if slot is None:
        raise InvalidInputError(
            "invalid_slot",
            f"start={club.to_local_time(start):%H:%M:%S} is not aligned to "
            f"slot_minutes={resource.slot_minutes} between open_from={resource.open_from:%H:%M} "
            f"and open_to={resource.open_to:%H:%M}",
        )
    window = get_booking_window(club)
    if start <= window.now:
        raise ConflictError("slot_in_past", f"start={start.isoformat()} has passed")
    if start not in window:
        raise ConflictError(
            "outside_booking_window",
            f"start={start.isoformat()} is beyond booking_window_days={club.booking_window_days}",
        )
    return slot

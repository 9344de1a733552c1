from bisect import bisect_left, bisect_right
from dataclasses import dataclass, field
from datetime import date, datetime, time
from uuid import UUID

from pennant.bookings.schemas import SlotResponse, SlotState
from pennant.bookings.slots import (
    BookingWindow,
    OpeningHours,
    Period,
    add_club_days,
    generate_slots,
    get_cancel_deadline,
)
from pennant.clubs.models import Club


@dataclass(frozen=True)
class SlotGrid:
    """One resource's slots on one day. Each mark replaces the previous state of its slots."""

    starts: list[datetime]
    ends: list[datetime]
    slots: list[SlotResponse]
    booked_slots: list[SlotResponse]

    def mark_booked(self, start: datetime, end: datetime) -> None:
        overlap = self._find_overlap(start, end)
        self.slots[overlap] = self.booked_slots[overlap]

    def mark_occupied(self, start: datetime, end: datetime, state: SlotState) -> list[SlotResponse]:
        """Replace the slots that overlap [start, end), and return the replacements."""
        overlap = self._find_overlap(start, end)
        self.slots[overlap] = [_build_occupied_slot(slot, state) for slot in self.slots[overlap]]
        return self.slots[overlap]

    def mark_alert(self, start: datetime, alert_id: UUID) -> None:
        if start in self.starts:
            index = self.starts.index(start)
            if self.slots[index]["state"] in ("booked", "blocked"):
                self.slots[index] = {**self.slots[index], "alert_id": alert_id}

    def _find_overlap(self, start: datetime, end: datetime) -> slice:
        return slice(bisect_right(self.ends, start), bisect_left(self.starts, end))


@dataclass(frozen=True)
class SlotGridFactory:
    """Generates the free slots of `day` once for all resources with the same opening hours."""

    club: Club
    window: BookingWindow
    day: date
    _templates: dict[tuple[time, time, int], SlotGrid] = field(default_factory=dict)

    def create_free_grid(self, hours: OpeningHours) -> SlotGrid:
        key = (hours.open_from, hours.open_to, hours.slot_minutes)
        if key not in self._templates:
            periods = generate_slots(self.club, hours, self.day)
            slots = [_build_free_slot(self.club, self.window, period) for period in periods]
            self._templates[key] = SlotGrid(
                starts=[period.start for period in periods],
                ends=[period.end for period in periods],
                slots=slots,
                booked_slots=[_build_occupied_slot(slot, "booked") for slot in slots],
            )
        template = self._templates[key]
        # Grids can share the free and booked slots, because SlotGrid never mutates one.
        return SlotGrid(
            template.starts, template.ends, template.slots.copy(), template.booked_slots
        )


def _build_occupied_slot(slot: SlotResponse, state: SlotState) -> SlotResponse:
    return {"start": slot["start"], "end": slot["end"], "state": state, "is_bookable": False}


def _build_free_slot(club: Club, window: BookingWindow, period: Period) -> SlotResponse:
    slot: SlotResponse = {
        "start": club.to_local_time(period.start).isoformat(),
        "end": club.to_local_time(period.end).isoformat(),
        "state": "free",
        "is_bookable": period.start in window,
    }
    cancel_deadline = get_cancel_deadline(club, period.start)
    if period.start > window.end:
        opens_at = add_club_days(club, period.start, -club.booking_window_days)
        slot["bookable_from"] = club.to_local_time(opens_at).isoformat()
    elif slot["is_bookable"] and cancel_deadline >= window.now:
        slot["cancel_deadline"] = club.to_local_time(cancel_deadline).isoformat()
    return slot

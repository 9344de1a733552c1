"""The day view of all resources, which is the API's most frequent read."""

from bisect import bisect_left, bisect_right
from collections.abc import Sequence
from datetime import date, datetime, time
from uuid import UUID

from sqlalchemy import CompoundSelect, any_, bindparam, null, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.bookings.alerts import ALERT_COVERS_RESOURCE
from pennant.bookings.models import Booking, Resource, SlotAlert
from pennant.bookings.occupancy import RESOURCE_IDS, list_occupancies
from pennant.bookings.queries import (
    CURRENT_TIME,
    IS_ACTIVE,
    IS_FAMILY_PERSON,
    get_family_parameters,
)
from pennant.bookings.resources import list_resources
from pennant.bookings.schemas import (
    AvailabilityResponse,
    ResourceAvailability,
    ResourceResponse,
    SlotResponse,
    SlotState,
)
from pennant.bookings.slots import (
    BookingWindow,
    Period,
    add_club_days,
    generate_slots,
    get_booking_window,
    get_cancel_deadline,
    get_date_period,
)
from pennant.clubs.models import Club
from pennant.members.models import Person
from pennant.members.scope import MemberScope

# The family's bookings and the member's alerts, in one round trip. An alert has no person_id.
OWN_ENTRIES_QUERY: CompoundSelect[UUID, datetime, datetime, UUID, UUID | None] = union_all(
    select(Booking.resource_id, Booking.start, Booking.end, Booking.id, Booking.person_id)
    .join(Person)
    .where(
        Booking.resource_id == any_(RESOURCE_IDS),
        IS_FAMILY_PERSON,
        IS_ACTIVE,
        Booking.start >= bindparam("day_start"),
        Booking.start < bindparam("day_end"),
    ),
    select(Resource.id, SlotAlert.start, SlotAlert.end, SlotAlert.id, null())
    .join_from(SlotAlert, Resource, ALERT_COVERS_RESOURCE)
    .where(
        Resource.id == any_(RESOURCE_IDS),
        SlotAlert.person_id == bindparam("person_id"),
        SlotAlert.start >= bindparam("day_start"),
        SlotAlert.start < bindparam("day_end"),
        SlotAlert.start > CURRENT_TIME,
    ),
)


class SlotGrid:
    """One resource's slots on one day. They start free; each mark replaces the previous state."""

    def __init__(self, periods: list[Period], free_slots: list[SlotResponse]) -> None:
        self._starts = [period.start for period in periods]
        self._ends = [period.end for period in periods]
        self.slots = list(free_slots)

    def mark_occupied(
        self, start: datetime, end: datetime, state: SlotState, **details: object
    ) -> None:
        for index in range(bisect_right(self._ends, start), bisect_left(self._starts, end)):
            slot = self.slots[index]
            self.slots[index] = SlotResponse(
                start=slot.start, end=slot.end, state=state, is_bookable=False, **details
            )

    def mark_alert(self, start: datetime, alert_id: UUID) -> None:
        if start in self._starts:
            index = self._starts.index(start)
            if self.slots[index].state in (SlotState.BOOKED, SlotState.BLOCKED):
                self.slots[index].alert_id = alert_id


async def get_availability(
    session: AsyncSession, scope: MemberScope, requested_date: date | None
) -> AvailabilityResponse:
    club = scope.club
    window = get_booking_window(club)
    today = club.to_local_time(window.now).date()
    day = requested_date or today
    day_period = get_date_period(club, day, day)

    resources = await list_resources(session, club.id)
    grids = _build_free_grids(club, window, resources, day)
    await _mark_occupancies(session, grids, day_period)
    for resource in resources:
        if resource.blocked:
            grids[resource.id].mark_occupied(*day_period, SlotState.BLOCKED)
    await _mark_own_entries(session, scope, grids, day_period)

    return AvailabilityResponse(
        date=day,
        first_date=today,
        last_date=club.to_local_time(window.end).date(),
        items=[
            ResourceAvailability(
                resource=ResourceResponse.model_validate(resource), slots=grids[resource.id].slots
            )
            for resource in resources
        ],
    )


def _build_free_grids(
    club: Club, window: BookingWindow, resources: Sequence[Resource], day: date
) -> dict[UUID, SlotGrid]:
    # Most resources of a club share their opening hours, and therefore their free slots.
    slots_by_schedule: dict[tuple[time, time, int], tuple[list[Period], list[SlotResponse]]] = {}
    grids = {}
    for resource in resources:
        schedule = (resource.open_from, resource.open_to, resource.slot_minutes)
        if schedule not in slots_by_schedule:
            periods = generate_slots(club, resource, day)
            free_slots = [_build_free_slot(club, window, period) for period in periods]
            slots_by_schedule[schedule] = (periods, free_slots)
        grids[resource.id] = SlotGrid(*slots_by_schedule[schedule])
    return grids


def _build_free_slot(club: Club, window: BookingWindow, period: Period) -> SlotResponse:
    details = {}
    cancel_deadline = get_cancel_deadline(club, period.start)
    if period.start > window.end:
        opens_at = add_club_days(club, period.start, -club.booking_window_days)
        details["bookable_from"] = club.to_local_time(opens_at)
    elif cancel_deadline >= window.now:
        details["cancel_deadline"] = club.to_local_time(cancel_deadline)
    return SlotResponse(
        start=club.to_local_time(period.start),
        end=club.to_local_time(period.end),
        state=SlotState.FREE,
        is_bookable=period.start in window,
        **details,
    )


async def _mark_occupancies(
    session: AsyncSession, grids: dict[UUID, SlotGrid], day_period: Period
) -> None:
    occupancies = await list_occupancies(session, list(grids), day_period)
    for resource_id, start, end, block_reason in occupancies:
        if block_reason is None:
            grids[resource_id].mark_occupied(start, end, SlotState.BOOKED)
        else:
            grids[resource_id].mark_occupied(
                start, end, SlotState.BLOCKED, block_reason=block_reason
            )


async def _mark_own_entries(
    session: AsyncSession, scope: MemberScope, grids: dict[UUID, SlotGrid], day_period: Period
) -> None:
    parameters = {
        **get_family_parameters(scope),
        "resource_ids": list(grids),
        "person_id": scope.person.id,
        "day_start": day_period.start,
        "day_end": day_period.end,
    }
    rows = await session.execute(OWN_ENTRIES_QUERY, parameters)
    for resource_id, start, end, entry_id, person_id in rows:
        if person_id:
            grids[resource_id].mark_occupied(
                start, end, SlotState.MINE, booking_id=entry_id, person_id=person_id
            )
        else:
            grids[resource_id].mark_alert(start, entry_id)

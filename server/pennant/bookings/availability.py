"""The day view of all resources, which is the API's most frequent read. It takes two queries."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import (
    CompoundSelect,
    Uuid,
    bindparam,
    column,
    func,
    null,
    select,
    true,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from pennant.bookings.alerts import ALERT_COVERS_RESOURCE
from pennant.bookings.models import Booking, Resource, ResourceBlock, SlotAlert
from pennant.bookings.occupancy import (
    BLOCK_OCCUPIES_PERIOD,
    BOOKING_OCCUPIES_PERIOD,
    get_period_parameters,
)
from pennant.bookings.resources import CLUB_RESOURCES_QUERY
from pennant.bookings.schemas import (
    AvailabilityResponse,
    ResourceAvailability,
    ResourceResponse,
)
from pennant.bookings.slot_grid import SlotGrid, SlotGridFactory
from pennant.bookings.slots import get_booking_window, get_date_period
from pennant.core.query_parameters import CURRENT_TIME
from pennant.members.models import Person
from pennant.members.scope import IS_FAMILY_PERSON, MemberScope

BOOKED_TIMES = (
    select(func.array_agg(Booking.start).label("starts"), func.array_agg(Booking.end).label("ends"))
    .where(Booking.resource_id == Resource.id, BOOKING_OCCUPIES_PERIOD)
    .lateral()
)
# One row per resource is much cheaper to read than one per booking.
BOOKED_RESOURCES_QUERY = CLUB_RESOURCES_QUERY.add_columns(BOOKED_TIMES).join(BOOKED_TIMES, true())

NO_ID = null().cast(Uuid)
# Columns: resource_id, start, end, block_reason, booking_id, person_id, alert_id.
# Alerts are last, because they mark only slots that are already occupied.
SLOT_DETAILS_QUERY: CompoundSelect[UUID, datetime, datetime, str, UUID, UUID, UUID] = union_all(
    select(Resource.id, ResourceBlock.start, ResourceBlock.end)
    .add_columns(ResourceBlock.reason, NO_ID, NO_ID, NO_ID.label("alert_id"))
    .join_from(Resource, ResourceBlock)
    .where(Resource.club_id == bindparam("club_id"), BLOCK_OCCUPIES_PERIOD),
    select(Booking.resource_id, Booking.start, Booking.end)
    .add_columns(null(), Booking.id, Booking.person_id, NO_ID)
    .join(Person)
    .where(IS_FAMILY_PERSON, BOOKING_OCCUPIES_PERIOD),
    select(Resource.id, SlotAlert.start, SlotAlert.end)
    .add_columns(null(), NO_ID, NO_ID, SlotAlert.id)
    .join_from(SlotAlert, Resource, ALERT_COVERS_RESOURCE)
    .where(
        Resource.club_id == bindparam("club_id"),
        SlotAlert.person_id == bindparam("person_id"),
        SlotAlert.start > CURRENT_TIME,
    ),
).order_by(column("alert_id").nulls_first())


async def get_availability(
    session: AsyncSession, scope: MemberScope, requested_date: date | None
) -> AvailabilityResponse:
    club = scope.club
    window = get_booking_window(club)
    today = club.to_local_time(window.now).date()
    day = requested_date or today
    day_period = get_date_period(club, day, day)
    parameters = {
        **scope.family_parameters,
        **get_period_parameters(day_period),
        "person_id": scope.person.id,
    }

    # The rows are plain tuples, so the session's entity loading would be overhead.
    connection = await session.connection()
    grid_factory = SlotGridFactory(club, window, day)
    resources, grids = [], {}
    for row in await connection.execute(BOOKED_RESOURCES_QUERY, parameters):
        resource = ResourceResponse.model_validate(row._asdict())
        grid = grids[resource.id] = grid_factory.create_free_grid(resource)
        for start, end in zip(row.starts or [], row.ends or [], strict=True):
            grid.mark_occupied(start, end, "booked")
        if resource.blocked:
            grid.mark_occupied(*day_period, "blocked")
        resources.append(resource)
    await _mark_slot_details(connection, grids, parameters)

    return AvailabilityResponse(
        date=day,
        first_date=today,
        last_date=club.to_local_time(window.end).date(),
        items=[
            ResourceAvailability(resource=resource, slots=grids[resource.id].slots)
            for resource in resources
        ],
    )


async def _mark_slot_details(
    connection: AsyncConnection, grids: dict[UUID, SlotGrid], parameters: dict[str, object]
) -> None:
    rows = await connection.execute(SLOT_DETAILS_QUERY, parameters)
    for resource_id, start, end, block_reason, booking_id, person_id, alert_id in rows:
        grid = grids.get(resource_id)
        if grid is None:
            # The resource was created between the two queries.
            continue
        if alert_id:
            grid.mark_alert(start, alert_id)
        elif booking_id:
            for slot in grid.mark_occupied(start, end, "mine"):
                slot["booking_id"], slot["person_id"] = booking_id, person_id
        else:
            for slot in grid.mark_occupied(start, end, "blocked"):
                slot["block_reason"] = block_reason

"""The day view of all resources, which is the API's most frequent read. It takes one query."""

from datetime import date, datetime
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Uuid, bindparam, func, null, select, true, union_all
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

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


class SlotDetail(BaseModel):
    """A row of SLOT_DETAILS: a block, a booking of the family or an alert of the member."""

    start: datetime
    end: datetime
    block_reason: str | None
    booking_id: UUID | None
    person_id: UUID | None
    alert_id: UUID | None


NO_ID = null().cast(Uuid)
SLOT_DETAILS = union_all(
    select(ResourceBlock.resource_id, ResourceBlock.start, ResourceBlock.end)
    .add_columns(
        ResourceBlock.reason.label("block_reason"),
        NO_ID.label("booking_id"),
        NO_ID.label("person_id"),
        NO_ID.label("alert_id"),
    )
    .join(Resource)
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
).subquery()
DETAILS_BY_RESOURCE = (
    select(
        SLOT_DETAILS.c.resource_id,
        # Alerts are last, because they mark only slots that are already occupied.
        func.json_agg(
            aggregate_order_by(SLOT_DETAILS.table_valued(), SLOT_DETAILS.c.alert_id.nulls_first())
        ).label("details"),
    )
    .group_by(SLOT_DETAILS.c.resource_id)
    .subquery()
)
BOOKED_TIMES = (
    select(func.array_agg(Booking.start).label("starts"), func.array_agg(Booking.end).label("ends"))
    .where(Booking.resource_id == Resource.id, BOOKING_OCCUPIES_PERIOD)
    .lateral()
)
# One row per resource is much cheaper to read than one per booking.
DAY_QUERY = (
    CLUB_RESOURCES_QUERY.add_columns(BOOKED_TIMES, DETAILS_BY_RESOURCE.c.details)
    .join(BOOKED_TIMES, true())
    .outerjoin(DETAILS_BY_RESOURCE, DETAILS_BY_RESOURCE.c.resource_id == Resource.id)
)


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
    items = []
    for row in await connection.execute(DAY_QUERY, parameters):
        resource = ResourceResponse.model_validate(row._asdict())
        grid = grid_factory.create_free_grid(resource)
        for start, end in zip(row.starts or [], row.ends or [], strict=True):
            grid.mark_booked(start, end)
        if resource.blocked:
            grid.mark_occupied(*day_period, "blocked")
        for detail in row.details or []:
            _mark_detail(grid, SlotDetail.model_validate(detail))
        # Validation would copy every slot.
        items.append(ResourceAvailability.model_construct(resource=resource, slots=grid.slots))

    return AvailabilityResponse(
        date=day, first_date=today, last_date=club.to_local_time(window.end).date(), items=items
    )


def _mark_detail(grid: SlotGrid, detail: SlotDetail) -> None:
    if detail.alert_id:
        grid.mark_alert(detail.start, detail.alert_id)
    elif detail.booking_id and detail.person_id:
        for slot in grid.mark_occupied(detail.start, detail.end, "mine"):
            slot["booking_id"], slot["person_id"] = detail.booking_id, detail.person_id
    elif detail.block_reason is not None:
        for slot in grid.mark_occupied(detail.start, detail.end, "blocked"):
            slot["block_reason"] = detail.block_reason

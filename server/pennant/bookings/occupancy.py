"""What occupies a resource: blocks, confirmed bookings and unexpired holds."""

from collections.abc import Iterable
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import CompoundSelect, and_, bindparam, null, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.bookings.models import MAX_SLOT_DURATION, Booking, Resource, ResourceBlock
from pennant.bookings.queries import IS_ACTIVE
from pennant.bookings.slots import Period


class Occupancy(NamedTuple):
    start: datetime
    end: datetime
    # None for a booking.
    block_reason: str | None


BOOKING_OCCUPIES_PERIOD = and_(
    IS_ACTIVE,
    Booking.start < bindparam("period_end"),
    Booking.end > bindparam("period_start"),
    Booking.start > bindparam("min_booking_start"),
)
BLOCK_OCCUPIES_PERIOD = and_(
    ResourceBlock.start < bindparam("period_end"), ResourceBlock.end > bindparam("period_start")
)
OCCUPANCY_QUERY: CompoundSelect[datetime, datetime, str | None] = union_all(
    select(Booking.start, Booking.end, null()).where(
        Booking.resource_id == bindparam("resource_id"),
        Booking.id.is_distinct_from(bindparam("ignored_booking_id")),
        BOOKING_OCCUPIES_PERIOD,
    ),
    select(ResourceBlock.start, ResourceBlock.end, ResourceBlock.reason).where(
        ResourceBlock.resource_id == bindparam("resource_id"), BLOCK_OCCUPIES_PERIOD
    ),
)


def get_period_parameters(period: Period) -> dict[str, object]:
    return {
        "period_start": period.start,
        "period_end": period.end,
        "min_booking_start": period.start - MAX_SLOT_DURATION,
    }


async def list_occupancies(
    session: AsyncSession,
    resource: Resource,
    period: Period,
    ignored_booking_id: UUID | None = None,
) -> list[Occupancy]:
    parameters = {
        **get_period_parameters(period),
        "resource_id": resource.id,
        "ignored_booking_id": ignored_booking_id,
    }
    return [Occupancy(*row) for row in await session.execute(OCCUPANCY_QUERY, parameters)]


def is_slot_free(slot: Period, occupancies: Iterable[Occupancy]) -> bool:
    return not any(slot.overlaps(each.start, each.end) for each in occupancies)

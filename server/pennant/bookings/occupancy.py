"""What occupies a resource: blocks, confirmed bookings and unexpired holds."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, CompoundSelect, Uuid, any_, bindparam, null, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.bookings.models import MAX_SLOT_MINUTES, Booking, ResourceBlock
from pennant.bookings.queries import IS_ACTIVE
from pennant.bookings.slots import Period


class Occupancy(NamedTuple):
    resource_id: UUID
    start: datetime
    end: datetime
    # None for a booking.
    block_reason: str | None


RESOURCE_IDS = bindparam("resource_ids", type_=ARRAY(Uuid))
OCCUPANCY_QUERY: CompoundSelect[UUID, datetime, datetime, str | None] = union_all(
    select(Booking.resource_id, Booking.start, Booking.end, null()).where(
        Booking.resource_id == any_(RESOURCE_IDS),
        Booking.start < bindparam("period_end"),
        Booking.end > bindparam("period_start"),
        # Implied by the condition on start; it bounds the scan of the (resource_id, end) index.
        Booking.end < bindparam("max_booking_end"),
        Booking.id.is_distinct_from(bindparam("ignored_booking_id")),
        IS_ACTIVE,
    ),
    select(
        ResourceBlock.resource_id,
        ResourceBlock.start,
        ResourceBlock.end,
        ResourceBlock.reason,
    ).where(
        ResourceBlock.resource_id == any_(RESOURCE_IDS),
        ResourceBlock.start < bindparam("period_end"),
        ResourceBlock.end > bindparam("period_start"),
    ),
)


async def list_occupancies(
    session: AsyncSession,
    resource_ids: list[UUID],
    period: Period,
    ignored_booking_id: UUID | None = None,
) -> list[Occupancy]:
    parameters = {
        "resource_ids": resource_ids,
        "period_start": period.start,
        "period_end": period.end,
        "max_booking_end": period.end + timedelta(minutes=MAX_SLOT_MINUTES),
        "ignored_booking_id": ignored_booking_id,
    }
    return [Occupancy(*row) for row in await session.execute(OCCUPANCY_QUERY, parameters)]


def is_slot_free(slot: Period, occupancies: Iterable[Occupancy]) -> bool:
    return not any(slot.overlaps(each.start, each.end) for each in occupancies)

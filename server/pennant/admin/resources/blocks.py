"""Closures of a resource, once or weekly."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import Select, and_, delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from pennant.admin.resources.schemas import (
    CreatedResourceBlocks,
    ResourceBlockRequest,
    ResourceBlockResponse,
)
from pennant.bookings.alert_delivery import notify_freed_period
from pennant.bookings.cancellation import cancel_as_club
from pennant.bookings.models import Booking, CancellationReason, Resource, ResourceBlock
from pennant.bookings.queries import IS_UPCOMING, lock_bookings
from pennant.bookings.resources import lock_resource
from pennant.bookings.slots import DAYS_PER_WEEK, Period, add_club_days
from pennant.clubs.models import Club
from pennant.core.clock import get_current_time
from pennant.core.errors import InvalidInputError, NotFoundError
from pennant.core.query_parameters import CURRENT_TIME
from pennant.notifications.schemas import LiveTopic
from pennant.notifications.updates import publish_club_update

MAX_SERIES_WEEKS = 104


async def list_blocks(
    session: AsyncSession, club: Club, resource_id: UUID | None
) -> list[ResourceBlockResponse]:
    query = _select_current_blocks(club)
    if resource_id:
        query = query.where(ResourceBlock.resource_id == resource_id)
    return [_build_response(club, block) for block in await session.scalars(query)]


async def create_blocks(
    session: AsyncSession, club: Club, request: ResourceBlockRequest
) -> CreatedResourceBlocks:
    periods = _list_periods(club, request)
    if periods[-1].end <= get_current_time():
        raise InvalidInputError("block_in_past", f"end={request.end.isoformat()} has passed")
    resource = await lock_resource(session, club.id, request.resource_id)
    series_id = uuid4()
    blocks = [
        ResourceBlock(
            series_id=series_id,
            resource_id=resource.id,
            start=start,
            end=end,
            reason=request.reason,
        )
        for start, end in periods
    ]
    session.add_all(blocks)
    await session.flush()

    bookings = await lock_bookings(
        session,
        Booking.resource_id == resource.id,
        IS_UPCOMING,
        or_(*(and_(Booking.start < end, Booking.end > start) for start, end in periods)),
    )
    # The message adds its own full stop.
    explanation = request.reason.removesuffix(".")
    for booking in bookings:
        await cancel_as_club(session, booking, CancellationReason.RESOURCE_BLOCKED, explanation)
    publish_club_update(session, club.id, LiveTopic.AVAILABILITY)
    return CreatedResourceBlocks(
        items=[_build_response(club, block) for block in blocks],
        cancelled_booking_count=len(bookings),
    )


async def delete_block(session: AsyncSession, club: Club, block_id: UUID) -> None:
    await _delete_blocks(session, club, ResourceBlock.id, block_id)


async def delete_block_series(session: AsyncSession, club: Club, series_id: UUID) -> None:
    await _delete_blocks(session, club, ResourceBlock.series_id, series_id)


async def _delete_blocks(
    session: AsyncSession, club: Club, column: InstrumentedAttribute[UUID], value: UUID
) -> None:
    blocks = (await session.scalars(_select_current_blocks(club).where(column == value))).all()
    if not blocks:
        raise NotFoundError("block_not_found", f"no current block has {column.key}={value}")
    resource = await lock_resource(session, club.id, blocks[0].resource_id)
    await session.execute(
        delete(ResourceBlock).where(ResourceBlock.id.in_([block.id for block in blocks]))
    )
    for block in blocks:
        await notify_freed_period(session, club, resource, Period(block.start, block.end))
    publish_club_update(session, club.id, LiveTopic.AVAILABILITY)


def _list_periods(club: Club, request: ResourceBlockRequest) -> list[Period]:
    if request.repeat_weekly_until is None:
        return [Period(request.start, request.end)]
    day_count = (request.repeat_weekly_until - club.to_local_time(request.start).date()).days
    if not 0 <= day_count <= MAX_SERIES_WEEKS * DAYS_PER_WEEK:
        raise InvalidInputError(
            "invalid_block_series",
            f"repeat_weekly_until={request.repeat_weekly_until} must be within "
            f"{MAX_SERIES_WEEKS} weeks after start",
        )
    if request.end - request.start >= timedelta(weeks=1):
        raise InvalidInputError("invalid_block_series", "a weekly block must last less than a week")
    return [
        Period(add_club_days(club, request.start, offset), add_club_days(club, request.end, offset))
        for offset in range(0, day_count + 1, DAYS_PER_WEEK)
    ]


def _select_current_blocks(club: Club) -> Select[ResourceBlock]:
    return (
        select(ResourceBlock)
        .join(Resource)
        .where(Resource.club_id == club.id, ResourceBlock.end > CURRENT_TIME)
        .order_by(ResourceBlock.start, ResourceBlock.id)
    )


def _build_response(club: Club, block: ResourceBlock) -> ResourceBlockResponse:
    return ResourceBlockResponse(
        id=block.id,
        series_id=block.series_id,
        resource_id=block.resource_id,
        start=club.to_local_time(block.start),
        end=club.to_local_time(block.end),
        reason=block.reason,
    )

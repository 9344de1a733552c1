"""Conditions and statements that several booking modules share.

Lock order, throughout the package: Person, Resource, Booking, Payment.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from pennant.bookings.models import MAX_SLOT_DURATION, Booking, BookingStatus
from pennant.core.errors import NotFoundError
from pennant.core.query_parameters import CURRENT_TIME
from pennant.members.scope import IS_FAMILY_PERSON, MemberScope

JOB_BATCH_SIZE = 100

IS_CONFIRMED = Booking.status == BookingStatus.CONFIRMED
# The null check keeps the condition from being NULL, so that it can be negated.
IS_HELD = and_(Booking.hold_expires_at.is_not(None), Booking.hold_expires_at > CURRENT_TIME)
IS_ACTIVE = or_(IS_CONFIRMED, IS_HELD)
# Includes a running booking.
IS_UPCOMING = and_(
    IS_ACTIVE, Booking.end > CURRENT_TIME, Booking.start > CURRENT_TIME - MAX_SLOT_DURATION
)
IS_ACTIVE_IN_FUTURE = and_(IS_ACTIVE, Booking.start > CURRENT_TIME)
IS_EXPIRED_HOLD = Booking.hold_expires_at <= CURRENT_TIME

BOOKING_QUERY = (
    select(Booking)
    .join(Booking.resource)
    .join(Booking.person)
    .options(contains_eager(Booking.resource), contains_eager(Booking.person))
)
BOOKING_WITH_CLUB_QUERY = BOOKING_QUERY.join(Booking.club).options(contains_eager(Booking.club))
# Booking.club needs no join here: the request's scope has loaded it into the session.
FAMILY_BOOKING_QUERY = BOOKING_QUERY.where(IS_FAMILY_PERSON)
SINGLE_BOOKING_QUERY = FAMILY_BOOKING_QUERY.where(Booking.id == bindparam("booking_id"))


async def get_family_booking(
    session: AsyncSession, scope: MemberScope, booking_id: UUID
) -> Booking:
    parameters = {**scope.family_parameters, "booking_id": booking_id}
    booking = await session.scalar(SINGLE_BOOKING_QUERY, parameters)
    if booking is None:
        raise NotFoundError("booking_not_found", f"booking_id={booking_id} does not exist")
    return booking


async def lock_and_refresh_booking(session: AsyncSession, booking: Booking) -> None:
    await lock_bookings(session, Booking.id == booking.id)


async def lock_bookings(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> Sequence[Booking]:
    id_query = select(Booking.id).where(*conditions).order_by(Booking.id)
    return await _load_locked_bookings(session, id_query.with_for_update(key_share=True))


async def claim_bookings(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> Sequence[Booking]:
    """Lock one batch for a job, skipping the rows that another transaction holds."""
    id_query = select(Booking.id).where(*conditions).limit(JOB_BATCH_SIZE)
    return await _load_locked_bookings(
        session, id_query.with_for_update(key_share=True, skip_locked=True)
    )


async def _load_locked_bookings(
    session: AsyncSession, lock_query: Select[UUID]
) -> Sequence[Booking]:
    # A locking statement with joins would omit a booking that is concurrently rescheduled to
    # another resource, because PostgreSQL rechecks it against the previously joined row.
    booking_ids = (await session.scalars(lock_query)).all()
    if not booking_ids:
        return []
    query = BOOKING_WITH_CLUB_QUERY.where(Booking.id.in_(booking_ids)).order_by(Booking.start)
    return (await session.scalars(query.execution_options(populate_existing=True))).all()

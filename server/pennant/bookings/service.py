"""The writes that occupy a slot: creating and rescheduling a booking."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm.attributes import set_committed_value

from pennant.bookings.alert_delivery import notify_freed_period
from pennant.bookings.alerts import delete_fulfilled_alerts
from pennant.bookings.messages import BOOKING_CONFIRMED, BOOKING_RESCHEDULED
from pennant.bookings.models import Booking, BookingStatus, Resource
from pennant.bookings.notifications import (
    publish_slot_freed,
    publish_slot_taken,
    queue_booking_push,
    render_booking_text,
)
from pennant.bookings.occupancy import list_occupancies
from pennant.bookings.payment import HOLD_DURATION, expire_hold
from pennant.bookings.queries import (
    FAMILY_BOOKING_QUERY,
    IS_ACTIVE_IN_FUTURE,
    IS_EXPIRED_HOLD,
    get_family_booking,
    lock_and_refresh_booking,
    lock_bookings,
)
from pennant.bookings.reminders import get_reminder_time, set_reminder
from pennant.bookings.resources import lock_resource
from pennant.bookings.responses import build_booking_response
from pennant.bookings.schemas import BookingRequest, BookingResponse, SlotRequest
from pennant.bookings.slots import Period, require_before_cutoff, require_slot_in_window
from pennant.clubs.models import Club
from pennant.core.clock import get_current_time
from pennant.core.errors import ApiError, ConflictError
from pennant.members.family import lock_participant
from pennant.members.scope import MemberScope
from pennant.notifications.pushes import withdraw_pushes
from pennant.payments.checkout import require_payment_account

ACTIVE_COUNT_QUERY = select(func.count()).where(
    Booking.person_id == bindparam("person_id"), IS_ACTIVE_IN_FUTURE
)
ORIGINAL_BOOKING_QUERY = FAMILY_BOOKING_QUERY.where(
    Booking.booked_by == bindparam("user_id"), Booking.request_id == bindparam("request_id")
)
# No row is returned if the exclusion constraint or the unique request_id refuses it.
INSERT_BOOKING = insert(Booking).on_conflict_do_nothing().returning(Booking)


class SlotTakenError(ConflictError):
    def __init__(self, slot: Period) -> None:
        super().__init__("slot_taken", f"start={slot.start.isoformat()} is already booked")


async def create_booking(
    session: AsyncSession, scope: MemberScope, request: BookingRequest
) -> BookingResponse:
    try:
        booking = await _insert_booking(session, scope, request)
    except ApiError:
        # A repeated request is always refused: at the latest, by the unique request_id.
        parameters = {**scope.family_parameters, "request_id": request.request_id}
        original_booking = await session.scalar(ORIGINAL_BOOKING_QUERY, parameters)
        if original_booking is None:
            raise
        booking = original_booking
    return await build_booking_response(session, scope, booking)


async def reschedule_booking(
    session: AsyncSession, scope: MemberScope, booking_id: UUID, request: SlotRequest
) -> BookingResponse:
    """Move a booking, which keeps its id and payment. Repeating the request changes nothing."""
    booking = await get_family_booking(session, scope, booking_id)
    await lock_participant(session, scope, booking.person_id)
    resource = await lock_resource(session, scope.club.id, request.resource_id)
    await lock_and_refresh_booking(session, booking)
    if booking.status != BookingStatus.CONFIRMED:
        raise ConflictError("booking_not_confirmed", f"status={booking.status} is not confirmed")
    if (booking.resource_id, booking.start) != (resource.id, request.start):
        require_before_cutoff(booking, get_current_time())
        slot = require_slot_in_window(scope.club, resource, request.start)
        if resource.price_cents != booking.price_cents:
            raise ConflictError(
                "price_mismatch",
                f"price_cents={resource.price_cents} differs from the booking's "
                f"price_cents={booking.price_cents}",
            )
        await _require_free_slot(session, resource, slot, ignored_booking_id=booking.id)
        await _expire_overlapping_holds(session, resource, slot)
        await _move_booking(session, booking, resource, slot)
    return await build_booking_response(session, scope, booking)


async def _insert_booking(
    session: AsyncSession, scope: MemberScope, request: BookingRequest
) -> Booking:
    # The lock on Person serializes the max_active_bookings check.
    person = await lock_participant(session, scope, request.person_id)
    await _require_below_limit(session, scope.club, person.id)
    resource = await lock_resource(session, scope.club.id, request.resource_id)
    slot = require_slot_in_window(scope.club, resource, request.start)
    if resource.price_cents != request.expected_price_cents:
        raise ConflictError(
            "price_changed", f"expected_price_cents differs from price_cents={resource.price_cents}"
        )
    if resource.price_cents:
        require_payment_account(scope.club)
    await _require_free_slot(session, resource, slot)

    values = {
        "club_id": scope.club.id,
        "resource_id": resource.id,
        "person_id": person.id,
        "booked_by": scope.user_id,
        "request_id": request.request_id,
        "start": slot.start,
        "end": slot.end,
        "price_cents": resource.price_cents,
        **_get_initial_state(resource, slot),
    }
    booking = await session.scalar(INSERT_BOOKING, values)
    if booking is None:
        await _expire_overlapping_holds(session, resource, slot)
        booking = await session.scalar(INSERT_BOOKING, values)
    if booking is None:
        raise SlotTakenError(slot)
    set_committed_value(booking, "resource", resource)
    set_committed_value(booking, "person", person)

    await delete_fulfilled_alerts(session, booking)
    if booking.status == BookingStatus.CONFIRMED:
        await queue_booking_push(session, booking, render_booking_text(BOOKING_CONFIRMED, booking))
    publish_slot_taken(session, booking)
    return booking


def _get_initial_state(resource: Resource, slot: Period) -> dict[str, object]:
    if resource.price_cents:
        hold_expires_at = get_current_time() + HOLD_DURATION
        return {"status": BookingStatus.AWAITING_PAYMENT, "hold_expires_at": hold_expires_at}
    remind_at = get_reminder_time(slot.start)
    return {
        "status": BookingStatus.CONFIRMED,
        "remind_at": remind_at,
        "is_reminder_pending": remind_at is not None,
    }


async def _move_booking(
    session: AsyncSession, booking: Booking, resource: Resource, slot: Period
) -> None:
    previous_resource, previous_period = booking.resource, Period(booking.start, booking.end)
    publish_slot_freed(session, booking)
    booking.resource = resource
    booking.start, booking.end = slot
    set_reminder(booking, get_reminder_time(slot.start))
    try:
        await session.flush()
    except IntegrityError as error:
        # A hold on the slot was paid at the moment of its expiry.
        raise SlotTakenError(slot) from error

    await delete_fulfilled_alerts(session, booking)
    await withdraw_pushes(session, [booking.id])
    await queue_booking_push(session, booking, render_booking_text(BOOKING_RESCHEDULED, booking))
    publish_slot_taken(session, booking)
    await notify_freed_period(session, booking.club, previous_resource, previous_period)


async def _require_below_limit(session: AsyncSession, club: Club, person_id: UUID) -> None:
    result = await session.execute(ACTIVE_COUNT_QUERY, {"person_id": person_id})
    if result.scalar_one() >= club.max_active_bookings:
        raise ConflictError(
            "booking_limit_reached",
            f"person_id={person_id} has max_active_bookings={club.max_active_bookings}",
        )


async def _require_free_slot(
    session: AsyncSession, resource: Resource, slot: Period, ignored_booking_id: UUID | None = None
) -> None:
    occupancies = await list_occupancies(session, resource, slot, ignored_booking_id)
    if resource.blocked or any(occupancy.block_reason for occupancy in occupancies):
        raise ConflictError("slot_blocked", f"start={slot.start.isoformat()} is blocked")
    if occupancies:
        raise SlotTakenError(slot)


async def _expire_overlapping_holds(
    session: AsyncSession, resource: Resource, slot: Period
) -> None:
    """The exclusion constraint cannot read the clock: it covers a hold until its status changes."""
    holds = await lock_bookings(
        session,
        IS_EXPIRED_HOLD,
        Booking.resource_id == resource.id,
        Booking.start < slot.end,
        Booking.end > slot.start,
    )
    for hold in holds:
        await expire_hold(session, hold)
    await session.flush()

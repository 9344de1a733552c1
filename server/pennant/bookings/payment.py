"""The hold of a paid booking: its payment, confirmation and expiry."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.auth.models import User
from pennant.bookings.messages import BOOKING_CONFIRMED
from pennant.bookings.models import Booking, BookingStatus
from pennant.bookings.notifications import (
    publish_family_update,
    publish_slot_freed,
    queue_booking_push,
    render_booking_text,
)
from pennant.bookings.queries import get_family_booking, lock_and_refresh_booking, lock_bookings
from pennant.bookings.reminders import get_reminder_time, set_reminder
from pennant.core.clock import get_current_time
from pennant.core.errors import ConflictError
from pennant.integrations.payment_provider import PaymentProvider
from pennant.members.models import Person
from pennant.members.scope import MemberScope
from pennant.payments.checkout import PaymentRequest, start_payment
from pennant.payments.models import PaymentPurpose
from pennant.payments.schemas import PaymentSheetResponse
from pennant.payments.service import request_intent_cancellation

HOLD_DURATION = timedelta(minutes=10)


async def pay_booking(
    session: AsyncSession, provider: PaymentProvider, scope: MemberScope, booking_id: UUID
) -> PaymentSheetResponse:
    booking = await get_family_booking(session, scope, booking_id)
    await lock_and_refresh_booking(session, booking)
    status = booking.get_status(get_current_time())
    if status == BookingStatus.EXPIRED:
        raise ConflictError("hold_expired", f"the hold of booking_id={booking_id} has expired")
    if status != BookingStatus.AWAITING_PAYMENT:
        raise ConflictError("booking_not_payable", f"status={status} is not awaiting_payment")
    request = PaymentRequest(
        club=scope.club,
        payer=await session.get_one(User, scope.user_id),
        person=booking.person,
        purpose=PaymentPurpose.BOOKING,
        reference_id=booking.id,
        amount_cents=booking.price_cents,
        description=booking.resource.name,
        service_start=booking.start,
    )
    return await start_payment(session, provider, request)


async def lock_booking(session: AsyncSession, booking_id: UUID) -> Booking:
    """Take the locks that confirm_paid_booking needs."""
    # Without the lock on Person, a concurrent limit check could count this hold as expired.
    await session.execute(
        select(Person.id)
        .join(Booking)
        .where(Booking.id == booking_id)
        .with_for_update(of=Person, key_share=True)
    )
    [booking] = await lock_bookings(session, Booking.id == booking_id)
    return booking


async def confirm_paid_booking(session: AsyncSession, booking: Booking) -> bool:
    """Confirm an unexpired hold. On False, the caller must refund the payment."""
    if booking.get_status(get_current_time()) != BookingStatus.AWAITING_PAYMENT:
        return False
    booking.status = BookingStatus.CONFIRMED
    booking.hold_expires_at = None
    set_reminder(booking, get_reminder_time(booking.start))
    await queue_booking_push(session, booking, render_booking_text(BOOKING_CONFIRMED, booking))
    publish_family_update(session, booking)
    return True


async def expire_hold(session: AsyncSession, hold: Booking) -> None:
    hold.status = BookingStatus.EXPIRED
    hold.hold_expires_at = None
    await request_intent_cancellation(session, [hold.id])
    publish_slot_freed(session, hold)

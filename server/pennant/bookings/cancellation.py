"""Cancellation by the member, by a closure and by the end of a membership."""

from collections.abc import Collection, Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.bookings import messages
from pennant.bookings.alert_delivery import notify_freed_booking
from pennant.bookings.alerts import delete_person_alerts
from pennant.bookings.models import Booking, BookingStatus, CancellationReason
from pennant.bookings.notifications import (
    get_recipient_ids,
    publish_slot_freed,
    queue_booking_push,
    render_booking_text,
)
from pennant.bookings.queries import (
    BOOKING_WITH_CLUB_QUERY,
    IS_ACTIVE_IN_FUTURE,
    IS_HELD,
    get_family_booking,
    lock_and_refresh_booking,
    lock_bookings,
)
from pennant.bookings.reminders import set_reminder
from pennant.bookings.responses import build_booking_response
from pennant.bookings.schemas import BookingResponse, CancellationPreview
from pennant.bookings.slots import is_before_cutoff, require_before_cutoff
from pennant.core.clock import get_current_time
from pennant.core.localization import Locale
from pennant.members.scope import MemberScope
from pennant.notifications.emails import queue_email
from pennant.notifications.pushes import withdraw_pushes
from pennant.payments.service import request_intent_cancellation, request_refunds

# A hold stays payable after its slot has started.
ENDS_WITH_MEMBERSHIP = IS_ACTIVE_IN_FUTURE | IS_HELD
ENDING_BOOKINGS_QUERY = BOOKING_WITH_CLUB_QUERY.where(
    Booking.person_id.in_(bindparam("person_ids")), ENDS_WITH_MEMBERSHIP
).order_by(Booking.start, Booking.id)


async def cancel_booking(
    session: AsyncSession, scope: MemberScope, booking_id: UUID
) -> BookingResponse:
    """Cancel a booking or release a hold. Repeating the request changes nothing."""
    booking = await get_family_booking(session, scope, booking_id)
    await lock_and_refresh_booking(session, booking)
    now = get_current_time()
    status = booking.get_status(now)
    if status == BookingStatus.CONFIRMED:
        require_before_cutoff(booking, now)
    if status in (BookingStatus.CONFIRMED, BookingStatus.AWAITING_PAYMENT):
        await _cancel_as_member(session, booking, now)
    return await build_booking_response(session, scope, booking)


async def preview_member_cancellation(
    session: AsyncSession, person_ids: Collection[UUID]
) -> list[CancellationPreview]:
    """Describe what cancel_future_bookings_as_member would do."""
    now = get_current_time()
    bookings = await session.scalars(ENDING_BOOKINGS_QUERY, {"person_ids": list(person_ids)})
    return [
        CancellationPreview(
            booking_id=booking.id,
            resource_name=booking.resource.name,
            person_first_name=booking.person.first_name,
            start=booking.club.to_local_time(booking.start),
            paid_cents=booking.paid_cents,
            refund_cents=_get_member_refund_cents(booking, now),
        )
        for booking in bookings
    ]


async def cancel_future_bookings_as_member(
    session: AsyncSession, person_ids: Collection[UUID]
) -> None:
    """For a removed dependant or a deleted account. The caller holds the Person locks."""
    await delete_person_alerts(session, person_ids)
    now = get_current_time()
    for booking in await _lock_future_bookings(session, person_ids):
        await _cancel_as_member(session, booking, now)


async def cancel_future_bookings_as_club(
    session: AsyncSession, person_ids: Collection[UUID]
) -> None:
    """For a rejected or ended membership. The caller holds the Person locks."""
    await delete_person_alerts(session, person_ids)
    for booking in await _lock_future_bookings(session, person_ids):
        await cancel_as_club(
            session,
            booking,
            CancellationReason.MEMBERSHIP_ENDED,
            messages.MEMBERSHIP_ENDED_EXPLANATION,
        )


async def cancel_as_club(
    session: AsyncSession,
    booking: Booking,
    reason: CancellationReason,
    explanation: str | Mapping[Locale, str],
) -> None:
    """Cancel a locked booking, refund it whatever the cutoff, and send a push and an e-mail."""
    text = render_booking_text(
        messages.BOOKING_CANCELLED_BY_CLUB,
        booking,
        club=booking.club.name,
        explanation=explanation,
        refund_note=messages.REFUND_NOTE if booking.paid_cents else "",
    )
    await _apply_cancellation(session, booking, reason, booking.paid_cents)
    await queue_booking_push(session, booking, text)
    await queue_email(session, get_recipient_ids(booking), text)


async def _cancel_as_member(session: AsyncSession, booking: Booking, now: datetime) -> None:
    was_confirmed = booking.status == BookingStatus.CONFIRMED
    refund_cents = _get_member_refund_cents(booking, now)
    await _apply_cancellation(session, booking, CancellationReason.MEMBER_REQUEST, refund_cents)
    if was_confirmed:
        refund_note = messages.REFUND_NOTE if refund_cents else ""
        text = render_booking_text(messages.BOOKING_CANCELLED, booking, refund_note=refund_note)
        await queue_booking_push(session, booking, text)


async def _apply_cancellation(
    session: AsyncSession, booking: Booking, reason: CancellationReason, refund_cents: int
) -> None:
    if booking.status == BookingStatus.AWAITING_PAYMENT:
        await request_intent_cancellation(session, [booking.id])
    if refund_cents:
        await request_refunds(session, [booking.id])
    booking.status = BookingStatus.CANCELLED
    booking.cancellation_reason = reason
    booking.hold_expires_at = None
    set_reminder(booking, None)
    await withdraw_pushes(session, [booking.id])
    publish_slot_freed(session, booking)
    await notify_freed_booking(session, booking)


def _get_member_refund_cents(booking: Booking, now: datetime) -> int:
    return booking.paid_cents if is_before_cutoff(booking, now) else 0


async def _lock_future_bookings(
    session: AsyncSession, person_ids: Collection[UUID]
) -> Sequence[Booking]:
    return await lock_bookings(session, Booking.person_id.in_(person_ids), ENDS_WITH_MEMBERSHIP)

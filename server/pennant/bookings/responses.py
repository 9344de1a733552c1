from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pennant.bookings.models import Booking, BookingStatus
from pennant.bookings.schemas import BookingResponse
from pennant.bookings.slots import get_cancel_deadline, is_before_cutoff
from pennant.clubs.models import Club
from pennant.core.clock import get_current_time
from pennant.members.scope import MemberScope
from pennant.payments.checkout import PAYABLE_STATUSES
from pennant.payments.schemas import PaymentSummary
from pennant.payments.service import get_payment_summaries


async def build_booking_responses(
    session: AsyncSession, scope: MemberScope, bookings: Sequence[Booking]
) -> list[BookingResponse]:
    payments: dict[UUID, PaymentSummary] = {}
    if priced_booking_ids := [booking.id for booking in bookings if booking.price_cents]:
        payments = await get_payment_summaries(session, priced_booking_ids)
    return [_build_response(scope, booking, payments.get(booking.id)) for booking in bookings]


async def build_booking_response(
    session: AsyncSession, scope: MemberScope, booking: Booking
) -> BookingResponse:
    [response] = await build_booking_responses(session, scope, [booking])
    return response


def _build_response(
    scope: MemberScope, booking: Booking, payment: PaymentSummary | None
) -> BookingResponse:
    club, now = scope.club, get_current_time()
    status = booking.get_status(now)
    is_held = status == BookingStatus.AWAITING_PAYMENT
    is_unpaid = payment is None or payment.status in PAYABLE_STATUSES
    is_changeable = status == BookingStatus.CONFIRMED and is_before_cutoff(booking, now)
    return BookingResponse(
        id=booking.id,
        club_id=club.id,
        resource_id=booking.resource_id,
        resource_name=booking.resource.name,
        person_id=booking.person_id,
        person_first_name=booking.person.first_name,
        person_last_name=booking.person.last_name,
        is_self=booking.person_id == scope.person.id,
        start=club.to_local_time(booking.start),
        end=club.to_local_time(booking.end),
        status=status,
        cancellation_reason=booking.cancellation_reason,
        price_cents=booking.price_cents,
        hold_expires_at=_to_optional_local_time(club, booking.hold_expires_at if is_held else None),
        cancel_deadline=club.to_local_time(get_cancel_deadline(club, booking.start)),
        remind_at=_to_optional_local_time(club, booking.remind_at),
        can_cancel=is_held or is_changeable,
        can_pay=is_held and is_unpaid and scope.is_active,
        can_reschedule=is_changeable and scope.is_active,
        payment=payment,
    )


def _to_optional_local_time(club: Club, timestamp: datetime | None) -> datetime | None:
    return club.to_local_time(timestamp) if timestamp else None

"""A user's bookings and slot alerts in every club, for the data export."""

from sqlalchemy.ext.asyncio import AsyncSession

from pennant.bookings.alerts import ALERT_QUERY, build_alert_response
from pennant.bookings.models import Booking, SlotAlert
from pennant.bookings.queries import BOOKING_WITH_CLUB_QUERY
from pennant.bookings.schemas import BookingExport, SlotAlertResponse
from pennant.clubs.models import Club
from pennant.members.models import Person


async def export_bookings(session: AsyncSession, user_id: str) -> list[BookingExport]:
    query = BOOKING_WITH_CLUB_QUERY.where(Person.manager_user_id == user_id)
    return [
        BookingExport(
            club_name=booking.club.name,
            resource_name=booking.resource.name,
            person_name=booking.person.full_name,
            start=booking.club.to_local_time(booking.start),
            end=booking.club.to_local_time(booking.end),
            status=booking.status,
            price_cents=booking.price_cents,
            created_at=booking.club.to_local_time(booking.created_at),
        )
        for booking in await session.scalars(query.order_by(Booking.start, Booking.id))
    ]


async def export_slot_alerts(session: AsyncSession, user_id: str) -> list[SlotAlertResponse]:
    rows = await session.execute(
        ALERT_QUERY.add_columns(Club)
        .join_from(SlotAlert, Person)
        .join_from(Person, Club)
        .where(Person.user_id == user_id)
    )
    return [build_alert_response(club, alert) for alert, club in rows]

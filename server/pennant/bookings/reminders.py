from datetime import datetime, timedelta
from uuid import uuid5

from sqlalchemy import bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.auth.models import User
from pennant.bookings.messages import BOOKING_REMINDER
from pennant.bookings.models import Booking
from pennant.bookings.queries import BOOKING_WITH_CLUB_QUERY
from pennant.bookings.schemas import ReminderResponse
from pennant.clubs.models import Club
from pennant.core.clock import get_current_time
from pennant.core.query_parameters import CURRENT_TIME
from pennant.members.models import Person
from pennant.notifications.pushes import Push
from pennant.notifications.schemas import PushKind

REMINDER_LEAD_TIME = timedelta(hours=2)

SCHEDULED_REMINDERS_QUERY = BOOKING_WITH_CLUB_QUERY.where(
    Person.manager_user_id == bindparam("user_id"),
    Club.active,
    Booking.start > CURRENT_TIME,
    Booking.remind_at > CURRENT_TIME,
).order_by(Booking.start, Booking.id)


def get_reminder_time(start: datetime) -> datetime | None:
    remind_at = start - REMINDER_LEAD_TIME
    return remind_at if remind_at >= get_current_time() else None


def set_reminder(booking: Booking, remind_at: datetime | None) -> None:
    booking.remind_at = remind_at
    booking.is_reminder_pending = remind_at is not None


def build_reminder_push(booking: Booking) -> Push:
    """The message id is stable until a reschedule, so the phone shows each reminder once."""
    slot_key = f"{booking.resource_id}/{booking.start.timestamp()}"
    start_time = booking.club.to_local_time(booking.start).time()
    return Push(
        booking.club,
        PushKind.BOOKING,
        booking.id,
        BOOKING_REMINDER.render_text(title=booking.title, start_time=start_time),
        expires_at=booking.start,
        message_id=f"reminder-{uuid5(booking.id, slot_key)}",
    )


async def list_reminders(session: AsyncSession, user: User) -> list[ReminderResponse]:
    bookings = await session.scalars(SCHEDULED_REMINDERS_QUERY, {"user_id": user.id})
    return [
        ReminderResponse(
            message=build_reminder_push(booking).build_message(user.locale),
            remind_at=booking.club.to_local_time(booking.start - REMINDER_LEAD_TIME),
        )
        for booking in bookings
    ]

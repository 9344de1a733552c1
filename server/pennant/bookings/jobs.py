from sqlalchemy import delete

from pennant.bookings.alert_delivery import notify_freed_booking
from pennant.bookings.models import Booking, SlotAlert
from pennant.bookings.notifications import get_recipient_ids
from pennant.bookings.payment import expire_hold
from pennant.bookings.queries import IS_EXPIRED_HOLD, claim_bookings
from pennant.bookings.reminders import build_reminder_push
from pennant.core.context import AppContext
from pennant.core.query_parameters import CURRENT_TIME
from pennant.notifications.pushes import queue_push


async def expire_holds(context: AppContext) -> None:
    async with context.session_factory() as session:
        while holds := await claim_bookings(session, IS_EXPIRED_HOLD):
            for hold in holds:
                await expire_hold(session, hold)
                await notify_freed_booking(session, hold)
            await session.commit()


async def send_reminders(context: AppContext) -> None:
    is_due = Booking.is_reminder_pending & (Booking.remind_at <= CURRENT_TIME)
    async with context.session_factory() as session:
        while bookings := await claim_bookings(session, is_due):
            for booking in bookings:
                booking.is_reminder_pending = False
                await queue_push(session, get_recipient_ids(booking), build_reminder_push(booking))
            await session.commit()


async def delete_past_alerts(context: AppContext) -> None:
    async with context.session_factory.begin() as session:
        await session.execute(delete(SlotAlert).where(SlotAlert.start <= CURRENT_TIME))

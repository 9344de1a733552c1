"""Tells the subscribers of slot alerts that a slot has become free."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.auth.models import User
from pennant.bookings.alerts import ALERT_COVERS_RESOURCE
from pennant.bookings.messages import SLOT_FREED
from pennant.bookings.models import Booking, Resource, SlotAlert
from pennant.bookings.occupancy import list_occupancies
from pennant.bookings.slots import Period, find_slot, get_booking_window
from pennant.clubs.models import Club
from pennant.members.models import Membership, MembershipStatus, Person
from pennant.notifications.emails import queue_email
from pennant.notifications.pushes import Push, queue_push
from pennant.notifications.schemas import PushKind


async def notify_freed_booking(session: AsyncSession, booking: Booking) -> None:
    period = Period(booking.start, booking.end)
    await notify_freed_period(session, booking.club, booking.resource, period)


async def notify_freed_period(
    session: AsyncSession, club: Club, resource: Resource, period: Period
) -> None:
    """Send the alerts for each slot that overlaps `period` and can now be booked."""
    if resource.blocked:
        return
    rows = await session.execute(
        select(SlotAlert.start, func.array_agg(User.id))
        .join(Resource, ALERT_COVERS_RESOURCE)
        .join(Person, Person.id == SlotAlert.person_id)
        .join(User, User.id == Person.user_id)
        .join(Membership, Membership.person_id == Person.id)
        .where(
            Resource.id == resource.id,
            SlotAlert.start < period.end,
            SlotAlert.end > period.start,
            Membership.status == MembershipStatus.ACTIVE,
        )
        .group_by(SlotAlert.start)
    )
    window = get_booking_window(club)
    for start, user_ids in rows:
        slot = find_slot(club, resource, start)
        if slot and start in window and not await list_occupancies(session, resource, slot):
            await _send_alert(session, club, resource, start, user_ids)


async def _send_alert(
    session: AsyncSession, club: Club, resource: Resource, start: datetime, user_ids: Sequence[str]
) -> None:
    text = SLOT_FREED.render_text(
        club=club.name, resource=resource.name, start=club.to_local_time(start)
    )
    push = Push(club, PushKind.BOOKING, resource.id, text, expires_at=start, slot_start=start)
    await queue_push(session, user_ids, push)
    await queue_email(session, user_ids, text)

"""Tells a booking's family manager, and the viewers of its day, about a change."""

from sqlalchemy.ext.asyncio import AsyncSession

from pennant.bookings.models import Booking
from pennant.core.localization import LocalizedText, MessageTemplate, TemplateValue
from pennant.notifications.pushes import Push, queue_push
from pennant.notifications.schemas import LiveTopic, PushKind, TakenSlot
from pennant.notifications.updates import publish_club_update, publish_user_update


def get_recipient_ids(booking: Booking) -> list[str]:
    """Return the current manager, who differs from booked_by once a dependant has a login."""
    manager_user_id = booking.person.manager_user_id
    return [manager_user_id] if manager_user_id else []


def render_booking_text(
    template: MessageTemplate, booking: Booking, **values: TemplateValue
) -> LocalizedText:
    start = booking.club.to_local_time(booking.start)
    return template.render_text(title=booking.title, start=start, **values)


async def queue_booking_push(session: AsyncSession, booking: Booking, text: LocalizedText) -> None:
    push = Push(booking.club, PushKind.BOOKING, booking.id, text, expires_at=booking.end)
    await queue_push(session, get_recipient_ids(booking), push)


def publish_family_update(session: AsyncSession, booking: Booking) -> None:
    for topic in (LiveTopic.BOOKINGS, LiveTopic.AVAILABILITY):
        publish_user_update(session, booking.club_id, topic, get_recipient_ids(booking))


def publish_slot_taken(session: AsyncSession, booking: Booking) -> None:
    """The update names the slot, so that a booking does not make every viewer refetch the day."""
    # First, so that the family's devices refetch the slot as "mine" instead of marking it booked.
    publish_family_update(session, booking)
    start = booking.club.to_local_time(booking.start)
    taken_slot = TakenSlot(resource_id=booking.resource_id, start=start)
    publish_club_update(session, booking.club_id, LiveTopic.AVAILABILITY, start.date(), taken_slot)


def publish_slot_freed(session: AsyncSession, booking: Booking) -> None:
    publish_family_update(session, booking)
    day = booking.club.to_local_time(booking.start).date()
    publish_club_update(session, booking.club_id, LiveTopic.AVAILABILITY, day)

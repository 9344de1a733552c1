"""Rows for booking tests. NOW is Friday, 2027-05-14, 10:00 in Europe/Berlin."""

from datetime import datetime, time, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from pennant.bookings.models import Booking, BookingStatus, Resource, ResourceBlock, SlotAlert
from tests.factory import NOW

BERLIN = ZoneInfo("Europe/Berlin")


def build_time(hour, minute=0, *, day=15):
    """Return a club time in May 2027, by default on the day after NOW."""
    return datetime(2027, 5, day, hour, minute, tzinfo=BERLIN)


DEFAULT_START = build_time(16)


async def create_resource(factory, club, **values):
    defaults = {"name": "Court 1", "slot_minutes": 60, "open_from": time(8), "open_to": time(22)}
    return await factory.save_row(Resource(club_id=club.id, **defaults | values))


async def create_booking(
    factory, member, resource=None, *, start=DEFAULT_START, person=None, **values
):
    resource = resource or await create_resource(factory, member.club)
    defaults = {
        "club_id": member.club_id,
        "resource_id": resource.id,
        "person_id": (person or member.person).id,
        "booked_by": member.user.id,
        "request_id": uuid4(),
        "start": start,
        "end": start + timedelta(minutes=resource.slot_minutes),
        "status": BookingStatus.CONFIRMED,
        "price_cents": resource.price_cents,
    }
    return await factory.save_row(Booking(**defaults | values))


async def create_hold(factory, member, resource=None, **values):
    resource = resource or await create_resource(factory, member.club, price_cents=1200)
    defaults = {
        "status": BookingStatus.AWAITING_PAYMENT,
        "hold_expires_at": NOW + timedelta(minutes=10),
    }
    return await create_booking(factory, member, resource, **defaults | values)


async def create_block(factory, resource, start=DEFAULT_START, end=None, reason="Tournament"):
    end = end or start + timedelta(hours=1)
    return await factory.save_row(
        ResourceBlock(
            series_id=uuid4(), resource_id=resource.id, start=start, end=end, reason=reason
        )
    )


async def create_alert(factory, member, resource, start=DEFAULT_START, **values):
    end = start + timedelta(minutes=resource.slot_minutes)
    return await factory.save_row(
        SlotAlert(
            person_id=member.person.id, resource_id=resource.id, start=start, end=end, **values
        )
    )

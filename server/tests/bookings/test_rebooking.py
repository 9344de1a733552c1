from datetime import datetime, time

import pytest

from pennant.members.models import MembershipStatus
from tests.api import get_json
from tests.bookings.factories import BERLIN, build_time, create_block, create_booking

LAST_TUESDAY = build_time(18, day=11)
NEXT_TUESDAY = build_time(18, day=18)


async def get_suggestion(client, member, booking):
    return await get_json(client, member, f"/bookings/{booking.id}/rebooking-suggestion")


async def test_suggestion_has_same_resource_weekday_and_time(client, factory, member, court):
    booking = await create_booking(factory, member, court, start=LAST_TUESDAY)

    assert await get_suggestion(client, member, booking) == {
        "resource_id": str(court.id),
        "resource_name": "Court 1",
        "start": "2027-05-18T18:00:00+02:00",
        "end": "2027-05-18T19:00:00+02:00",
    }


@pytest.mark.parametrize(
    ("start", "expected_start"),
    [
        (datetime(2027, 1, 5, 18, tzinfo=BERLIN), "2027-05-18T18:00:00+02:00"),
        (build_time(18, day=7), "2027-05-14T18:00:00+02:00"),
        (build_time(9, day=7), "2027-05-21T09:00:00+02:00"),
    ],
    ids=["booked in winter time", "later today", "passed today"],
)
async def test_suggestion_start(client, factory, member, start, expected_start):
    booking = await create_booking(factory, member, start=start)

    assert (await get_suggestion(client, member, booking))["start"] == expected_start


async def test_suggestion_skips_booked_and_blocked_weeks(
    client, factory, member, other_member, court
):
    await factory.update_row(member.club, booking_window_days=21)
    booking = await create_booking(factory, member, court, start=LAST_TUESDAY)
    await create_booking(factory, other_member, court, start=NEXT_TUESDAY)
    await create_block(factory, court, build_time(18, day=25))

    assert (await get_suggestion(client, member, booking))["start"] == "2027-06-01T18:00:00+02:00"


async def test_no_suggestion_if_window_has_no_free_slot(
    client, factory, member, other_member, court
):
    booking = await create_booking(factory, member, court, start=LAST_TUESDAY)
    await create_booking(factory, other_member, court, start=NEXT_TUESDAY)

    assert await get_suggestion(client, member, booking) is None


@pytest.mark.parametrize("values", [{"blocked": True}, {"open_to": time(18)}])
async def test_no_suggestion_if_resource_lost_slot(client, factory, member, court, values):
    booking = await create_booking(factory, member, court, start=LAST_TUESDAY)
    await factory.update_row(court, **values)

    assert await get_suggestion(client, member, booking) is None


async def test_no_suggestion_for_suspended_member(client, factory):
    member = await factory.create_member(status=MembershipStatus.SUSPENDED)
    booking = await create_booking(factory, member, start=LAST_TUESDAY)

    assert await get_suggestion(client, member, booking) is None

from datetime import timedelta

import pytest

from pennant.bookings.models import BookingStatus
from pennant.members.models import MembershipStatus
from tests.api import get_error, get_json
from tests.bookings.api import post_booking
from tests.bookings.factories import build_time, create_booking, create_hold


@pytest.fixture
async def member(factory):
    return await factory.create_member(max_active_bookings=1)


@pytest.mark.parametrize("create_row", [create_booking, create_hold])
async def test_limit_counts_future_bookings_and_holds(client, factory, member, court, create_row):
    await create_row(factory, member)

    assert get_error(await post_booking(client, member, court)) == (409, "booking_limit_reached")


@pytest.mark.parametrize(
    "values",
    [
        {"start": build_time(10, day=14)},
        {"status": BookingStatus.CANCELLED},
        {"status": BookingStatus.EXPIRED},
    ],
)
async def test_limit_ignores_booking(client, factory, member, court, values):
    await create_booking(factory, member, **values)

    assert (await post_booking(client, member, court)).status_code == 201


async def test_limit_ignores_expired_hold_before_job_runs(client, factory, clock, member, court):
    await create_hold(factory, member)
    clock.shift(timedelta(minutes=10))

    assert (await post_booking(client, member, court)).status_code == 201


async def test_limit_counts_dependant_separately(client, factory, member, court):
    child = await factory.create_dependant(member)
    await create_booking(factory, member)

    first = await post_booking(client, member, court, build_time(9), person=child.person)
    second = await post_booking(client, member, court, build_time(10), person=child.person)

    assert first.status_code == 201
    assert get_error(second) == (409, "booking_limit_reached")


async def test_bookable_persons_lists_member_first_with_counts(
    client, factory, member, other_member
):
    child = await factory.create_dependant(member, status=MembershipStatus.PENDING)
    await factory.create_dependant(member, first_name="Former", status=MembershipStatus.ENDED)
    await factory.create_dependant(other_member, first_name="Unrelated")
    await create_booking(factory, member, person=child.person)

    persons = await get_json(client, member, "/bookable-persons")

    assert persons["max_active_bookings"] == 1
    assert [
        (item["first_name"], item["is_self"], item["active_booking_count"], item["can_book"])
        for item in persons["items"]
    ] == [("Anna", True, 0, True), ("Mia", False, 1, False)]

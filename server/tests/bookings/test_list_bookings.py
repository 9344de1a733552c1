from datetime import timedelta

import pytest

from pennant.bookings.models import BookingStatus
from pennant.members.models import MembershipStatus
from tests.api import get_error, get_json, send_request
from tests.bookings.factories import build_time, create_booking, create_hold


def list_ids(page):
    return [item["id"] for item in page["items"]]


async def test_upcoming_lists_family_bookings_earliest_first(client, factory, member):
    child = await factory.create_dependant(member)
    hold = await create_hold(factory, member, start=build_time(18))
    child_booking = await create_booking(factory, member, start=build_time(9), person=child.person)
    running = await create_booking(factory, member, start=build_time(9, 30, day=14))

    page = await get_json(client, member, "/bookings", period="upcoming")

    assert list_ids(page) == [str(running.id), str(child_booking.id), str(hold.id)]


async def test_list_omits_other_family_and_other_club(client, factory, member, other_member):
    await create_booking(factory, other_member)
    await create_booking(factory, await factory.create_member(user=member.user))

    assert list_ids(await get_json(client, member, "/bookings")) == []


async def test_past_lists_finished_cancelled_and_expired_latest_first(
    client, factory, clock, member
):
    await create_booking(factory, member, start=build_time(9, day=14))
    await create_booking(factory, member, start=build_time(10), status=BookingStatus.CANCELLED)
    await create_hold(factory, member, start=build_time(11))
    await create_booking(factory, member, start=build_time(12))
    clock.shift(timedelta(minutes=10))

    page = await get_json(client, member, "/bookings", period="past")

    assert [item["status"] for item in page["items"]] == ["expired", "cancelled", "confirmed"]


async def test_past_pages_cover_bookings_with_equal_start_once(client, factory, member):
    bookings = [await create_booking(factory, member, start=build_time(9, day=1)) for _ in range(3)]

    first = await get_json(client, member, "/bookings", period="past", limit=2)
    second = await get_json(client, member, "/bookings", period="past", cursor=first["next_cursor"])

    assert sorted(list_ids(first) + list_ids(second)) == sorted(str(each.id) for each in bookings)
    assert second["next_cursor"] is None


async def test_suspended_member_may_cancel_but_not_reschedule(client, factory):
    member = await factory.create_member(status=MembershipStatus.SUSPENDED)
    await create_booking(factory, member)

    [booking] = (await get_json(client, member, "/bookings"))["items"]

    assert (booking["can_cancel"], booking["can_reschedule"]) == (True, False)


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("GET", "/rebooking-suggestion"), ("POST", "/cancel"), ("POST", "/payment")],
)
async def test_booking_of_other_family_returns_404(
    client, factory, member, other_member, method, suffix
):
    child = await factory.create_dependant(other_member)
    hold = await create_hold(factory, other_member, person=child.person)

    response = await send_request(client, member, method, f"/bookings/{hold.id}{suffix}")

    assert get_error(response) == (404, "booking_not_found")


async def test_calendar_lists_confirmed_bookings_by_club_date(client, factory, member):
    first = await create_booking(factory, member, start=build_time(0, day=15))
    last = await create_booking(factory, member, start=build_time(23, day=16))
    await create_booking(factory, member, start=build_time(23, day=14))
    await create_booking(factory, member, start=build_time(0, day=17))
    await create_hold(factory, member, start=build_time(12, day=15))

    page = await get_json(
        client, member, "/bookings/calendar", start_date="2027-05-15", end_date="2027-05-16"
    )

    assert list_ids(page) == [str(first.id), str(last.id)]


@pytest.mark.parametrize("end_date", ["2027-04-30", "2027-08-10"])
async def test_calendar_refuses_reversed_or_long_range(client, member, end_date):
    path = f"/bookings/calendar?start_date=2027-05-01&end_date={end_date}"

    assert get_error(await send_request(client, member, "GET", path)) == (422, "invalid_date_range")

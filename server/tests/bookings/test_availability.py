from datetime import UTC, datetime, time, timedelta

import pytest

from pennant.bookings.models import BookingStatus
from pennant.members.models import MembershipStatus
from tests.api import get_error, get_json, send_request
from tests.bookings.api import get_slots
from tests.bookings.factories import (
    build_time,
    create_block,
    create_booking,
    create_hold,
    create_resource,
)


def list_starts(slots, state):
    return [start for start, slot in slots.items() if slot["state"] == state]


async def test_availability_lists_club_resources_in_order(client, factory, member):
    section = await factory.create_section(member.club, "Padel")
    await create_resource(factory, member.club, name="A", sort_index=2)
    await create_resource(factory, member.club, name="B", sort_index=1, section_id=section.id)
    await create_resource(factory, await factory.create_club(), name="Other club")

    availability = await get_json(client, member, "/availability")

    resources = [item["resource"] for item in availability["items"]]
    assert [(each["name"], each["section_name"]) for each in resources] == [
        ("B", "Padel"),
        ("A", None),
    ]


async def test_availability_defaults_to_today_in_club_time(client, clock, member):
    clock.move_to(datetime(2027, 5, 14, 22, 30, tzinfo=UTC))

    assert await get_json(client, member, "/availability") == {
        "date": "2027-05-15",
        "first_date": "2027-05-15",
        "last_date": "2027-05-22",
        "items": [],
    }


async def test_free_slot_has_club_offset_and_cancel_deadline(client, member, court):
    slots = await get_slots(client, member, court)

    assert slots["16:00"] == {
        "start": "2027-05-15T16:00:00+02:00",
        "end": "2027-05-15T17:00:00+02:00",
        "state": "free",
        "is_bookable": True,
        "cancel_deadline": "2027-05-15T14:00:00+02:00",
    }


async def test_slot_inside_cutoff_is_bookable_without_cancel_deadline(client, member, court):
    slots = await get_slots(client, member, court, "2027-05-14")

    assert slots["11:00"]["is_bookable"] is True
    assert "cancel_deadline" not in slots["11:00"]


async def test_started_slot_is_not_bookable(client, member, court):
    slots = await get_slots(client, member, court, "2027-05-14")

    assert slots["10:00"]["is_bookable"] is False


async def test_slot_beyond_window_says_when_it_opens(client, member, court):
    slots = await get_slots(client, member, court, "2027-05-21")

    assert slots["10:00"]["is_bookable"] is True
    assert slots["11:00"]["is_bookable"] is False
    assert slots["11:00"]["bookable_from"] == "2027-05-14T11:00:00+02:00"


async def test_window_ends_at_same_wall_clock_time_across_clock_change(
    client, clock, member, court
):
    clock.move_to(datetime(2027, 10, 28, 8, tzinfo=UTC))

    slots = await get_slots(client, member, court, "2027-11-04")

    assert slots["10:00"]["is_bookable"] is True
    assert slots["11:00"]["bookable_from"] == "2027-10-28T11:00:00+02:00"


async def test_slot_of_other_member_carries_no_identity(
    client, factory, member, other_member, court
):
    await create_booking(factory, other_member, court, start=build_time(16))

    slots = await get_slots(client, member, court)

    assert slots["16:00"] == {
        "start": "2027-05-15T16:00:00+02:00",
        "end": "2027-05-15T17:00:00+02:00",
        "state": "booked",
        "is_bookable": False,
    }


async def test_booking_occupies_only_its_own_slot_and_resource(
    client, factory, member, other_member, court
):
    second_court = await create_resource(factory, member.club, name="Court 2")
    await create_booking(factory, other_member, court, start=build_time(16))

    assert list_starts(await get_slots(client, member, court), "booked") == ["16:00"]
    assert list_starts(await get_slots(client, member, second_court), "booked") == []


async def test_slot_of_dependant_is_mine(client, factory, member, court):
    child = await factory.create_dependant(member)
    booking = await create_booking(factory, member, court, person=child.person)

    slot = (await get_slots(client, member, court))["16:00"]

    assert slot["state"] == "mine"
    assert (slot["booking_id"], slot["person_id"]) == (str(booking.id), str(child.person.id))


async def test_cancelled_booking_leaves_slot_free(client, factory, member, court):
    await create_booking(factory, member, court, status=BookingStatus.CANCELLED)

    assert (await get_slots(client, member, court))["16:00"]["state"] == "free"


@pytest.mark.parametrize(("elapsed_seconds", "expected_state"), [(599, "booked"), (600, "free")])
async def test_hold_occupies_slot_until_it_expires(
    client, factory, clock, member, other_member, paid_court, elapsed_seconds, expected_state
):
    await create_hold(factory, other_member, paid_court)
    clock.shift(timedelta(seconds=elapsed_seconds))

    assert (await get_slots(client, member, paid_court))["16:00"]["state"] == expected_state


async def test_booking_from_earlier_opening_hours_occupies_every_slot_it_overlaps(
    client, factory, member, other_member, court
):
    await create_booking(factory, other_member, court, start=build_time(16))
    await factory.update_row(court, open_from=time(8, 30))

    assert list_starts(await get_slots(client, member, court), "booked") == ["15:30", "16:30"]


async def test_block_marks_overlapping_slots_with_reason(client, factory, member, court):
    await create_block(factory, court, build_time(13, 30), build_time(15), reason="Training")

    slots = await get_slots(client, member, court)

    assert list_starts(slots, "blocked") == ["13:00", "14:00"]
    assert slots["13:00"]["block_reason"] == "Training"


async def test_block_of_several_days_covers_day_between(client, factory, member, court):
    await create_block(factory, court, build_time(12, day=10), build_time(12, day=20))

    assert len(list_starts(await get_slots(client, member, court), "blocked")) == 14


async def test_blocked_resource_has_only_blocked_slots(client, factory, member):
    resource = await create_resource(factory, member.club, blocked=True)

    slots = await get_slots(client, member, resource)

    assert {(slot["state"], slot["is_bookable"]) for slot in slots.values()} == {("blocked", False)}


@pytest.mark.parametrize("date", ["1900-01-01", "2199-12-31"])
async def test_distant_date_has_no_bookable_slot(client, member, court, date):
    slots = await get_slots(client, member, court, date)

    assert {slot["is_bookable"] for slot in slots.values()} == {False}


async def test_availability_requires_active_membership(client, factory):
    member = await factory.create_member(status=MembershipStatus.PENDING)

    response = await send_request(client, member, "GET", "/availability")

    assert get_error(response) == (403, "membership_not_active")

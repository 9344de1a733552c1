from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from pennant.bookings.models import Booking
from pennant.members.models import MembershipStatus
from tests.api import get_error
from tests.bookings.api import post_booking
from tests.bookings.factories import (
    build_time,
    create_block,
    create_booking,
    create_hold,
    create_resource,
)


async def test_create_booking_confirms_resource_without_price(client, member, court):
    response = await post_booking(client, member, court, datetime(2027, 5, 15, 14, tzinfo=UTC))

    assert response.status_code == 201
    assert response.json() == {
        "id": response.json()["id"],
        "club_id": str(member.club_id),
        "resource_id": str(court.id),
        "resource_name": "Court 1",
        "person_id": str(member.person.id),
        "person_first_name": "Anna",
        "person_last_name": "Keller",
        "is_self": True,
        "start": "2027-05-15T16:00:00+02:00",
        "end": "2027-05-15T17:00:00+02:00",
        "status": "confirmed",
        "cancellation_reason": None,
        "price_cents": 0,
        "hold_expires_at": None,
        "cancel_deadline": "2027-05-15T14:00:00+02:00",
        "remind_at": "2027-05-15T14:00:00+02:00",
        "can_cancel": True,
        "can_pay": False,
        "can_reschedule": True,
        "payment": None,
    }


@pytest.mark.parametrize(
    ("start", "expected_error"),
    [
        (build_time(9, 10), (422, "invalid_slot")),
        (build_time(7), (422, "invalid_slot")),
        (build_time(22), (422, "invalid_slot")),
        (build_time(10, day=14), (409, "slot_in_past")),
        (build_time(11, day=21), (409, "outside_booking_window")),
    ],
)
async def test_create_booking_refuses_start(client, member, court, start, expected_error):
    assert get_error(await post_booking(client, member, court, start)) == expected_error


async def test_create_booking_accepts_last_slot_of_window(client, member, court):
    response = await post_booking(client, member, court, build_time(10, day=21))

    assert response.status_code == 201


async def test_create_booking_inside_cutoff_cannot_be_cancelled(client, member, court):
    booking = (await post_booking(client, member, court, build_time(11, day=14))).json()

    assert (booking["status"], booking["can_cancel"]) == ("confirmed", False)


async def test_create_booking_returns_409_when_slot_is_taken(
    client, factory, member, other_member, court
):
    await create_booking(factory, other_member, court)

    assert get_error(await post_booking(client, member, court)) == (409, "slot_taken")


@pytest.mark.parametrize("hour", [15, 17])
async def test_create_booking_accepts_adjacent_slot(client, factory, member, court, hour):
    await create_booking(factory, member, court, start=build_time(16))

    assert (await post_booking(client, member, court, build_time(hour))).status_code == 201


@pytest.mark.parametrize("create_row", [create_booking, create_hold])
async def test_exclusion_constraint_refuses_overlap(factory, member, court, create_row):
    await create_row(factory, member, court, start=build_time(16))

    with pytest.raises(IntegrityError, match="ex_bookings_overlap"):
        await create_booking(factory, member, court, start=build_time(16, 30))


async def test_create_booking_returns_409_for_blocked_resource(client, factory, member):
    resource = await create_resource(factory, member.club, blocked=True)

    assert get_error(await post_booking(client, member, resource)) == (409, "slot_blocked")


async def test_create_booking_returns_409_for_partly_blocked_slot(client, factory, member, court):
    await create_block(factory, court, build_time(16, 45), build_time(18))

    response = await post_booking(client, member, court, build_time(16))

    assert get_error(response) == (409, "slot_blocked")


async def test_create_booking_returns_409_when_price_changed(client, member, paid_court):
    response = await post_booking(client, member, paid_court, expected_price_cents=1000)

    assert get_error(response) == (409, "price_changed")


async def test_create_booking_returns_404_for_resource_of_other_club(client, factory, member):
    resource = await create_resource(factory, await factory.create_club())

    assert get_error(await post_booking(client, member, resource)) == (404, "resource_not_found")


@pytest.mark.parametrize("status", ["pending", "suspended", "ended"])
async def test_create_booking_for_active_child_requires_active_manager(client, factory, status):
    manager = await factory.create_member(status=MembershipStatus(status))
    child = await factory.create_dependant(manager)
    resource = await create_resource(factory, manager.club)

    response = await post_booking(client, manager, resource, person=child.person)

    assert get_error(response) == (403, "membership_not_active")


@pytest.mark.parametrize("status", ["pending", "active"])
async def test_create_booking_accepts_dependant(client, factory, member, court, status):
    child = await factory.create_dependant(member, status=MembershipStatus(status))

    booking = (await post_booking(client, member, court, person=child.person)).json()

    assert (booking["person_first_name"], booking["is_self"]) == ("Mia", False)


@pytest.mark.parametrize("status", ["suspended", "ended"])
async def test_create_booking_refuses_dependant(client, factory, member, court, status):
    child = await factory.create_dependant(member, status=MembershipStatus(status))

    response = await post_booking(client, member, court, person=child.person)

    assert get_error(response) == (403, "person_not_eligible")


async def test_create_booking_returns_404_for_dependant_of_other_family(
    client, factory, member, other_member, court
):
    child = await factory.create_dependant(other_member)

    response = await post_booking(client, member, court, person=child.person)

    assert get_error(response) == (404, "person_not_found")


async def test_repeated_request_id_returns_original_booking(client, member, court):
    request_id = str(uuid4())
    original = await post_booking(client, member, court, request_id=request_id)

    repeated = await post_booking(client, member, court, request_id=request_id)

    assert (repeated.status_code, repeated.json()) == (201, original.json())


async def test_repeated_request_id_succeeds_at_booking_limit(client, factory, member, court):
    await factory.update_row(member.club, max_active_bookings=1)
    request_id = str(uuid4())
    original = await post_booking(client, member, court, request_id=request_id)

    repeated = await post_booking(client, member, court, request_id=request_id)

    assert repeated.json()["id"] == original.json()["id"]


async def test_repeated_request_id_does_not_renew_expired_hold(
    client, factory, clock, member, paid_court
):
    request_id = str(uuid4())
    await post_booking(client, member, paid_court, request_id=request_id)
    clock.shift(timedelta(minutes=11))

    repeated = await post_booking(client, member, paid_court, request_id=request_id)

    assert repeated.json()["status"] == "expired"
    assert len(await factory.list_rows(Booking)) == 1


async def test_request_id_of_other_member_reveals_no_booking(client, member, other_member, court):
    request_id = str(uuid4())
    await post_booking(client, other_member, court, request_id=request_id)

    response = await post_booking(client, member, court, request_id=request_id)

    assert get_error(response) == (409, "slot_taken")

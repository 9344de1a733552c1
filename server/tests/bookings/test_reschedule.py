from datetime import timedelta

import pytest

from pennant.payments.jobs import send_refunds
from tests.api import get_error
from tests.bookings.api import get_slots, pay_booking, reschedule_booking
from tests.bookings.factories import (
    build_time,
    create_block,
    create_booking,
    create_hold,
    create_resource,
)
from tests.factory import NOW


async def test_reschedule_moves_booking_and_frees_previous_slot(client, factory, member, court):
    target = await create_resource(factory, member.club, name="Pitch", slot_minutes=90)
    booking = await create_booking(factory, member, court, start=build_time(16))

    moved = (await reschedule_booking(client, member, booking.id, target, build_time(11))).json()

    assert (moved["id"], moved["resource_name"]) == (str(booking.id), "Pitch")
    assert moved["end"] == "2027-05-15T12:30:00+02:00"
    assert (await get_slots(client, member, court))["16:00"]["state"] == "free"
    assert (await get_slots(client, member, target))["11:00"]["state"] == "mine"


async def test_reschedule_succeeds_at_booking_limit(client, factory, member, court):
    await factory.update_row(member.club, max_active_bookings=1)
    booking = await create_booking(factory, member, court)

    response = await reschedule_booking(client, member, booking.id, court, build_time(11))

    assert response.status_code == 200


async def test_reschedule_keeps_payment(
    client, context, factory, payment_provider, member, paid_court
):
    hold = await create_hold(factory, member, paid_court)
    intent = await pay_booking(client, payment_provider, member, hold.id)

    moved = (await reschedule_booking(client, member, hold.id, paid_court, build_time(11))).json()
    await send_refunds(context)

    assert (moved["status"], moved["payment"]["status"]) == ("confirmed", "succeeded")
    assert intent.refunds == []


async def test_reschedule_accepts_slot_that_overlaps_only_itself(client, factory, member, court):
    booking = await create_booking(factory, member, court, start=build_time(16, 30))

    response = await reschedule_booking(client, member, booking.id, court, build_time(16))

    assert response.json()["start"] == "2027-05-15T16:00:00+02:00"


async def test_reschedule_takes_slot_of_expired_hold(
    client, factory, member, other_member, paid_court
):
    booking = await create_booking(factory, member, paid_court)
    await create_hold(factory, other_member, paid_court, start=build_time(11), hold_expires_at=NOW)

    response = await reschedule_booking(client, member, booking.id, paid_court, build_time(11))

    assert response.status_code == 200


async def test_repeated_reschedule_into_cutoff_succeeds(client, factory, member, court):
    booking = await create_booking(factory, member, court)
    await reschedule_booking(client, member, booking.id, court, build_time(11, day=14))

    response = await reschedule_booking(client, member, booking.id, court, build_time(11, day=14))

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("start", "expected_error"),
    [
        (build_time(11), (409, "slot_taken")),
        (build_time(12), (409, "slot_blocked")),
        (build_time(9, 10), (422, "invalid_slot")),
        (build_time(9, day=14), (409, "slot_in_past")),
        (build_time(9, day=22), (409, "outside_booking_window")),
    ],
)
async def test_refused_reschedule_keeps_booking(
    client, factory, member, other_member, court, start, expected_error
):
    booking = await create_booking(factory, member, court, start=build_time(16))
    await create_booking(factory, other_member, court, start=build_time(11))
    await create_block(factory, court, build_time(12))

    response = await reschedule_booking(client, member, booking.id, court, start)

    assert get_error(response) == expected_error
    assert (await factory.reload_row(booking)).start == build_time(16)


async def test_reschedule_returns_409_for_other_price(client, factory, member, court, paid_court):
    booking = await create_booking(factory, member, court)

    response = await reschedule_booking(client, member, booking.id, paid_court, build_time(11))

    assert get_error(response) == (409, "price_mismatch")


async def test_reschedule_returns_409_after_cutoff(client, factory, member, court):
    booking = await create_booking(factory, member, court, start=NOW + timedelta(hours=1))

    response = await reschedule_booking(client, member, booking.id, court, build_time(11))

    assert get_error(response) == (409, "cancel_cutoff_passed")


async def test_reschedule_returns_409_for_hold(client, factory, member, paid_court):
    hold = await create_hold(factory, member, paid_court)

    response = await reschedule_booking(client, member, hold.id, paid_court, build_time(11))

    assert get_error(response) == (409, "booking_not_confirmed")


async def test_reschedule_returns_404_for_other_family(
    client, factory, member, other_member, court
):
    booking = await create_booking(factory, other_member, court)

    response = await reschedule_booking(client, member, booking.id, court, build_time(11))

    assert get_error(response) == (404, "booking_not_found")

from datetime import timedelta

import pytest

from pennant.bookings.cancellation import (
    cancel_future_bookings_as_club,
    cancel_future_bookings_as_member,
    preview_member_cancellation,
)
from pennant.bookings.models import SlotAlert
from pennant.members.models import MembershipStatus
from pennant.payments.jobs import send_refunds
from tests.api import get_error, get_json
from tests.bookings.api import cancel_booking, pay_booking, post_booking
from tests.bookings.factories import build_time, create_alert, create_booking, create_hold
from tests.factory import NOW

START_INSIDE_CUTOFF = NOW + timedelta(hours=1)


async def run_for_person(context, function, person):
    async with context.session_factory.begin() as session:
        return await function(session, [person.id])


async def test_cancel_booking_frees_slot(client, factory, member, other_member, court):
    booking = await create_booking(factory, member, court)

    response = await cancel_booking(client, member, booking.id)

    assert response.json()["status"] == "cancelled"
    assert (await post_booking(client, other_member, court)).status_code == 201


async def test_cancel_booking_succeeds_at_deadline(client, factory, member):
    booking = await create_booking(factory, member, start=NOW + timedelta(hours=2))

    assert (await cancel_booking(client, member, booking.id)).json()["status"] == "cancelled"


async def test_cancel_booking_returns_409_after_cutoff(client, factory, member):
    booking = await create_booking(factory, member, start=START_INSIDE_CUTOFF)

    response = await cancel_booking(client, member, booking.id)

    assert get_error(response) == (409, "cancel_cutoff_passed")


async def test_suspended_member_can_cancel(client, factory):
    member = await factory.create_member(status=MembershipStatus.SUSPENDED)
    booking = await create_booking(factory, member)

    assert (await cancel_booking(client, member, booking.id)).json()["status"] == "cancelled"


async def test_repeated_cancel_succeeds_without_second_push(
    client, factory, outbox, member, device
):
    booking = await create_booking(factory, member)
    await cancel_booking(client, member, booking.id)
    first_pushes = await outbox.list_pushes(device)

    response = await cancel_booking(client, member, booking.id)

    assert response.status_code == 200
    assert await outbox.list_pushes(device) == first_pushes


async def test_cancel_paid_booking_refunds_in_full(
    client, context, factory, payment_provider, member
):
    hold = await create_hold(factory, member)
    intent = await pay_booking(client, payment_provider, member, hold.id)

    response = await cancel_booking(client, member, hold.id)
    await send_refunds(context)

    refunded_booking = await get_json(client, member, f"/bookings/{hold.id}")
    assert response.json()["payment"]["refund_status"] == "pending"
    assert refunded_booking["payment"]["refund_status"] == "succeeded"
    assert [refund.amount_cents for refund in intent.refunds] == [1200]


@pytest.mark.parametrize(
    ("cancel_future_bookings", "start", "expected_refunds"),
    [
        (cancel_future_bookings_as_member, build_time(16), [1200]),
        (cancel_future_bookings_as_member, START_INSIDE_CUTOFF, []),
        (cancel_future_bookings_as_club, START_INSIDE_CUTOFF, [1200]),
    ],
)
async def test_cancel_future_bookings_applies_refund_rule(
    client,
    context,
    factory,
    payment_provider,
    member,
    cancel_future_bookings,
    start,
    expected_refunds,
):
    hold = await create_hold(factory, member, start=start)
    intent = await pay_booking(client, payment_provider, member, hold.id)

    await run_for_person(context, cancel_future_bookings, member.person)
    await send_refunds(context)

    assert (await factory.reload_row(hold)).status == "cancelled"
    assert [refund.amount_cents for refund in intent.refunds] == expected_refunds


@pytest.mark.parametrize(
    "cancel_future_bookings", [cancel_future_bookings_as_member, cancel_future_bookings_as_club]
)
async def test_cancel_future_bookings_affects_only_future_rows_of_person(
    context, factory, member, court, cancel_future_bookings
):
    child = await factory.create_dependant(member)
    hold = await create_hold(factory, member)
    past_booking = await create_booking(factory, member, start=build_time(9, day=1))
    child_booking = await create_booking(factory, member, person=child.person)
    await create_alert(factory, member, court)

    await run_for_person(context, cancel_future_bookings, member.person)

    assert (await factory.reload_row(hold)).status == "cancelled"
    assert (await factory.reload_row(past_booking)).status == "confirmed"
    assert (await factory.reload_row(child_booking)).status == "confirmed"
    assert await factory.list_rows(SlotAlert) == []


async def test_cancel_future_bookings_releases_hold_on_started_slot(context, factory, member):
    hold = await create_hold(factory, member, start=NOW)

    await run_for_person(context, cancel_future_bookings_as_member, member.person)

    assert (await factory.reload_row(hold)).status == "cancelled"


async def test_cancellation_by_club_sends_push_and_email(context, factory, outbox, member, device):
    await create_booking(factory, member, start=build_time(16))

    await run_for_person(context, cancel_future_bookings_as_club, member.person)

    [push] = await outbox.list_pushes(device)
    [email] = await outbox.list_emails(member.user.email)
    assert push.title == email.subject == "TC Example cancelled your booking"
    assert email.body == "Court 1, Sat 15 May, 16:00. Reason: The membership has ended."


async def test_preview_shows_amounts_paid_and_refunded(context, factory, member, paid_court):
    await create_booking(factory, member, paid_court, start=START_INSIDE_CUTOFF)
    await create_booking(factory, member, paid_court, start=build_time(9))
    await create_hold(factory, member, paid_court, start=build_time(10))

    previews = await run_for_person(context, preview_member_cancellation, member.person)

    assert [(each.paid_cents, each.refund_cents) for each in previews] == [
        (1200, 0),
        (1200, 1200),
        (0, 0),
    ]

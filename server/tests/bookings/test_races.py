"""Concurrent requests, each on its own database connection."""

import asyncio
from collections import Counter
from datetime import timedelta
from uuid import uuid4

from pennant.admin.resources.blocks import create_blocks
from pennant.admin.resources.schemas import ResourceBlockRequest
from pennant.bookings import service
from pennant.bookings.models import Booking
from pennant.bookings.payment import confirm_paid_booking, lock_booking
from pennant.bookings.schemas import BookingRequest, SlotRequest
from pennant.members.scope import MemberScope
from pennant.payments.jobs import send_refunds
from tests.api import get_error
from tests.bookings.api import (
    cancel_booking,
    pay_booking,
    post_alert,
    post_block,
    post_booking,
    reschedule_booking,
)
from tests.bookings.factories import (
    build_time,
    create_block,
    create_booking,
    create_hold,
    create_resource,
)
from tests.locks import commit_during_request

CREATED = (201, None)


async def count_results(requests):
    return Counter(get_error(response) for response in await asyncio.gather(*requests))


async def load_scope(session, member):
    club, person, membership = [
        await session.merge(row) for row in (member.club, member.person, member.membership)
    ]
    return MemberScope(member.user.id, club, person, membership)


async def test_200_requests_for_one_slot_create_one_booking(client, factory, member, court):
    plan = await factory.create_plan(member.club)
    members = [await factory.create_member(member.club, plan=plan) for _ in range(200)]

    results = await count_results(post_booking(client, each, court) for each in members)

    assert results == {CREATED: 1, (409, "slot_taken"): 199}


async def test_simultaneous_requests_respect_booking_limit(client, factory, member):
    resources = [await create_resource(factory, member.club) for _ in range(20)]

    results = await count_results(post_booking(client, member, each) for each in resources)

    assert results == {CREATED: 2, (409, "booking_limit_reached"): 18}


async def test_simultaneous_repeats_of_request_id_create_one_booking(
    client, factory, member, court
):
    request_id = str(uuid4())

    results = await count_results(
        post_booking(client, member, court, request_id=request_id) for _ in range(10)
    )

    assert results == {CREATED: 10}
    assert len(await factory.list_rows(Booking)) == 1


async def test_simultaneous_requests_respect_alert_limit(client, factory, member, court):
    await create_block(factory, court, build_time(8), build_time(22))

    results = await count_results(
        post_alert(client, member, court, build_time(hour)) for hour in range(8, 22)
    )

    assert results == {CREATED: 10, (409, "alert_limit_reached"): 4}


async def test_simultaneous_cancellations_refund_once(
    client, context, factory, payment_provider, member
):
    hold = await create_hold(factory, member)
    intent = await pay_booking(client, payment_provider, member, hold.id)

    results = await count_results(cancel_booking(client, member, hold.id) for _ in range(5))
    await send_refunds(context)

    assert results == {(200, None): 5}
    assert len(intent.refunds) == 1


async def test_reschedules_that_lose_race_change_nothing(client, factory, member, court):
    members = [await factory.create_member(member.club) for _ in range(8)]
    bookings = [await create_booking(factory, each, start=build_time(9)) for each in members]

    results = await count_results(
        reschedule_booking(client, owner, booking.id, court, build_time(16))
        for owner, booking in zip(members, bookings, strict=True)
    )

    assert results == {(200, None): 1, (409, "slot_taken"): 7}
    assert Counter((row.status, row.start) for row in await factory.list_rows(Booking)) == {
        ("confirmed", build_time(16)): 1,
        ("confirmed", build_time(9)): 7,
    }


async def test_reschedules_that_swap_slots_do_not_deadlock(
    client, factory, member, other_member, tennis_courts
):
    first = await create_booking(factory, member, tennis_courts[0])
    second = await create_booking(factory, other_member, tennis_courts[1])

    results = await count_results(
        [
            reschedule_booking(client, member, first.id, tennis_courts[1], second.start),
            reschedule_booking(client, other_member, second.id, tennis_courts[0], first.start),
        ]
    )

    assert results == {(409, "slot_taken"): 2}


async def test_booking_waits_for_uncommitted_closure(client, context, member, court):
    async with context.session_factory() as session:
        scope = await load_scope(session, member)
        request = ResourceBlockRequest(
            resource_id=court.id, start=build_time(8), end=build_time(22), reason="Rain"
        )
        await create_blocks(session, scope.club, request)

        response = await commit_during_request(session, post_booking(client, member, court))

    assert get_error(response) == (409, "slot_blocked")


async def test_closure_cancels_uncommitted_booking(client, context, factory, member, admin, court):
    async with context.session_factory() as session:
        request = BookingRequest(
            resource_id=court.id,
            person_id=member.person.id,
            start=build_time(16),
            expected_price_cents=0,
            request_id=uuid4(),
        )
        await service.create_booking(session, await load_scope(session, member), request)

        await commit_during_request(
            session, post_block(client, admin, court, build_time(8), build_time(22))
        )

    assert [booking.status for booking in await factory.list_rows(Booking)] == ["cancelled"]


async def test_cancel_follows_uncommitted_move_to_other_resource(
    client, context, factory, member, court
):
    booking = await create_booking(factory, member)
    async with context.session_factory() as session:
        scope = await load_scope(session, member)
        request = SlotRequest(resource_id=court.id, start=build_time(9))
        await service.reschedule_booking(session, scope, booking.id, request)

        response = await commit_during_request(session, cancel_booking(client, member, booking.id))

    assert (response.json()["status"], response.json()["resource_id"]) == (
        "cancelled",
        str(court.id),
    )


async def confirm_hold_at_expiry(context, clock, hold, request):
    """Run `request` after the hold's expiry time but before its timely confirmation commits."""
    async with context.session_factory() as session:
        await confirm_paid_booking(session, await lock_booking(session, hold.id))
        clock.shift(timedelta(minutes=10))
        return await commit_during_request(session, request)


async def test_hold_paid_at_expiry_keeps_slot_against_booking(
    client, context, factory, clock, member, other_member, paid_court
):
    hold = await create_hold(factory, member, paid_court)

    request = post_booking(client, other_member, paid_court)
    response = await confirm_hold_at_expiry(context, clock, hold, request)

    assert get_error(response) == (409, "slot_taken")
    assert (await factory.reload_row(hold)).status == "confirmed"


async def test_hold_paid_at_expiry_keeps_slot_against_reschedule(
    client, context, factory, clock, member, other_member, paid_court
):
    hold = await create_hold(factory, member, paid_court, start=build_time(16))
    booking = await create_booking(factory, other_member, paid_court, start=build_time(9))

    request = reschedule_booking(client, other_member, booking.id, paid_court, build_time(16))
    response = await confirm_hold_at_expiry(context, clock, hold, request)

    assert get_error(response) == (409, "slot_taken")


async def test_hold_paid_at_expiry_counts_toward_limit(
    client, context, factory, clock, member, court
):
    await factory.update_row(member.club, max_active_bookings=1)
    hold = await create_hold(factory, member)

    request = post_booking(client, member, court)
    response = await confirm_hold_at_expiry(context, clock, hold, request)

    assert get_error(response) == (409, "booking_limit_reached")

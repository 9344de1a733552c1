from datetime import timedelta

from pennant.bookings.jobs import expire_holds
from pennant.payments.jobs import cancel_intents, send_refunds
from tests.api import get_error, get_json
from tests.bookings.api import (
    cancel_booking,
    pay_booking,
    post_booking,
    post_payment,
    start_payment,
)
from tests.bookings.factories import create_booking, create_hold
from tests.factory import NOW


async def test_paid_resource_is_held_for_10_minutes(client, member, paid_court):
    hold = (await post_booking(client, member, paid_court)).json()

    assert (hold["status"], hold["price_cents"]) == ("awaiting_payment", 1200)
    assert hold["hold_expires_at"] == "2027-05-14T10:10:00+02:00"
    assert (hold["can_pay"], hold["can_cancel"], hold["can_reschedule"]) == (True, True, False)


async def test_club_without_payment_account_accepts_only_unpriced_bookings(
    client, factory, member, court, paid_court
):
    await factory.update_row(member.club, payment_account_id=None)

    paid_response = await post_booking(client, member, paid_court)
    unpriced_response = await post_booking(client, member, court)

    assert get_error(paid_response) == (409, "payments_not_enabled")
    assert unpriced_response.status_code == 201


async def test_payment_confirms_hold(client, factory, payment_provider, member):
    hold = await create_hold(factory, member)

    await pay_booking(client, payment_provider, member, hold.id)

    booking = await get_json(client, member, f"/bookings/{hold.id}")
    assert (booking["status"], booking["hold_expires_at"]) == ("confirmed", None)
    assert booking["remind_at"] == "2027-05-15T14:00:00+02:00"
    assert booking["payment"]["receipt_number"] == 1


async def test_payment_charges_price_at_time_of_hold(client, factory, member, paid_court):
    hold = await create_hold(factory, member, paid_court)
    await factory.update_row(paid_court, price_cents=2000)

    assert (await post_payment(client, member, hold.id)).json()["amount_cents"] == 1200


async def test_declined_payment_leaves_hold_payable_and_not_extended(
    client, factory, clock, payment_provider, member
):
    hold = await create_hold(factory, member)
    clock.shift(timedelta(minutes=9))

    payment_provider.decline_intent(await start_payment(client, member, hold.id))
    await payment_provider.deliver_events(client)

    booking = await get_json(client, member, f"/bookings/{hold.id}")
    assert (booking["can_pay"], booking["hold_expires_at"]) == (True, "2027-05-14T10:10:00+02:00")


async def test_expired_hold_offers_no_action_before_job_runs(client, factory, clock, member):
    hold = await create_hold(factory, member)
    clock.shift(timedelta(minutes=10))

    booking = await get_json(client, member, f"/bookings/{hold.id}")

    assert booking["status"] == "expired"
    assert (booking["can_pay"], booking["can_cancel"]) == (False, False)


async def test_pay_returns_409_for_expired_hold(client, factory, clock, member):
    hold = await create_hold(factory, member)
    clock.shift(timedelta(minutes=10))

    assert get_error(await post_payment(client, member, hold.id)) == (409, "hold_expired")


async def test_pay_returns_409_for_confirmed_booking(client, factory, member, paid_court):
    booking = await create_booking(factory, member, paid_court)

    assert get_error(await post_payment(client, member, booking.id)) == (409, "booking_not_payable")


async def test_expired_hold_frees_slot_before_job_runs(
    client, factory, clock, member, other_member, paid_court
):
    hold = await create_hold(factory, other_member, paid_court)
    clock.shift(timedelta(minutes=10))

    response = await post_booking(client, member, paid_court)

    assert response.status_code == 201
    assert (await factory.reload_row(hold)).status == "expired"


async def test_expire_holds_job_keeps_unexpired_hold(context, factory, member):
    expired_hold = await create_hold(factory, member, hold_expires_at=NOW)
    current_hold = await create_hold(factory, member, hold_expires_at=NOW + timedelta(seconds=1))

    await expire_holds(context)

    assert (await factory.reload_row(expired_hold)).status == "expired"
    assert (await factory.reload_row(current_hold)).status == "awaiting_payment"


async def test_expiry_cancels_intent(client, context, factory, clock, payment_provider, member):
    hold = await create_hold(factory, member)
    intent_id = await start_payment(client, member, hold.id)
    clock.shift(timedelta(minutes=10))

    await expire_holds(context)
    await cancel_intents(context)

    assert payment_provider.intents[intent_id].status == "cancelled"


async def test_release_ignores_cutoff(client, factory, member):
    hold = await create_hold(factory, member, start=NOW + timedelta(hours=1))

    assert (await cancel_booking(client, member, hold.id)).json()["status"] == "cancelled"


async def test_release_cancels_intent(client, context, factory, payment_provider, member):
    hold = await create_hold(factory, member)
    intent_id = await start_payment(client, member, hold.id)

    await cancel_booking(client, member, hold.id)
    await cancel_intents(context)

    assert payment_provider.intents[intent_id].status == "cancelled"


async def test_payment_after_expiry_is_refunded_and_confirms_nothing(
    client, context, factory, clock, payment_provider, member
):
    hold = await create_hold(factory, member)
    intent_id = await start_payment(client, member, hold.id)
    clock.shift(timedelta(minutes=10))

    payment_provider.succeed_intent(intent_id)
    await payment_provider.deliver_events(client)
    await send_refunds(context)

    booking = await get_json(client, member, f"/bookings/{hold.id}")
    assert (booking["status"], booking["payment"]["refund_status"]) == ("expired", "succeeded")

import pytest

from pennant.bookings.jobs import expire_holds
from pennant.core.localization import Locale
from tests.bookings.api import cancel_booking, pay_booking, post_booking, reschedule_booking
from tests.bookings.factories import build_time, create_booking, create_hold
from tests.factory import NOW


async def list_push_texts(outbox, device):
    return [(push.title, push.body) for push in await outbox.list_pushes(device)]


async def list_club_updates(live_updates):
    """Return the date and taken_slot of each club-wide update."""
    await live_updates.list_topics()
    return [
        (signal["update"]["date"], signal["update"]["taken_slot"])
        for signal in live_updates.signals
        if signal["type"] == "update" and signal["user_id"] is None
    ]


@pytest.mark.parametrize(
    ("locale", "expected_text"),
    [
        (Locale.EN, ("Booking confirmed", "Court 1, Sat 15 May, 16:00")),
        (Locale.DE, ("Buchung bestätigt", "Court 1, Sa., 15. Mai, 16:00 Uhr")),
    ],
)
async def test_confirmation_push_uses_locale_and_club_time(
    client, factory, outbox, member, device, court, locale, expected_text
):
    await factory.update_row(member.user, locale=locale)

    await post_booking(client, member, court, build_time(16))

    assert await list_push_texts(outbox, device) == [expected_text]


async def test_confirmation_push_refers_to_booking_of_dependant(
    client, factory, outbox, member, device, court
):
    child = await factory.create_dependant(member, first_name="Mia")

    response = await post_booking(client, member, court, person=child.person)

    [push] = await outbox.list_pushes(device)
    assert (push.kind, str(push.ref_id)) == ("booking", response.json()["id"])
    assert push.body == "Court 1 (Mia), Sat 15 May, 16:00"


async def test_no_push_with_preference_off(client, factory, outbox, member, court):
    device = await factory.create_device(member, bookings=False)

    await post_booking(client, member, court)

    assert await outbox.list_pushes(device) == []


async def test_paid_booking_is_pushed_only_after_payment(
    client, outbox, payment_provider, member, device, paid_court
):
    hold = (await post_booking(client, member, paid_court)).json()
    assert await outbox.list_pushes(device) == []

    await pay_booking(client, payment_provider, member, hold["id"])

    assert [push.title for push in await outbox.list_pushes(device)] == ["Booking confirmed"]


async def test_cancellation_push_replaces_undelivered_confirmation(
    client, outbox, member, device, court
):
    booking = (await post_booking(client, member, court)).json()

    await cancel_booking(client, member, booking["id"])

    assert await list_push_texts(outbox, device) == [
        ("Booking cancelled", "Court 1, Sat 15 May, 16:00.")
    ]


async def test_cancellation_push_announces_refund(
    client, factory, outbox, member, device, paid_court
):
    booking = await create_booking(factory, member, paid_court)

    await cancel_booking(client, member, booking.id)

    [push] = await outbox.list_pushes(device)
    assert push.body == "Padel 1, Sat 15 May, 16:00. You will get a full refund."


async def test_release_sends_no_push(client, factory, outbox, member, device):
    hold = await create_hold(factory, member)

    await cancel_booking(client, member, hold.id)

    assert await outbox.list_pushes(device) == []


async def test_reschedule_push_names_new_slot(client, factory, outbox, member, device, court):
    booking = await create_booking(factory, member, court)

    await reschedule_booking(client, member, booking.id, court, build_time(9, day=16))

    assert await list_push_texts(outbox, device) == [
        ("Booking moved", "Now Court 1, Sun 16 May, 09:00")
    ]


async def test_booking_publishes_taken_slot_to_club(client, live_updates, member, court):
    await post_booking(client, member, court, build_time(16))

    assert await list_club_updates(live_updates) == [
        ("2027-05-15", {"resource_id": str(court.id), "start": "2027-05-15T16:00:00+02:00"})
    ]


async def test_booking_makes_own_devices_refetch(client, live_updates, member, court):
    await post_booking(client, member, court)

    assert await live_updates.list_topics(member.user.id) == {"availability", "bookings"}


async def test_cancellation_publishes_date(client, factory, live_updates, member):
    booking = await create_booking(factory, member, start=build_time(9, day=15))

    await cancel_booking(client, member, booking.id)

    assert await list_club_updates(live_updates) == [("2027-05-15", None)]


async def test_reschedule_publishes_both_slots(client, factory, live_updates, member, court):
    booking = await create_booking(factory, member, start=build_time(9, day=15))

    await reschedule_booking(client, member, booking.id, court, build_time(9, day=16))

    assert await list_club_updates(live_updates) == [
        ("2027-05-15", None),
        ("2027-05-16", {"resource_id": str(court.id), "start": "2027-05-16T09:00:00+02:00"}),
    ]


async def test_hold_expiry_publishes_date_in_club_time(context, factory, live_updates, member):
    await create_hold(factory, member, start=build_time(0, day=16), hold_expires_at=NOW)

    await expire_holds(context)

    assert await list_club_updates(live_updates) == [("2027-05-16", None)]

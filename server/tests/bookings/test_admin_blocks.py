from datetime import datetime

import pytest

from pennant.bookings.models import ResourceBlock
from pennant.core.localization import Locale
from pennant.payments.jobs import send_refunds
from tests.api import get_error, get_json, send_request
from tests.bookings.api import get_slots, pay_booking, post_block
from tests.bookings.factories import (
    BERLIN,
    build_time,
    create_block,
    create_booking,
    create_hold,
    create_resource,
)


async def post_weekly_block(client, admin, resource):
    """Close 16:00 to 18:00 on May 15, 22 and 29."""
    response = await post_block(
        client, admin, resource, build_time(16), build_time(18), repeat_weekly_until="2027-05-29"
    )
    return response.json()


async def list_block_starts(client, admin, **params):
    blocks = await get_json(client, admin, "/admin/resource-blocks", **params)
    return [block["start"] for block in blocks["items"]]


async def test_member_sees_reason_on_slot(client, live_updates, member, admin, court):
    await post_block(client, admin, court, build_time(16), build_time(18), reason="League match")

    assert (await get_slots(client, member, court))["17:00"]["block_reason"] == "League match"
    assert await live_updates.list_topics() == {"availability"}


async def test_weekly_block_keeps_wall_clock_time_across_clock_change(client, admin, court):
    start, end = (datetime(2027, 10, 26, hour, tzinfo=BERLIN) for hour in (17, 19))

    await post_block(client, admin, court, start, end, repeat_weekly_until="2027-11-08")

    assert await list_block_starts(client, admin) == [
        "2027-10-26T17:00:00+02:00",
        "2027-11-02T17:00:00+01:00",
    ]


async def test_weekly_block_cancels_only_overlapping_bookings(
    client, factory, member, admin, court
):
    bookings = [
        await create_booking(factory, member, court, start=build_time(16, day=15)),
        await create_hold(factory, member, court, start=build_time(17, day=22)),
        await create_booking(factory, member, court, start=build_time(18, day=15)),
        await create_booking(factory, member, court, start=build_time(16, day=16)),
        await create_booking(factory, member, start=build_time(16, day=15)),
    ]

    created = await post_weekly_block(client, admin, court)

    statuses = [(await factory.reload_row(booking)).status for booking in bookings]
    assert statuses == ["cancelled", "cancelled", "confirmed", "confirmed", "confirmed"]
    assert created["cancelled_booking_count"] == 2


async def test_block_cancels_running_but_not_finished_booking(
    client, factory, member, admin, court
):
    finished = await create_booking(factory, member, court, start=build_time(8, day=14))
    running = await create_booking(factory, member, court, start=build_time(9, 30, day=14))

    await post_block(client, admin, court, build_time(0, day=14), build_time(0, day=15))

    assert (await factory.reload_row(finished)).status == "confirmed"
    assert (await factory.reload_row(running)).cancellation_reason == "resource_blocked"


async def test_block_refunds_booking_inside_cutoff(
    client, context, factory, payment_provider, member, admin, paid_court
):
    hold = await create_hold(factory, member, paid_court, start=build_time(11, day=14))
    intent = await pay_booking(client, payment_provider, member, hold.id)

    await post_block(client, admin, paid_court, hold.start, hold.end)
    await send_refunds(context)

    assert [refund.amount_cents for refund in intent.refunds] == [1200]


async def test_block_notifies_member_by_push_and_email(
    client, factory, outbox, member, admin, device, paid_court
):
    await factory.update_row(member.user, locale=Locale.DE)
    await create_booking(factory, member, paid_court, start=build_time(16))

    await post_block(client, admin, paid_court, build_time(16), build_time(18), reason="Turnier.")

    [push] = await outbox.list_pushes(device)
    [email] = await outbox.list_emails(member.user.email)
    assert push.title == email.subject == "TC Example hat deine Buchung storniert"
    assert push.body == (
        "Padel 1, Sa., 15. Mai, 16:00 Uhr. Grund: Turnier. Du bekommst den vollen Betrag zurück."
    )


@pytest.mark.parametrize(
    ("start", "end", "repeat_weekly_until", "expected_code"),
    [
        (build_time(16), build_time(16), None, "validation_failed"),
        (build_time(8, day=14), build_time(10, day=14), None, "block_in_past"),
        (build_time(16), build_time(18), "2027-05-14", "invalid_block_series"),
        (build_time(16), build_time(18), "2030-01-01", "invalid_block_series"),
        (build_time(16), build_time(16, day=22), "2027-06-30", "invalid_block_series"),
    ],
)
async def test_create_block_returns_422(
    client, admin, court, start, end, repeat_weekly_until, expected_code
):
    response = await post_block(
        client, admin, court, start, end, repeat_weekly_until=repeat_weekly_until
    )

    assert get_error(response) == (422, expected_code)


async def test_list_blocks_filters_by_resource(client, factory, admin, court, paid_court):
    await create_block(factory, court, build_time(9))
    await create_block(factory, paid_court, build_time(10))

    starts = await list_block_starts(client, admin, resource_id=str(court.id))

    assert starts == ["2027-05-15T09:00:00+02:00"]


async def test_delete_block_lifts_one_week(client, admin, court):
    second_block = (await post_weekly_block(client, admin, court))["items"][1]

    await send_request(client, admin, "DELETE", f"/admin/resource-blocks/{second_block['id']}")

    assert await list_block_starts(client, admin) == [
        "2027-05-15T16:00:00+02:00",
        "2027-05-29T16:00:00+02:00",
    ]


async def test_delete_series_keeps_other_blocks(client, factory, admin, court):
    other_block = await create_block(factory, court)
    series_id = (await post_weekly_block(client, admin, court))["items"][0]["series_id"]

    await send_request(client, admin, "DELETE", f"/admin/resource-block-series/{series_id}")

    assert [block.id for block in await factory.list_rows(ResourceBlock)] == [other_block.id]


async def test_blocks_of_other_club_are_inaccessible(client, factory, admin):
    resource = await create_resource(factory, await factory.create_club())
    block = await create_block(factory, resource)

    created = await post_block(client, admin, resource, build_time(9), build_time(10))
    deleted = await send_request(client, admin, "DELETE", f"/admin/resource-blocks/{block.id}")

    assert get_error(created) == (404, "resource_not_found")
    assert get_error(deleted) == (404, "block_not_found")
    assert await list_block_starts(client, admin) == []

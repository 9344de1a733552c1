from datetime import time

import pytest

from pennant.bookings.jobs import expire_holds
from pennant.members.models import MembershipStatus
from tests.api import send_request
from tests.bookings.api import cancel_booking, post_block, reschedule_booking
from tests.bookings.factories import (
    build_time,
    create_alert,
    create_block,
    create_booking,
    create_hold,
)
from tests.factory import NOW


@pytest.fixture
async def alert(factory, member, court):
    return await create_alert(factory, member, court, build_time(16))


async def list_push_titles(outbox, device):
    return [push.title for push in await outbox.list_pushes(device)]


async def test_cancellation_sends_push_and_email(
    client, factory, outbox, member, other_member, device, court, alert
):
    booking = await create_booking(factory, other_member, court, start=build_time(16))

    await cancel_booking(client, other_member, booking.id)

    [push] = await outbox.list_pushes(device)
    [email] = await outbox.list_emails(member.user.email)
    assert (push.kind, push.ref_id, push.slot_start) == ("booking", court.id, build_time(16))
    assert push.title == email.subject == "Court 1 is free again"
    assert email.body == "Sat 15 May, 16:00 has just opened up at TC Example. Book it in the app."


async def test_alert_remains_after_delivery(client, factory, other_member, court, alert):
    booking = await create_booking(factory, other_member, court)

    await cancel_booking(client, other_member, booking.id)

    assert await factory.reload_row(alert) is not None


async def test_expired_hold_sends_alert(
    context, factory, outbox, other_member, device, court, alert
):
    await create_hold(factory, other_member, court, hold_expires_at=NOW)

    await expire_holds(context)

    assert await list_push_titles(outbox, device) == ["Court 1 is free again"]


async def test_reschedule_sends_alert(client, factory, outbox, other_member, device, court, alert):
    booking = await create_booking(factory, other_member, court, start=build_time(16))

    await reschedule_booking(client, other_member, booking.id, court, build_time(9))

    assert await list_push_titles(outbox, device) == ["Court 1 is free again"]


async def test_lifted_closure_sends_alert(client, factory, outbox, admin, device, court, alert):
    block = await create_block(factory, court, build_time(8), build_time(22))

    await send_request(client, admin, "DELETE", f"/admin/resource-blocks/{block.id}")

    assert await list_push_titles(outbox, device) == ["Court 1 is free again"]


async def test_reopened_resource_sends_alert(client, factory, outbox, admin, device, court, alert):
    await factory.update_row(court, blocked=True)

    path = f"/admin/resources/{court.id}"
    await send_request(client, admin, "PATCH", path, json={"blocked": False})

    assert await list_push_titles(outbox, device) == ["Court 1 is free again"]


async def test_lifted_closure_sends_no_alert_while_second_closure_remains(
    client, factory, outbox, admin, device, court, alert
):
    block = await create_block(factory, court)
    await create_block(factory, court)

    await send_request(client, admin, "DELETE", f"/admin/resource-blocks/{block.id}")

    assert await list_push_titles(outbox, device) == []


async def test_cancellation_by_closure_sends_no_alert(
    client, factory, outbox, admin, other_member, device, court, alert
):
    await create_booking(factory, other_member, court, start=build_time(16))

    await post_block(client, admin, court, build_time(8), build_time(22))

    assert await list_push_titles(outbox, device) == []


async def test_cancellation_of_adjacent_slot_sends_no_alert(
    client, factory, outbox, other_member, device, court, alert
):
    booking = await create_booking(factory, other_member, court, start=build_time(17))

    await cancel_booking(client, other_member, booking.id)

    assert await list_push_titles(outbox, device) == []


async def test_suspended_subscriber_gets_no_alert(
    client, factory, outbox, member, other_member, device, court, alert
):
    await factory.update_row(member.membership, status=MembershipStatus.SUSPENDED)
    booking = await create_booking(factory, other_member, court)

    await cancel_booking(client, other_member, booking.id)

    assert await list_push_titles(outbox, device) == []


async def test_overlapping_section_alerts_send_one_push_for_freed_resource(
    client, factory, outbox, member, other_member, device, tennis_courts
):
    for resource in tennis_courts[:2]:
        await create_alert(factory, member, resource, section_id=resource.section_id)
    booking = await create_booking(factory, other_member, tennis_courts[2])

    await cancel_booking(client, other_member, booking.id)

    assert await list_push_titles(outbox, device) == ["Tennis 3 is free again"]


async def test_resource_alert_ignores_other_resource_of_section(
    client, factory, outbox, member, other_member, device, tennis_courts
):
    await create_alert(factory, member, tennis_courts[0])
    booking = await create_booking(factory, other_member, tennis_courts[1])

    await cancel_booking(client, other_member, booking.id)

    assert await list_push_titles(outbox, device) == []


async def test_section_alert_ignores_resource_without_slot_at_that_time(
    client, factory, outbox, member, other_member, device, tennis_courts
):
    await create_alert(factory, member, tennis_courts[0], section_id=tennis_courts[0].section_id)
    await factory.update_row(tennis_courts[1], open_from=time(8, 30))
    booking = await create_booking(
        factory, other_member, tennis_courts[1], start=build_time(16, 30)
    )

    await cancel_booking(client, other_member, booking.id)

    assert await list_push_titles(outbox, device) == []

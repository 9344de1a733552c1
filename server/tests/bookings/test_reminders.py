import asyncio

import pytest

from pennant.bookings.jobs import send_reminders
from pennant.core.localization import Locale
from tests.bookings.api import cancel_booking, post_booking, reschedule_booking
from tests.bookings.factories import build_time, create_resource


async def list_scheduled_reminders(client, member):
    return (await client.get("/me/reminders", headers=member.auth_headers)).json()["items"]


async def list_sent_reminders(outbox, device):
    return [push for push in await outbox.list_pushes(device) if push.id.startswith("reminder-")]


@pytest.mark.parametrize(
    ("hour", "expected_remind_at"), [(11, None), (12, "2027-05-14T10:00:00+02:00")]
)
async def test_remind_at_is_null_if_booked_less_than_2_hours_ahead(
    client, member, court, hour, expected_remind_at
):
    response = await post_booking(client, member, court, build_time(hour, day=14))

    assert response.json()["remind_at"] == expected_remind_at


@pytest.mark.parametrize(
    ("now", "expected_count"), [(build_time(13, 59), 0), (build_time(14), 1), (build_time(16), 0)]
)
async def test_reminder_is_delivered_from_2_hours_before_until_start(
    client, context, clock, outbox, member, device, court, now, expected_count
):
    await post_booking(client, member, court, build_time(16))
    clock.move_to(now.timestamp())

    await send_reminders(context)

    assert len(await list_sent_reminders(outbox, device)) == expected_count


async def test_two_schedulers_send_one_reminder(
    client, context, clock, outbox, member, device, court
):
    await post_booking(client, member, court, build_time(16))
    clock.move_to(build_time(14).timestamp())

    await asyncio.gather(send_reminders(context), send_reminders(context))

    [reminder] = await list_sent_reminders(outbox, device)
    assert (reminder.title, reminder.body) == ("Your booking is coming up", "Court 1 at 16:00")


async def test_reminder_is_not_sent_by_later_run(
    client, context, factory, clock, outbox, member, court
):
    await post_booking(client, member, court, build_time(16))
    clock.move_to(build_time(14).timestamp())
    await send_reminders(context)
    later_device = await factory.create_device(member)

    await send_reminders(context)

    assert await outbox.list_pushes(later_device) == []


async def test_cancelled_booking_has_no_reminder(
    client, context, clock, outbox, member, device, court
):
    booking = (await post_booking(client, member, court, build_time(16))).json()

    response = await cancel_booking(client, member, booking["id"])
    scheduled_reminders = await list_scheduled_reminders(client, member)
    clock.move_to(build_time(14).timestamp())
    await send_reminders(context)

    assert response.json()["remind_at"] is None
    assert scheduled_reminders == []
    assert await list_sent_reminders(outbox, device) == []


async def test_scheduled_reminder_equals_pushed_message(
    client, context, factory, clock, outbox, member, device, court
):
    await factory.update_row(member.user, locale=Locale.DE)
    await post_booking(client, member, court, build_time(16))

    [scheduled] = await list_scheduled_reminders(client, member)
    clock.move_to(build_time(14).timestamp())
    await send_reminders(context)

    [pushed] = await list_sent_reminders(outbox, device)
    assert pushed.body == "Court 1 um 16:00 Uhr"
    assert scheduled == {
        "message": pushed.model_dump(mode="json"),
        "remind_at": "2027-05-15T14:00:00+02:00",
    }


async def test_reschedule_replaces_reminder(client, member, court):
    booking = (await post_booking(client, member, court, build_time(16))).json()
    [previous] = await list_scheduled_reminders(client, member)

    await reschedule_booking(client, member, booking["id"], court, build_time(20))

    [current] = await list_scheduled_reminders(client, member)
    assert current["remind_at"] == "2027-05-15T18:00:00+02:00"
    assert current["message"]["id"] != previous["message"]["id"]


async def test_scheduled_reminders_cover_own_bookings_in_active_clubs(
    client, factory, member, other_member
):
    second_club_member = await factory.create_member(user=member.user)
    inactive_club_member = await factory.create_member(user=member.user)
    players = [member, second_club_member, inactive_club_member, other_member]
    for hour, player in enumerate(players, start=9):
        resource = await create_resource(factory, player.club)
        await post_booking(client, player, resource, build_time(hour))
    await factory.update_row(inactive_club_member.club, active=False)

    reminders = await list_scheduled_reminders(client, member)

    assert [reminder["message"]["club_id"] for reminder in reminders] == [
        str(member.club_id),
        str(second_club_member.club_id),
    ]

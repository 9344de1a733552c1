from datetime import timedelta

import pytest

from pennant.core.localization import Locale
from pennant.notifications.jobs import delete_expired_notifications
from pennant.notifications.models import DeviceToken, QueuedPush
from pennant.notifications.schemas import PushKind
from tests.factory import NOW
from tests.notifications.factories import send_push


async def put_device(client, member, token="phone", **prefs):
    body = {"platform": "ios", "prefs": {"bookings": True, "events": True, "news": True} | prefs}
    await client.put(f"/me/devices/{token}", json=body, headers=member.auth_headers)


async def list_titles(client, member, token="phone"):
    response = await client.get(f"/me/devices/{token}/messages", headers=member.auth_headers)
    return [message["title"] for message in response.json()["items"]]


async def acknowledge_message(client, member, message_id):
    await client.post(
        "/me/devices/phone/messages/acknowledge",
        json={"message_ids": [message_id]},
        headers=member.auth_headers,
    )


@pytest.mark.parametrize(("locale", "expected_title"), [(Locale.EN, "Hello"), (Locale.DE, "Hallo")])
async def test_push_uses_the_users_locale(client, context, factory, locale, expected_title):
    member = await factory.create_member(user=await factory.create_user(locale=locale))
    await put_device(client, member)

    await send_push(context, member)

    assert await list_titles(client, member) == [expected_title]


@pytest.mark.parametrize(
    ("kind", "preference"),
    [(PushKind.BOOKING, "bookings"), (PushKind.EVENT, "events"), (PushKind.NEWS, "news")],
)
async def test_push_skips_the_device_whose_preference_is_off(context, factory, kind, preference):
    member = await factory.create_member()
    await factory.create_device(member, **{preference: False})
    enabled_device = await factory.create_device(member)

    await send_push(context, member, kind=kind)

    queued_pushes = await factory.list_rows(QueuedPush)
    assert [push.device_token for push in queued_pushes] == [enabled_device.token]


async def test_second_registration_updates_the_preferences(client, context, factory):
    member = await factory.create_member()
    await put_device(client, member)
    await put_device(client, member, news=False)

    await send_push(context, member, kind=PushKind.NEWS)

    assert await list_titles(client, member) == []


async def test_session_has_one_device(client, factory):
    member = await factory.create_member()

    await put_device(client, member, "first")
    await put_device(client, member, "second")

    assert [device.token for device in await factory.list_rows(DeviceToken)] == ["second"]


async def test_push_is_not_queued_after_sign_out(client, context, factory):
    member = await factory.create_member()
    await put_device(client, member)
    await client.post("/auth/logout", json={"refresh_token": member.tokens.refresh_token})

    await send_push(context, member)

    assert await factory.list_rows(QueuedPush) == []


async def test_push_is_not_queued_after_unregistering(client, context, factory):
    member = await factory.create_member()
    await put_device(client, member)
    await client.delete("/me/devices/phone", headers=member.auth_headers)

    await send_push(context, member)

    assert await factory.list_rows(QueuedPush) == []


async def test_push_is_not_queued_for_a_deactivated_club(client, context, factory):
    member = await factory.create_member(active=False)
    await put_device(client, member)

    await send_push(context, member)

    assert await list_titles(client, member) == []


async def test_repeated_message_id_is_queued_once(client, context, factory):
    member = await factory.create_member()
    await put_device(client, member)

    await send_push(context, member, message_id="reminder-1")
    await send_push(context, member, message_id="reminder-1")

    assert await list_titles(client, member) == ["Hello"]


async def test_acknowledged_message_is_not_listed_again(client, context, factory):
    member = await factory.create_member()
    await put_device(client, member)
    await send_push(context, member, message_id="message-1")

    await acknowledge_message(client, member, "message-1")

    assert await list_titles(client, member) == []


async def test_expired_message_is_not_listed(client, context, factory, clock):
    member = await factory.create_member()
    await put_device(client, member)
    await send_push(context, member, expires_at=NOW + timedelta(hours=1))

    clock.shift(timedelta(hours=1))

    assert await list_titles(client, member) == []


async def test_cleanup_deletes_only_expired_messages(context, factory, clock):
    member = await factory.create_member()
    await factory.create_device(member)
    await send_push(context, member, message_id="expired", expires_at=NOW + timedelta(hours=1))
    await send_push(context, member, message_id="current", expires_at=NOW + timedelta(hours=3))
    clock.shift(timedelta(hours=2))

    await delete_expired_notifications(context)

    assert [push.message_id for push in await factory.list_rows(QueuedPush)] == ["current"]


async def test_other_user_cannot_list_a_devices_messages(client, context, factory):
    member = await factory.create_member()
    await put_device(client, member)
    await send_push(context, member)

    assert await list_titles(client, await factory.create_member()) == []


async def test_other_user_cannot_acknowledge_a_devices_messages(client, context, factory):
    member = await factory.create_member()
    await put_device(client, member)
    await send_push(context, member, message_id="message-1")

    await acknowledge_message(client, await factory.create_member(), "message-1")

    assert await list_titles(client, member) == ["Hello"]


async def test_new_user_of_a_device_gets_no_message_of_the_previous_user(client, context, factory):
    previous_member, new_member = await factory.create_member(), await factory.create_member()
    await put_device(client, previous_member)
    await send_push(context, previous_member)

    await put_device(client, new_member)
    await send_push(context, previous_member)

    assert await list_titles(client, new_member) == []

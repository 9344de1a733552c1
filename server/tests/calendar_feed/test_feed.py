import re
from datetime import datetime

import pytest

from pennant.bookings.models import BookingStatus
from pennant.calendar_feed.service import export_calendar_feeds
from tests.api import get_error, get_json, send_request
from tests.bookings.api import reschedule_booking
from tests.bookings.factories import (
    BERLIN,
    build_time,
    create_booking,
    create_hold,
    create_resource,
)
from tests.events.factories import create_event, create_registration
from tests.factory import NOW


@pytest.fixture
async def member(factory):
    return await factory.create_member()


async def enable_feed(client, member):
    return (await send_request(client, member, "PUT", "/calendar-feed")).json()["feed_url"]


async def list_values(client, member, property_name):
    response = await client.get(await enable_feed(client, member))
    return re.findall(rf"^{property_name}:(.*)\r$", response.raise_for_status().text, re.MULTILINE)


async def create_registered_event(factory, club, title, participants, **values):
    event = await create_event(factory, club, title=title)
    for participant in participants:
        await create_registration(factory, event, participant, **values)


async def test_feed_is_off_by_default(client, member):
    assert await get_json(client, member, "/calendar-feed") == {"feed_url": None}


async def test_unverified_account_cannot_enable_the_feed(client, factory):
    """The feed would outlive the code sign-in with which the address's owner takes the account."""
    user = await factory.create_user(email_verified_at=None)
    applicant = await factory.create_member(user=user, status="pending")

    response = await send_request(client, applicant, "PUT", "/calendar-feed")

    assert get_error(response) == (403, "email_not_verified")


async def test_enabling_twice_keeps_address(client, member):
    feed_url = await enable_feed(client, member)

    await enable_feed(client, member)

    assert await get_json(client, member, "/calendar-feed") == {"feed_url": feed_url}


async def test_feed_is_served_as_calendar_without_sign_in(client, factory, member):
    await create_booking(factory, member, start=datetime(2027, 7, 1, 9, tzinfo=BERLIN))

    response = await client.get(await enable_feed(client, member))

    assert response.headers["Content-Type"] == "text/calendar; charset=utf-8"
    assert "\r\nDTSTART:20270701T070000Z\r\n" in response.text


async def test_revoked_address_stays_invalid_after_enabling_again(client, member):
    revoked_url = await enable_feed(client, member)

    await send_request(client, member, "DELETE", "/calendar-feed")
    await enable_feed(client, member)

    assert get_error(await client.get(revoked_url)) == (404, "feed_not_found")


async def test_feed_of_deactivated_club_returns_404(client, factory, member):
    feed_url = await enable_feed(client, member)

    await factory.update_row(member.club, active=False)

    assert get_error(await client.get(feed_url)) == (404, "feed_not_found")


async def test_feed_lists_only_confirmed_bookings_of_family(client, factory, member):
    child = await factory.create_dependant(member, first_name="Mia")
    await create_booking(factory, member, start=build_time(9))
    await create_booking(factory, member, start=build_time(10), person=child.person)
    await create_booking(factory, member, status=BookingStatus.CANCELLED)
    await create_hold(factory, member)
    await create_booking(factory, await factory.create_member(member.club))
    await create_booking(factory, await factory.create_member(user=member.user))

    assert await list_values(client, member, "SUMMARY") == ["Court 1", "Court 1 (Mia)"]


async def test_moved_booking_keeps_uid(client, factory, member):
    court = await create_resource(factory, member.club)
    booking = await create_booking(factory, member, court, start=build_time(9))
    [uid] = await list_values(client, member, "UID")

    await reschedule_booking(client, member, booking.id, court, build_time(20))

    assert await list_values(client, member, "UID") == [uid]
    assert await list_values(client, member, "DTSTART") == ["20270515T180000Z"]


async def test_feed_lists_each_registered_event_of_family_once(client, factory, member):
    child = await factory.create_dependant(member)
    other_member = await factory.create_member(member.club)
    await create_registered_event(factory, member.club, "Summer party", [member, child])
    await create_registered_event(factory, member.club, "Camp", [child], status="waitlisted")
    await create_registered_event(factory, member.club, "Tournament", [other_member])

    assert await list_values(client, member, "SUMMARY") == ["Summer party"]


async def test_export_omits_token(client, context, member):
    await enable_feed(client, member)

    async with context.session_factory() as session:
        [feed] = await export_calendar_feeds(session, member.user.id)

    assert feed.model_dump() == {"club_id": member.club_id, "created_at": NOW}

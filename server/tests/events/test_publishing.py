from datetime import timedelta

import pytest

from pennant.events.models import Event
from tests.api import get_error, send_request
from tests.events.factories import (
    create_event,
    create_full_event,
    create_registration,
    create_waitlist_entry,
)
from tests.factory import NOW

# The same values as create_event's defaults.
EVENT_BODY = {
    "kind": "event",
    "title": "Open day",
    "description": "",
    "location": "Clubhouse",
    "section_id": None,
    "start": "2027-05-15T08:00:00Z",
    "end": "2027-05-15T10:00:00Z",
    "capacity": None,
}


@pytest.fixture
async def admin(factory):
    return await factory.create_admin()


@pytest.fixture
async def member(factory, admin):
    return await factory.create_member(admin.club)


async def publish_event(client, admin, **values):
    return await send_request(client, admin, "POST", "/admin/events", EVENT_BODY | values)


async def update_event(client, admin, event, **values):
    path = f"/admin/events/{event.id}"
    return await send_request(client, admin, "PUT", path, EVENT_BODY | values)


@pytest.mark.parametrize(
    ("kind", "locale", "expected_title", "expected_body"),
    [
        ("event", "en", "New event: Open day", "Sat 15 May, 10:00 · Clubhouse"),
        ("appointment", "de", "Neuer Termin: Open day", "Sa., 15. Mai, 10:00 Uhr · Clubhouse"),
    ],
)
async def test_new_event_is_pushed_in_club_time(
    client, factory, outbox, admin, member, kind, locale, expected_title, expected_body
):
    await factory.update_row(member.user, locale=locale)
    device = await factory.create_device(member)

    await publish_event(client, admin, kind=kind)

    [push] = await outbox.list_pushes(device)
    assert (push.kind, push.title, push.body) == ("event", expected_title, expected_body)


async def test_section_event_is_pushed_once_to_the_manager_of_two_dependants(
    client, factory, outbox, admin, member
):
    football = await factory.create_section(admin.club, "Football")
    await factory.create_dependant(member, sections=[football])
    await factory.create_dependant(member, sections=[football])
    manager_device = await factory.create_device(member)
    other_device = await factory.create_device(admin)

    await publish_event(client, admin, section_id=str(football.id))

    assert len(await outbox.list_pushes(manager_device)) == 1
    assert await outbox.list_pushes(other_device) == []


@pytest.mark.parametrize(
    "values",
    [
        {"end": EVENT_BODY["start"]},
        {"capacity": 0},
        {"kind": "appointment", "capacity": 5},
        {"location": ""},
    ],
)
async def test_create_event_refuses_invalid_input(client, admin, values):
    assert (await publish_event(client, admin, **values)).status_code == 422


@pytest.mark.parametrize(
    ("values", "expected_titles"),
    [
        ({"start": "2027-05-15T11:00:00+02:00"}, ["Changed: Open day"]),
        ({"end": "2027-05-15T18:00:00+02:00"}, ["Changed: Open day"]),
        ({"location": "Terrace"}, ["Changed: Open day"]),
        ({"start": "2027-05-15T10:00:00+02:00", "description": "Bring a cake."}, []),
    ],
)
async def test_family_is_told_once_when_time_or_location_changes(
    client, factory, outbox, admin, member, values, expected_titles
):
    device = await factory.create_device(member)
    event = await create_event(factory, admin.club)
    await create_registration(factory, event, member)
    await create_registration(factory, event, await factory.create_dependant(member))

    await update_event(client, admin, event, **values)

    emails = await outbox.list_emails(member.user.email)
    assert [push.title for push in await outbox.list_pushes(device)] == expected_titles
    assert [email.subject for email in emails] == expected_titles


async def test_raising_the_capacity_promotes_the_waitlist(client, factory, admin, member):
    event = await create_full_event(factory, admin)
    entry = await create_waitlist_entry(factory, event, member)

    response = await update_event(client, admin, event, capacity=5)

    assert (await factory.reload_row(entry)).status == "registered"
    assert response.json()["remaining_capacity"] == 3


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({"capacity": 1}, "capacity_below_registrations"),
        ({"kind": "appointment"}, "event_has_registrations"),
    ],
)
async def test_edit_cannot_discard_registrations(
    client, factory, admin, member, values, expected_code
):
    event = await create_event(factory, admin.club)
    await create_registration(factory, event, admin)
    await create_registration(factory, event, member)

    response = await update_event(client, admin, event, **values)

    assert get_error(response) == (409, expected_code)


async def test_cancellation_is_sent_to_participants_only(client, factory, outbox, admin, member):
    waitlisted_member = await factory.create_member(admin.club)
    device = await factory.create_device(member)
    event = await create_full_event(factory, member)
    await create_waitlist_entry(factory, event, waitlisted_member)

    await send_request(client, admin, "DELETE", f"/admin/events/{event.id}")

    [push] = await outbox.list_pushes(device)
    [email] = await outbox.list_emails(waitlisted_member.user.email)
    assert push.title == email.subject == "Cancelled: Open day"
    assert await outbox.list_emails(admin.user.email) == []


async def test_deleting_a_past_event_notifies_nobody(client, factory, outbox, admin, member):
    event = await create_full_event(factory, member, start=NOW - timedelta(days=1))

    await send_request(client, admin, "DELETE", f"/admin/events/{event.id}")

    assert await factory.reload_row(event) is None
    assert await outbox.list_emails(member.user.email) == []


async def test_cancellation_withdraws_an_undelivered_announcement(client, factory, outbox, admin):
    device = await factory.create_device(admin)
    event_id = (await publish_event(client, admin)).json()["id"]

    await send_request(client, admin, "DELETE", f"/admin/events/{event_id}")

    assert await outbox.list_pushes(device) == []


async def test_edit_updates_an_undelivered_announcement(client, factory, outbox, admin):
    device = await factory.create_device(admin)
    await publish_event(client, admin, location="Clubhuose")
    [event] = await factory.list_rows(Event)

    await update_event(client, admin, event, location="Clubhouse")

    [push] = await outbox.list_pushes(device)
    assert (push.title, push.body) == ("New event: Open day", "Sat 15 May, 10:00 · Clubhouse")


async def test_second_move_replaces_an_undelivered_notice(client, factory, outbox, admin):
    device = await factory.create_device(admin)
    event = await create_full_event(factory, admin)

    await update_event(client, admin, event, location="Terrace")
    await update_event(client, admin, event, location="Hall")

    [push] = await outbox.list_pushes(device)
    assert "Place: Hall." in push.body


async def test_restricting_an_event_to_a_section_keeps_only_its_announcements(
    client, factory, outbox, admin
):
    football = await factory.create_section(admin.club, "Football")
    footballer = await factory.create_member(admin.club, sections=[football])
    devices = [await factory.create_device(each) for each in (footballer, admin)]
    await publish_event(client, admin)
    [event] = await factory.list_rows(Event)

    await update_event(client, admin, event, section_id=str(football.id))

    assert [len(await outbox.list_pushes(device)) for device in devices] == [1, 0]


async def test_admin_lists_registrations_before_the_waitlist(client, factory, admin, member):
    event = await create_event(factory, admin.club, capacity=1)
    await create_waitlist_entry(factory, event, member)
    await create_registration(factory, event, await factory.create_dependant(member))

    response = await send_request(client, admin, "GET", f"/admin/events/{event.id}/registrations")

    assert [(row["first_name"], row["status"]) for row in response.json()["items"]] == [
        ("Mia", "registered"),
        ("Anna", "waitlisted"),
    ]


async def test_admin_lists_past_events_and_other_sections(client, factory, admin):
    football = await factory.create_section(admin.club, "Football")
    await create_event(factory, admin.club, NOW - timedelta(days=1), title="Past")
    await create_event(factory, admin.club, title="Football", section_id=football.id)
    await create_event(factory, await factory.create_club(), title="Other club")

    response = await send_request(client, admin, "GET", "/admin/events")

    assert [event["title"] for event in response.json()["items"]] == ["Football", "Past"]


@pytest.mark.parametrize(
    ("method", "suffix"), [("PUT", ""), ("DELETE", ""), ("GET", "/registrations")]
)
async def test_admin_cannot_reach_event_of_another_club(client, factory, admin, method, suffix):
    event = await create_event(factory, await factory.create_club())
    path = f"/admin/events/{event.id}{suffix}"

    assert (await send_request(client, admin, method, path, EVENT_BODY)).status_code == 404

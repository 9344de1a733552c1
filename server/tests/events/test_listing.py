from datetime import datetime, timedelta

import pytest

from tests.api import send_request
from tests.events.factories import TOMORROW, create_event, create_registration
from tests.events.requests import get_event
from tests.factory import NOW


async def list_titles(client, member, path="/events"):
    response = await send_request(client, member, "GET", path)
    return [event["title"] for event in response.json()["items"]]


async def test_list_has_running_and_future_events_earliest_first(client, factory):
    member = await factory.create_member()
    await create_event(factory, member.club, TOMORROW, title="Future")
    await create_event(factory, member.club, NOW - timedelta(hours=1), title="Running")
    await create_event(factory, member.club, NOW - timedelta(hours=2), end=NOW, title="Ended")

    assert await list_titles(client, member) == ["Running", "Future"]


async def test_list_filters_by_kind(client, factory):
    member = await factory.create_member()
    await create_event(factory, member.club, title="Open day")
    await create_event(factory, member.club, title="Training", kind="appointment")

    assert await list_titles(client, member, "/events?kind=event") == ["Open day"]


async def test_list_continues_after_the_cursor(client, factory):
    member = await factory.create_member()
    for day_count in (1, 2, 3):
        await create_event(factory, member.club, NOW + timedelta(day_count), title=str(day_count))

    cursor = (await send_request(client, member, "GET", "/events?limit=2")).json()["next_cursor"]

    assert await list_titles(client, member, f"/events?cursor={cursor}") == ["3"]


@pytest.mark.parametrize(
    ("status", "expected_titles"), [("active", ["Cup"]), ("pending", ["Cup"]), ("ended", [])]
)
async def test_list_includes_sections_of_current_dependants(
    client, factory, status, expected_titles
):
    member = await factory.create_member()
    football = await factory.create_section(member.club, "Football")
    await factory.create_dependant(member, sections=[football], status=status)
    await factory.create_member(member.club, sections=[football])
    await create_event(factory, member.club, title="Cup", section_id=football.id)

    assert await list_titles(client, member) == expected_titles


async def test_suspended_member_sees_only_own_registrations(client, factory):
    member = await factory.create_member(status="suspended")
    own_event = await create_event(factory, member.club, title="Registered")
    await create_registration(factory, own_event, member)
    other_event = await create_event(factory, member.club, title="Other")
    await create_registration(factory, other_event, await factory.create_member(member.club))

    assert await list_titles(client, member) == ["Registered"]


@pytest.mark.parametrize(
    ("start", "end", "expected_count"),
    [
        ("2027-06-01T00:00+02:00", "2027-06-01T01:00+02:00", 1),
        ("2027-05-30T10:00+02:00", "2027-07-02T10:00+02:00", 1),
        ("2027-05-31T22:00+02:00", "2027-06-01T00:00+02:00", 0),
        ("2027-07-01T00:00+02:00", "2027-07-01T01:00+02:00", 0),
    ],
)
async def test_month_lists_events_that_overlap_it_in_club_time(
    client, factory, start, end, expected_count
):
    member = await factory.create_member()
    await create_event(
        factory, member.club, datetime.fromisoformat(start), end=datetime.fromisoformat(end)
    )

    assert len(await list_titles(client, member, "/events/months/2027-06")) == expected_count


@pytest.mark.parametrize("month", ["2027-13", "2027-6", "0000-01", "9999-12"])
async def test_invalid_month_returns_422(client, factory, month):
    member = await factory.create_member()

    response = await send_request(client, member, "GET", f"/events/months/{month}")

    assert response.status_code == 422


async def test_detail_counts_everyone_and_names_only_the_family(client, factory):
    member = await factory.create_member()
    child = await factory.create_dependant(member, first_name="Mia")
    await factory.create_dependant(member, first_name="Former", status="ended")
    event = await create_event(factory, member.club, capacity=10)
    await create_registration(factory, event, child)
    await create_registration(factory, event, await factory.create_member(member.club))

    detail = await get_event(client, member, event)

    assert (detail["registration_count"], detail["remaining_capacity"]) == (2, 8)
    assert [(person["first_name"], person["status"]) for person in detail["participants"]] == [
        ("Anna", None),
        ("Mia", "registered"),
    ]


async def test_detail_is_in_club_time(client, factory):
    member = await factory.create_member(time_zone="Europe/Lisbon")
    event = await create_event(factory, member.club, TOMORROW)

    assert (await get_event(client, member, event))["start"] == "2027-05-15T09:00:00+01:00"


async def test_next_event_skips_appointments_and_running_events(client, factory):
    member = await factory.create_member()
    await create_event(factory, member.club, NOW, title="Running")
    await create_event(factory, member.club, NOW + timedelta(hours=1), kind="appointment")
    await create_event(factory, member.club, NOW + timedelta(days=2), title="Later")
    await create_event(factory, member.club, NOW + timedelta(days=1), title="Next")

    response = await send_request(client, member, "GET", "/home")

    assert response.json()["next_event"]["title"] == "Next"

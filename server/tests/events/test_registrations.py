import asyncio
from collections import Counter

import pytest

from pennant.events.models import EventRegistration
from tests.api import get_error
from tests.events.factories import create_event, create_full_event, create_registration
from tests.events.requests import get_event, register_person, unregister_person
from tests.factory import NOW


async def test_register_takes_one_place_and_publishes_it(client, factory, live_updates):
    member = await factory.create_member()
    event = await create_event(factory, member.club, capacity=3)

    response = await register_person(client, member, event)

    assert (response.status_code, response.json()["remaining_capacity"]) == (201, 2)
    assert await live_updates.list_topics() == {"events"}


async def test_null_capacity_is_unlimited(client, factory):
    member = await factory.create_member()
    event = await create_event(factory, member.club, capacity=None)

    detail = (await register_person(client, member, event)).json()

    assert (detail["registration_count"], detail["remaining_capacity"]) == (1, None)


async def test_50_simultaneous_registrations_for_3_places_give_exactly_3(client, factory):
    club = await factory.create_club()
    members = [await factory.create_member(club) for _ in range(50)]
    event = await create_event(factory, club, capacity=3)

    responses = await asyncio.gather(
        *(register_person(client, member, event) for member in members)
    )

    outcomes = Counter(
        (response.status_code, response.json().get("code")) for response in responses
    )
    assert outcomes == {(201, None): 3, (409, "event_full"): 47}
    assert len(await factory.list_rows(EventRegistration)) == 3


async def test_repeated_registration_for_the_last_place_succeeds(client, factory):
    member = await factory.create_member()
    event = await create_full_event(factory, member)

    response = await register_person(client, member, event)

    assert (response.status_code, response.json()["registration_count"]) == (201, 1)


@pytest.mark.parametrize("event_values", [{"start": NOW}, {"kind": "appointment"}])
async def test_started_event_and_appointment_refuse_registration(client, factory, event_values):
    member = await factory.create_member()
    event = await create_event(factory, member.club, **event_values)

    response = await register_person(client, member, event)

    assert get_error(response) == (409, "registration_closed")


@pytest.mark.parametrize(
    ("manager_status", "dependant_status", "expected_status"),
    [
        ("active", "active", 201),
        ("active", "pending", 201),
        ("active", "suspended", 403),
        ("active", "ended", 403),
        ("pending", "pending", 403),
        ("suspended", "active", 403),
    ],
)
async def test_registering_a_dependant_depends_on_both_statuses(
    client, factory, manager_status, dependant_status, expected_status
):
    manager = await factory.create_member(status=manager_status)
    child = await factory.create_dependant(manager, status=dependant_status)
    event = await create_event(factory, manager.club)

    assert (await register_person(client, manager, event, child)).status_code == expected_status


async def test_register_returns_404_for_event_of_another_section(client, factory):
    member = await factory.create_member()
    football = await factory.create_section(member.club, "Football")
    event = await create_event(factory, member.club, section_id=football.id)

    assert (await register_person(client, member, event)).status_code == 404


@pytest.mark.parametrize("send_change", [register_person, unregister_person])
async def test_dependant_of_another_family_is_not_found(client, factory, send_change):
    member = await factory.create_member()
    other_child = await factory.create_dependant(await factory.create_member(member.club))
    event = await create_event(factory, member.club)
    await create_registration(factory, event, other_child)

    response = await send_change(client, member, event, other_child)

    assert get_error(response) == (404, "person_not_found")


async def test_unregister_frees_the_place(client, factory):
    member = await factory.create_member()
    event = await create_full_event(factory, member)

    await unregister_person(client, member, event)

    assert (await get_event(client, member, event))["remaining_capacity"] == 1


async def test_suspended_member_can_unregister(client, factory):
    member = await factory.create_member(status="suspended")
    event = await create_full_event(factory, member)

    await unregister_person(client, member, event)

    assert await factory.list_rows(EventRegistration) == []


async def test_unregister_returns_409_once_the_event_has_started(client, factory):
    member = await factory.create_member()
    event = await create_full_event(factory, member, start=NOW)

    response = await unregister_person(client, member, event)

    assert get_error(response) == (409, "registration_closed")

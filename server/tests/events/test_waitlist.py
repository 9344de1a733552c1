import asyncio

import pytest

from tests.events.factories import (
    create_event,
    create_full_event,
    create_registration,
    create_waitlist_entry,
)
from tests.events.requests import get_event, join_waitlist, register_person, unregister_person
from tests.family.requests import approve_application, change_status, update_member


@pytest.fixture
async def registered_member(factory):
    return await factory.create_member(name="TC Example")


@pytest.fixture
def club(registered_member):
    return registered_member.club


@pytest.fixture
async def full_event(factory, registered_member):
    return await create_full_event(factory, registered_member, title="Open day")


async def get_own_state(client, member, event):
    participant = (await get_event(client, member, event))["participants"][0]
    return participant["status"], participant["waitlist_position"]


async def test_positions_follow_the_order_of_first_joining(client, factory, club, full_event):
    first, second = [await factory.create_member(club) for _ in range(2)]

    for member in (first, second, first):
        await join_waitlist(client, member, full_event)

    assert await get_own_state(client, first, full_event) == ("waitlisted", 1)
    assert await get_own_state(client, second, full_event) == ("waitlisted", 2)


async def test_joining_registers_when_a_place_is_free(client, factory):
    member = await factory.create_member()
    event = await create_event(factory, member.club, capacity=1)

    await join_waitlist(client, member, event)

    assert await get_own_state(client, member, event) == ("registered", None)


async def test_joining_keeps_an_existing_registration(client, registered_member, full_event):
    await join_waitlist(client, registered_member, full_event)

    assert await get_own_state(client, registered_member, full_event) == ("registered", None)


async def test_leaving_the_waitlist_promotes_nobody(client, factory, club, full_event):
    first, second = [await factory.create_member(club) for _ in range(2)]
    await create_waitlist_entry(factory, full_event, first)
    await create_waitlist_entry(factory, full_event, second)

    await unregister_person(client, first, full_event)

    assert await get_own_state(client, second, full_event) == ("waitlisted", 1)


async def test_freed_place_goes_to_the_first_eligible_person(
    client, factory, club, registered_member, full_event
):
    suspended_member = await factory.create_member(club, status="suspended")
    active_member = await factory.create_member(club)
    participants = [
        suspended_member,
        await factory.create_dependant(suspended_member),
        await factory.create_dependant(active_member, status="suspended"),
        await factory.create_dependant(active_member, status="pending"),
        active_member,
    ]
    entries = [await create_waitlist_entry(factory, full_event, person) for person in participants]

    await unregister_person(client, registered_member, full_event)

    statuses = [(await factory.reload_row(entry)).status for entry in entries]
    assert statuses == ["waitlisted", "waitlisted", "waitlisted", "registered", "waitlisted"]


async def test_person_who_left_the_section_is_not_promoted(
    client, factory, club, registered_member
):
    tennis = await factory.create_section(club)
    event = await create_full_event(factory, registered_member, section_id=tennis.id)
    entry = await create_waitlist_entry(factory, event, await factory.create_member(club))
    await factory.create_member(club, sections=[tennis])

    await unregister_person(client, registered_member, event)

    assert (await factory.reload_row(entry)).status == "waitlisted"


async def test_reinstated_member_is_promoted(client, factory, club):
    event = await create_event(factory, club, capacity=1)
    member = await factory.create_member(club, status="suspended")
    await create_waitlist_entry(factory, event, member)

    await change_status(client, await factory.create_admin(club), member, "reinstate")

    assert await get_own_state(client, member, event) == ("registered", None)


async def test_dependant_of_reinstated_manager_is_promoted(client, factory, club):
    event = await create_event(factory, club, capacity=1)
    manager = await factory.create_member(club, status="suspended")
    entry = await create_waitlist_entry(factory, event, await factory.create_dependant(manager))

    await change_status(client, await factory.create_admin(club), manager, "reinstate")

    assert (await factory.reload_row(entry)).status == "registered"


async def test_reinstated_member_stays_on_the_waitlist_of_a_full_event(
    client, factory, club, full_event
):
    member = await factory.create_member(club, status="suspended")
    await create_waitlist_entry(factory, full_event, member)

    await change_status(client, await factory.create_admin(club), member, "reinstate")

    assert await get_own_state(client, member, full_event) == ("waitlisted", 1)


async def test_member_who_returns_to_the_section_is_promoted(client, factory, club):
    tennis = await factory.create_section(club)
    event = await create_event(factory, club, capacity=1, section_id=tennis.id)
    member = await factory.create_member(club)
    await create_waitlist_entry(factory, event, member)
    admin = await factory.create_admin(club)

    await update_member(client, admin, member, section_ids=[str(tennis.id)])

    assert await get_own_state(client, member, event) == ("registered", None)


async def test_manager_is_promoted_when_an_approval_adds_the_section(client, factory, club):
    tennis = await factory.create_section(club)
    event = await create_event(factory, club, capacity=1, section_id=tennis.id)
    manager = await factory.create_member(club)
    child = await factory.create_dependant(manager, status="pending")
    entry = await create_waitlist_entry(factory, event, manager)
    admin = await factory.create_admin(club)

    await approve_application(client, admin, child, section_ids=[str(tennis.id)])

    assert (await factory.reload_row(entry)).status == "registered"


@pytest.mark.parametrize(
    ("locale", "expected_title", "expected_time"),
    [
        ("en", "A place for Mia: Open day", "Sat 15 May, 10:00"),
        ("de", "Ein Platz für Mia: Open day", "Sa., 15. Mai, 10:00 Uhr"),
    ],
)
async def test_promotion_is_sent_to_the_manager_by_push_and_email(
    client, factory, outbox, registered_member, full_event, locale, expected_title, expected_time
):
    user = await factory.create_user(locale=locale)
    manager = await factory.create_member(registered_member.club, user=user)
    device = await factory.create_device(manager)
    child = await factory.create_dependant(manager, first_name="Mia")
    await create_waitlist_entry(factory, full_event, child)

    await unregister_person(client, registered_member, full_event)

    [push] = await outbox.list_pushes(device)
    [email] = await outbox.list_emails(user.email)
    assert push.title == email.subject == expected_title
    assert expected_time in push.body


async def test_simultaneous_registrations_do_not_overtake_the_waitlist(client, factory, club):
    event = await create_event(factory, club, capacity=3)
    leaving_members = [await factory.create_member(club) for _ in range(3)]
    new_members = [await factory.create_member(club) for _ in range(5)]
    for member in leaving_members:
        await create_registration(factory, event, member)
    entries = [
        await create_waitlist_entry(factory, event, await factory.create_member(club))
        for _ in range(4)
    ]

    responses = await asyncio.gather(
        *(unregister_person(client, member, event) for member in leaving_members),
        *(register_person(client, member, event) for member in new_members),
    )

    statuses = [(await factory.reload_row(entry)).status for entry in entries]
    assert [response.status_code for response in responses] == [204] * 3 + [409] * 5
    assert statuses == ["registered", "registered", "registered", "waitlisted"]

import asyncio

import pytest

from tests.api import get_error, send_request
from tests.family.requests import MIA, add_dependant, list_dependants


async def test_added_dependant_is_pending_in_the_managers_sections(client, factory):
    club = await factory.create_club()
    manager = await factory.create_member(club, sections=[await factory.create_section(club)])

    response = await add_dependant(client, manager)

    assert response.status_code == 201
    [dependant] = await list_dependants(client, manager)
    assert dependant.items() >= MIA.items()
    assert dependant["membership"]["status"] == "pending"
    assert [section["name"] for section in dependant["membership"]["sections"]] == ["Tennis"]


@pytest.mark.parametrize(("is_family", "expected_plan"), [(True, "Manager"), (False, "Default")])
async def test_dependant_applies_on_family_plan_or_default_plan(
    client, factory, is_family, expected_plan
):
    club = await factory.create_club()
    await factory.create_plan(club, name="Default", is_default=True, amount_cents=20000)
    plan = await factory.create_plan(club, name="Manager", family=is_family)

    response = await add_dependant(client, await factory.create_member(club, plan=plan))

    assert response.json()["membership"]["plan"]["name"] == expected_plan


async def test_adding_dependant_emails_the_board(client, factory, outbox):
    admin = await factory.create_admin()

    await add_dependant(client, await factory.create_member(admin.club))

    [email] = await outbox.list_emails(admin.user.email)
    assert email.body.startswith("Mia Keller has applied for membership")


async def test_adding_dependant_needs_verified_email(client, factory):
    manager = await factory.create_member(user=await factory.create_user(email_verified_at=None))

    assert get_error(await add_dependant(client, manager)) == (403, "email_not_verified")


@pytest.mark.parametrize("status", ["pending", "suspended", "ended"])
async def test_adding_dependant_needs_active_membership(client, factory, status):
    manager = await factory.create_member(status=status)

    assert get_error(await add_dependant(client, manager)) == (403, "membership_not_active")


async def test_simultaneous_requests_never_exceed_five_pending_dependants(client, factory):
    manager = await factory.create_member()
    await factory.create_dependant(manager, status="active")

    responses = await asyncio.gather(
        *(add_dependant(client, manager, first_name=f"Child {index}") for index in range(7))
    )

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(409, "pending_dependant_limit_reached")] * 2


async def test_repeated_request_does_not_duplicate_dependant(client, factory):
    manager = await factory.create_member()
    await add_dependant(client, manager, first_name="Mia")

    response = await add_dependant(client, manager, first_name="MIA")

    assert get_error(response) == (409, "dependant_exists")


async def test_returning_dependant_keeps_person_and_number(client, factory):
    manager = await factory.create_member()
    former = await factory.create_dependant(manager, status="ended")

    dependant = (await add_dependant(client, manager)).json()

    assert dependant["id"] == str(former.person.id)
    assert dependant["membership"]["number"] == former.membership.number
    assert dependant["membership"]["status"] == "pending"


@pytest.mark.parametrize(
    "values",
    [
        {"first_name": " "},
        {"last_name": "x" * 61},
        {"date_of_birth": "2027-05-16"},
        {"relation": "self"},
    ],
)
async def test_invalid_dependant_returns_422(client, factory, values):
    response = await add_dependant(client, await factory.create_member(), **values)

    assert get_error(response) == (422, "validation_failed")


async def test_manager_edits_dependant_without_changing_status(client, factory):
    manager = await factory.create_member()
    child = await factory.create_dependant(manager)
    body = MIA | {"first_name": "美亜", "relation": "other"}

    await send_request(client, manager, "PUT", f"/dependants/{child.person.id}", body)

    [dependant] = await list_dependants(client, manager)
    assert (dependant["first_name"], dependant["relation"]) == ("美亜", "other")
    assert dependant["membership"]["status"] == "active"


async def test_list_omits_former_dependants_and_other_clubs(client, factory):
    manager = await factory.create_member()
    await factory.create_dependant(manager, first_name="Current")
    await factory.create_dependant(manager, first_name="Former", status="ended")
    await factory.create_dependant(await factory.create_member(user=manager.user))

    dependants = await list_dependants(client, manager)

    assert [dependant["first_name"] for dependant in dependants] == ["Current"]

from datetime import UTC, datetime

import pytest

from tests.api import get_error


async def update_profile(client, signed_in, **body):
    return await client.patch("/me", json=body, headers=signed_in.auth_headers)


async def test_edit_updates_own_person_in_every_club_but_no_dependant(client, factory):
    member = await factory.create_member()
    other_club_member = await factory.create_member(user=member.user, active=False)
    child = await factory.create_dependant(member)

    await update_profile(client, member, last_name="Ünal")

    persons = [await factory.reload_row(row.person) for row in (member, other_club_member, child)]
    assert [person.last_name for person in persons] == ["Ünal", "Ünal", "Keller"]


async def test_omitted_fields_stay_and_null_clears(client, factory):
    user = await factory.create_user(phone="+49 251 123456", town="Münster")

    response = await update_profile(
        client, await factory.sign_in_user(user), locale="de", town=None
    )

    expected = {"first_name": "Anna", "phone": "+49 251 123456", "town": None, "locale": "de"}
    assert response.json().items() >= expected.items()


async def test_email_is_read_only(client, factory):
    signed_in = await factory.sign_in_user(await factory.create_user(email="anna@example.org"))

    await update_profile(client, signed_in, email="other@example.org")

    assert (await factory.reload_row(signed_in.user)).email == "anna@example.org"


@pytest.mark.parametrize(
    "body",
    [
        {"first_name": "A", "last_name": "x" * 60},
        {"phone": "123456", "postcode": "1010"},
        {"phone": "+" + "1" * 19, "postcode": "12345-6789"},
    ],
)
async def test_values_at_the_limits_are_accepted(client, factory, body):
    response = await update_profile(client, await factory.sign_in_user(), **body)

    assert response.json().items() >= body.items()


@pytest.mark.parametrize(
    "body",
    [
        {"first_name": " "},
        {"first_name": None},
        {"last_name": "x" * 61},
        {"phone": "12345"},
        {"phone": "1" * 21},
        {"phone": "0251/123456"},
        {"postcode": "123"},
        {"postcode": "12345678901"},
        {"date_of_birth": "2027-05-15"},
        {"locale": "fr"},
    ],
)
async def test_invalid_value_returns_422(client, factory, body):
    response = await update_profile(client, await factory.sign_in_user(), **body)

    assert get_error(response) == (422, "validation_failed")


async def test_date_of_birth_picked_at_00_15_in_berlin_is_that_day(client, factory, clock):
    clock.move_to(datetime(2027, 5, 14, 22, 15, tzinfo=UTC))

    response = await update_profile(
        client, await factory.sign_in_user(), date_of_birth="2027-05-15"
    )

    assert response.json()["date_of_birth"] == "2027-05-15"


@pytest.mark.parametrize(
    ("body", "expected_topics"),
    [({"first_name": "Anne"}, {"membership"}), ({"locale": "de"}, set())],
)
async def test_only_a_change_to_the_person_publishes_an_update(
    client, factory, live_updates, body, expected_topics
):
    member = await factory.create_member()

    await update_profile(client, member, **body)

    assert await live_updates.list_topics(member.user.id) == expected_topics


async def test_own_clubs_include_ended_memberships_and_deactivated_clubs(client, factory):
    member = await factory.create_member(name="TC Süd", status="ended")
    await factory.create_member(user=member.user, name="SV Nord", active=False)
    await factory.create_member(name="Other club")

    clubs = (await client.get("/me/clubs", headers=member.auth_headers)).json()["items"]

    assert [(club["name"], club["active"], club["membership_status"]) for club in clubs] == [
        ("SV Nord", False, "active"),
        ("TC Süd", True, "ended"),
    ]
